import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { CardSetUpDiagram } from '../band/CardSetUp';
import { Button } from '../ui/Button';
import { layout, useHeight } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { Control } from './LoomControls';

/** Something that the weaver should know about this pick, and what can be done about it. */
export interface LoomNote {
  headline: string;
  detail?: string;
  caution?: boolean;
  actions: Control[];
}

/** Room for a note's headline, one line of its detail and its buttons. */
export const NOTE_HEIGHT = 98;

function NoteCard({ headline, detail, caution, actions }: LoomNote): ReactElement {
  useAnnouncement(`${headline}. ${detail ?? ''}`);
  return (
    <View style={[styles.note, caution && styles.caution]}>
      <ScrollView tabIndex={0} nestedScrollEnabled style={styles.words}>
        <View role="status">
          <Text preset="cell">{headline}</Text>
          {!!detail && <Text preset="caption">{detail}</Text>}
        </View>
      </ScrollView>
      <View style={layout.row}>
        {actions.map(({ title, onPress }, index) => (
          <Button key={title} title={title} onPress={onPress} style={index === 0 && layout.fill} />
        ))}
      </View>
    </View>
  );
}

/** Their words scroll where room is short, and their buttons stay in view. */
export function LoomNotes({ notes }: { notes: LoomNote[] }): ReactElement {
  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <NoteCard key={note.headline} {...note} />
      ))}
    </View>
  );
}

const DIAGRAM_HEIGHTS = { min: 60, max: 140 };
const TITLE_HEIGHT = 26;

/** On pick 1, in whatever room the band's one row leaves. */
export function SetUpOffer({ onPress }: { onPress: () => void }): ReactElement {
  const [height, onLayout] = useHeight(0);
  const diagram = Math.min(DIAGRAM_HEIGHTS.max, height - TITLE_HEIGHT);
  return (
    <View onLayout={onLayout} style={layout.fill}>
      {height >= TARGET && (
        <Tap aria-label="Card set-up" onPress={onPress} style={styles.setUp}>
          <Text preset="tag" colour={colours.quiet} style={layout.centredText}>
            Card set-up ›
          </Text>
          {diagram >= DIAGRAM_HEIGHTS.min && <CardSetUpDiagram height={diagram} />}
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexShrink: 1, gap: space.xs },
  note: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.sunken,
  },
  caution: { backgroundColor: colours.cautionWash },
  words: { flexGrow: 0 },
  setUp: { ...layout.panel, minHeight: TARGET, justifyContent: 'center', padding: space.xs },
});
