import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export interface Control {
  title: string;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  tools: Control[];
  /** Spans the bottom and never moves. */
  main: Control;
  colour?: string;
  low: boolean;
}

export function LoomControls({ tools, main, colour = colours.ink, low }: Props): ReactElement {
  return (
    <View style={[styles.controls, low && styles.low]}>
      <View style={styles.tools}>
        {tools.map(({ title, disabled, onPress }) => (
          <Tap key={title} disabled={disabled} onPress={onPress} style={styles.tool}>
            <Text preset="tag" numberOfLines={2} style={layout.centredText}>
              {title}
            </Text>
          </Tap>
        ))}
      </View>
      <Tap
        disabled={main.disabled}
        onPress={main.onPress}
        style={[styles.main, { backgroundColor: colour, height: low ? TARGET : 62 }]}
      >
        <Text preset="large" colour={colours.paper}>
          {main.title}
        </Text>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.m, paddingVertical: space.s, gap: space.s },
  low: { paddingVertical: space.xs, gap: space.xs },
  tools: { flexDirection: 'row', gap: 6 },
  tool: {
    ...layout.centre,
    ...layout.panel,
    flex: 1,
    height: TARGET,
    paddingHorizontal: space.xs,
    borderColor: colours.outline,
  },
  main: { ...layout.centre, borderRadius: radius.control },
});
