import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/shared/drawing/shades';
import { colours, radius, space } from '@/shared/theme/tokens';
import type { CardStanding } from '@/shared/weaving/loom';
import { EMPTY_HOLE, HOLES } from '@/shared/weaving/stitches';
import type { Colour } from '@/shared/weaving/types';
import { layout, useScreen } from '../ui/layout';
import { range } from '@/shared/weaving/lists';
import { yarnInHole } from '@/shared/words/yarns';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const LABEL_WIDTH = 40;
const CARD_WIDTH = 30;
const CELL_HEIGHT = 26;

interface CardProps {
  standing: CardStanding;
  cardNumber: number;
  palette: Colour[];
}

function CardOnTop({ standing, cardNumber, palette }: CardProps): ReactElement {
  const { card, slant, flipped } = standing;
  const tops = (['far', 'near'] as const).map((side) => {
    const yarn = yarnInHole(palette, card, standing[side]);
    const letter = HOLES[standing[side]];
    return {
      letter: yarn.empty ? letter + yarn.mark : letter,
      hex: yarn.hex,
      name: `${letter} ${side}, ${yarn.name}`,
    };
  });
  const name = [`Card ${cardNumber} now`, ...tops.map((top) => top.name), `slant ${slant}`];
  return (
    <View role="img" accessible aria-label={[...name, ...(flipped ? ['flipped'] : [])].join(', ')}>
      <Text preset="tag" style={styles.cell}>
        {cardNumber}
      </Text>
      {tops.map(({ letter, hex }) => (
        <Text
          key={letter}
          preset="cell"
          colour={inkOn(hex)}
          style={[styles.cell, styles.hole, { backgroundColor: hex }]}
        >
          {letter}
        </Text>
      ))}
      <Text
        preset={flipped ? 'tag' : 'small'}
        colour={flipped ? colours.flip : colours.quiet}
        style={styles.cell}
      >
        {flipped ? `${slant}*` : slant}
      </Text>
    </View>
  );
}

interface Props {
  /** When the cards stand so, as a sentence. */
  when: string;
  cards: CardStanding[];
  palette: Colour[];
}

/** The deck from above: the two top holes of every card, with their yarn. */
export function CheckCardsSheet({ when, cards, palette }: Props): ReactElement {
  const perRow = Math.floor((useScreen().width - 2 * space.l - LABEL_WIDTH) / CARD_WIDTH);
  return (
    <Sheet title="Check my cards">
      <Text preset="note">
        {when} Far is the top hole away from you.
        {cards.some(({ card }) => card.holes.includes(EMPTY_HOLE)) &&
          ' A cross marks an empty hole.'}
        {cards.some(({ flipped }) => flipped) && ' A star marks a card that is flipped.'}
      </Text>
      {range(0, Math.ceil(cards.length / perRow) - 1).map((row) => (
        <View key={row} style={styles.row}>
          <View aria-hidden style={styles.labels}>
            {['Card', 'Far', 'Near', 'Slant'].map((label) => (
              <Text key={label} preset="small" colour={colours.quiet} style={styles.label}>
                {label}
              </Text>
            ))}
          </View>
          {cards.slice(row * perRow, (row + 1) * perRow).map((standing, index) => (
            <CardOnTop
              key={index}
              standing={standing}
              cardNumber={row * perRow + index + 1}
              palette={palette}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  labels: { width: LABEL_WIDTH },
  label: { lineHeight: CELL_HEIGHT },
  cell: { ...layout.centredText, width: CARD_WIDTH, height: CELL_HEIGHT, lineHeight: CELL_HEIGHT },
  hole: {
    overflow: 'hidden',
    lineHeight: CELL_HEIGHT - 2,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.cell,
  },
});
