import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/shared/drawing/shades';
import { colours, radius, space } from '@/shared/theme/tokens';
import { HOLES } from '@/shared/weaving/stitches';
import type { Card, Colour } from '@/shared/weaving/types';
import { yarnInHole } from '@/shared/words/yarns';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const HOLE_SIZE = 64;

/** A card as it starts, seen from the weaver's left: A top left, and the letters clockwise. */
export function LargeCard({ card, palette }: { card: Card; palette: Colour[] }): ReactElement {
  const holes = HOLES.map((letter, holeIndex) => {
    const { hex, title, label, name, empty } = yarnInHole(palette, card, holeIndex);
    return (
      <View
        key={letter}
        role="img"
        accessible
        aria-label={`Hole ${letter}, ${name}`}
        style={styles.corner}
      >
        <View style={[styles.hole, { backgroundColor: hex }, empty && styles.empty]}>
          <Text preset="large" colour={inkOn(hex)}>
            {letter}
          </Text>
        </View>
        <Text preset="heading" style={layout.centredText}>
          {label || title}
        </Text>
        {!!label && (
          <Text preset="caption" colour={colours.quiet}>
            {title}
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
  empty: { borderWidth: 2, borderStyle: 'dashed' },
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
