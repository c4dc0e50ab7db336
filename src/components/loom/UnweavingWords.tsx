import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import { Text } from '../ui/Text';

export const ADVICE_HEIGHT = 52;

export function UnweavingAdvice({ pick }: { pick: number }): ReactElement {
  return (
    <Text preset="caption" colour={colours.unweaving} numberOfLines={2} style={styles.advice}>
      Pick {pick} should be the last in your cloth. If it is not, tap Weave on and find your place.
    </Text>
  );
}

interface Props {
  /** Cards that were flipped for the pick after this one, and for this one. */
  flipFirst: string | null;
  flipAfter: string | null;
}

export function UnweavingLine({ flipFirst, flipAfter }: Props): ReactElement {
  const flip = (words: string): ReactElement => (
    <Text preset="tag" colour={colours.unweaving} numberOfLines={flipFirst && flipAfter ? 1 : 2}>
      {words}
    </Text>
  );
  return (
    <View style={styles.line}>
      {flipFirst && flip(`First flip ${flipFirst} back, unless that is done.`)}
      <Text preset="cell" colour={colours.unweaving} numberOfLines={1}>
        Take the weft out, then turn:
      </Text>
      {flipAfter && flip(`Last, flip ${flipAfter} back.`)}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { paddingVertical: space.xs },
  line: { flex: 1, justifyContent: 'center' },
});
