import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import { Text } from '../ui/Text';

export const ADVICE_HEIGHT = 52;

export function UnweavingAdvice({ nextPick }: { nextPick: number }): ReactElement {
  return (
    <Text preset="caption" colour={colours.unweaving} numberOfLines={2} style={styles.advice}>
      If pick {nextPick} is already woven, tap Weave on and Next first.
    </Text>
  );
}

interface Props {
  /** Cards that were flipped for the pick after this one, and for this one. */
  flipFirst: string | null;
  flipAfter: string | null;
}

export function UnweavingLine({ flipFirst, flipAfter }: Props): ReactElement {
  const flips = [
    flipFirst && `First flip ${flipFirst} back, if you have not.`,
    flipAfter && `After the turn, flip ${flipAfter} back.`,
  ].filter(Boolean);
  return (
    <View style={styles.line}>
      <Text preset="cell" colour={colours.unweaving} numberOfLines={1}>
        Take the weft out, then turn:
      </Text>
      {flips.length > 0 && (
        <Text preset="tag" colour={colours.unweaving} numberOfLines={2}>
          {flips.join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { paddingVertical: space.xs },
  line: { flex: 1, justifyContent: 'center' },
});
