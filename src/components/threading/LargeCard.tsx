import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/shared/drawing/shades';
import { colours, radius, space } from '@/shared/theme/tokens';
import { yarnInHole } from '@/shared/weaving/colours';
import { HOLES } from '@/shared/weaving/stitches';
import type { Card, Colour } from '@/shared/weaving/types';
import { colourName } from '@/shared/words/counts';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const HOLE_SIZE = 64;

/** A card as it starts, seen from the weaver's left: A top left, and the letters clockwise. */
export function LargeCard({ card, palette }: { card: Card; palette: Colour[] }): ReactElement {
  const holes = HOLES.map((letter, holeIndex) => {
    const { colour, number } = yarnInHole(palette, card, holeIndex);
    return (
      <View
        key={letter}
        role="img"
        accessible
        aria-label={`Hole ${letter}, ${colourName(colour, number)}`}
        style={styles.corner}
      >
        <View style={[styles.hole, { backgroundColor: colour.hex }]}>
          <Text preset="large" colour={inkOn(colour.hex)}>
            {letter}
          </Text>
        </View>
        <Text preset="heading" style={layout.centredText}>
          {colour.label || `Colour ${number}`}
        </Text>
        {!!colour.label && (
          <Text preset="caption" colour={colours.quiet}>
            Colour {number}
          </Text>
        )}
      </View>
    );
  });
  return (
    <View style={styles.card}>
      <View style={styles.edge}>{holes.slice(0, 2)}</View>
      <View style={[styles.edge, styles.bottom]}>{holes.slice(2)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.panel,
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: space.m,
    padding: space.m,
    borderColor: colours.outline,
    borderRadius: radius.sheet,
  },
  edge: { flexDirection: 'row', gap: space.s },
  bottom: { flexDirection: 'row-reverse' },
  corner: { flex: 1, alignItems: 'center' },
  hole: {
    ...layout.centre,
    width: HOLE_SIZE,
    height: HOLE_SIZE,
    marginBottom: space.xs,
    borderRadius: HOLE_SIZE / 2,
    borderWidth: 1,
    borderColor: colours.outline,
  },
});
