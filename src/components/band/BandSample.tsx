import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/shared/theme/tokens';
import { clothOf } from '@/shared/weaving/stitches';
import type { Design } from '@/shared/weaving/types';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { rowHeightOf, Strip } from './Strip';

const TALLNESS = 1.4;

interface Props {
  name: string;
  design: Design;
  width: number;
  onPress: () => void;
}

/** A length of band to choose, over its name. */
export function BandSample({ name, design, width, onPress }: Props): ReactElement {
  const cards = design.cards.length;
  const cell = width / cards;
  const height = Math.round(width * TALLNESS);
  const last = Math.ceil(height / rowHeightOf(cell));
  return (
    <Tap aria-label={`${name}, ${cards} cards`} onPress={onPress} style={{ width }}>
      <View style={[styles.picture, { height }]}>
        <Strip cloth={clothOf(design)} first={1} last={last} continues creased cell={cell} />
      </View>
      <Text preset="label" style={layout.centredText}>
        {name}
      </Text>
      <Text preset="caption" colour={colours.quiet} style={layout.centredText}>
        {cards} cards
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', borderRadius: radius.cell, marginBottom: space.xs },
});
