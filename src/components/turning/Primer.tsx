import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import { Text } from '../ui/Text';

/** For a band that has only its starting pick, in the room that later picks will take. */
export function Primer(): ReactElement {
  return (
    <Text preset="note" colour={colours.quiet} style={styles.primer}>
      A pick is one row: turn the cards a quarter, then pass the weft. A pack is the cards that turn
      together.
    </Text>
  );
}

const styles = StyleSheet.create({ primer: { padding: space.m } });
