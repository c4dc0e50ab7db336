import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '@/shared/theme/tokens';
import { Text } from '../ui/Text';

export const TICK_WIDTH = 36;
const HEIGHT = 18;

/** Points at a row from the left of a drawn band. */
export function Tick({ pick, y }: { pick?: number; y: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.tick, { top: y - HEIGHT / 2 }]}>
      {pick !== undefined && (
        <Text preset="small" colour={colours.quiet}>
          {pick}
        </Text>
      )}
      <View style={styles.pointer} />
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    pointerEvents: 'none',
    left: -2 * TICK_WIDTH,
    width: 2 * TICK_WIDTH - 1,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  pointer: {
    borderLeftWidth: 7,
    borderTopWidth: 5,
    borderBottomWidth: 5,
    borderColor: 'transparent',
    borderLeftColor: colours.ink,
  },
});
