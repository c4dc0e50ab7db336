import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import type { PatternChange } from '@/shared/weaving/session';
import { CardSetUpDiagram } from '../band/CardSetUp';
import { Button } from '../ui/Button';
import { layout, useHeight } from '../ui/layout';
import { Note } from '../ui/Note';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const DIAGRAM_HEIGHTS = { min: 60, max: 140 };
// The diagram's title, and under it the first row of the band.
const AROUND_DIAGRAM = 64;

interface Props {
  pick: number;
  total: number | null;
  change: PatternChange | null;
  onDismissChange: () => void;
  onSetUp: () => void;
  onAnotherRepeat: () => void;
  onFinish: () => void;
  /** The woven band, which gives up its room to the notes so that nothing below it moves. */
  children: ReactNode;
}

export function LoomNotes(props: Props): ReactElement {
  const { pick, total, change, onDismissChange, onSetUp, onAnotherRepeat, onFinish } = props;
  const [height, onLayout] = useHeight(0);
  const diagram = Math.min(DIAGRAM_HEIGHTS.max, height - AROUND_DIAGRAM);
  return (
    <View onLayout={onLayout} style={layout.fill}>
      <ScrollView style={styles.notes} contentContainerStyle={styles.content}>
        {change && (
          <Note
            caution
            headline="Pattern changed since last session"
            detail={
              change.clampedFrom
                ? `You were on pick ${change.clampedFrom}; the band now ends at pick ${total}.`
                : undefined
            }
            onDismiss={onDismissChange}
          />
        )}
        {pick === total && (
          <View style={layout.row}>
            <Button title="Weave another repeat" onPress={onAnotherRepeat} style={layout.fill} />
            <Button kind="primary" icon="check" title="Finish" onPress={onFinish} />
          </View>
        )}
        {pick === 1 && (
          <Tap aria-label="Card set-up" onPress={onSetUp} style={styles.setUp}>
            <Text preset="tag" colour={colours.quiet} style={layout.centredText}>
              Card set-up ›
            </Text>
            {diagram >= DIAGRAM_HEIGHTS.min && <CardSetUpDiagram height={diagram} />}
          </Tap>
        )}
      </ScrollView>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexGrow: 0 },
  content: { paddingHorizontal: space.m, gap: space.xs },
  setUp: { ...layout.panel, minHeight: TARGET, justifyContent: 'center', padding: space.xs },
});
