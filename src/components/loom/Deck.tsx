import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import {
  cardFontSize,
  fittedHeadline,
  LINE_HEIGHT,
  type DeckLayout,
} from '@/shared/drawing/deckLayout';
import { colours, fonts } from '@/shared/theme/tokens';
import { range } from '@/shared/weaving/lists';
import type { CardStep } from '@/shared/weaving/loom';
import { TURN_WORDS } from '@/shared/words/counts';
import { turnsByCard } from '@/shared/words/loomWords';

// Of a row's height: the gap above it, a card, and how far down a back card is slid.
const GAP = 0.15;
const CARD = 0.53;
const SLID = 0.32;

interface HeadlineProps {
  steps: CardStep[];
  width: number;
  height: number;
}

/** The pick as lists of cards, as large as its box allows. */
export function CardLists({ steps, width, height }: HeadlineProps): ReactElement {
  const { fontSize, lines } = fittedHeadline(turnsByCard(steps), width, height);
  return (
    <View style={[styles.headline, { height }]}>
      <NativeText
        allowFontScaling={false}
        style={[styles.lists, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
      >
        {lines.join('\n')}
      </NativeText>
    </View>
  );
}

interface CardProps extends CardStep {
  cardIndex: number;
  layout: DeckLayout;
}

/** One bare view, as a pick can move all 80. */
const DeckCard = memo(function DeckCard({ cardIndex, layout, turn, changed, flips }: CardProps) {
  const { perRow, cardWidth, rowHeight } = layout;
  const height = Math.round(rowHeight * CARD);
  const name = `Card ${cardIndex + 1}, ${TURN_WORDS[turn].toLowerCase()}`;
  return (
    <NativeText
      role="img"
      aria-label={`${name}${changed ? ', changed' : ''}${flips ? ', flip' : ''}`}
      allowFontScaling={false}
      style={[
        styles.card,
        turn === 'B' && styles.back,
        changed && styles.changed,
        flips && styles.flips,
        {
          left: (cardIndex % perRow) * cardWidth,
          top: (Math.floor(cardIndex / perRow) + GAP + (turn === 'B' ? SLID : 0)) * rowHeight,
          width: cardWidth - 1,
          height,
          lineHeight: height - 2,
          fontSize: Math.min(20, height - 3, cardFontSize(cardWidth - 3)),
        },
      ]}
    >
      {cardIndex + 1}
    </NativeText>
  );
});

/** Each row lies in a tray, so that a back card is not taken for a forward one of the row below. */
const Trays = memo(function Trays({ layout, cards }: { layout: DeckLayout; cards: number }) {
  const { perRow, rowHeight } = layout;
  return range(0, Math.ceil(cards / perRow) - 1).map((row) => (
    <View
      key={row}
      style={[styles.tray, { top: (row + GAP) * rowHeight, height: (CARD + SLID) * rowHeight }]}
    />
  ));
});

interface Props {
  steps: CardStep[];
  layout: DeckLayout;
  width: number;
}

/** The deck as the hands have it: card 1 on the left, forward cards slid up and back cards down. */
export function Deck({ steps, layout, width }: Props): ReactElement {
  const { perRow, cardWidth, headlineHeight, height } = layout;
  return (
    <View style={styles.deck}>
      <CardLists steps={steps} width={width} height={headlineHeight} />
      <View style={{ width: perRow * cardWidth, height: height - headlineHeight }}>
        <Trays layout={layout} cards={steps.length} />
        {steps.map(({ turn, changed, flips }, index) => (
          <DeckCard
            key={index}
            cardIndex={index}
            layout={layout}
            turn={turn}
            changed={changed}
            flips={flips}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { alignItems: 'center' },
  headline: { alignSelf: 'stretch', justifyContent: 'center' },
  lists: { fontFamily: fonts.strong, color: colours.ink },
  tray: { position: 'absolute', left: 0, right: 1, backgroundColor: colours.outline },
  card: {
    position: 'absolute',
    overflow: 'hidden',
    fontFamily: fonts.strong,
    textAlign: 'center',
    color: colours.ink,
    backgroundColor: colours.white,
    borderWidth: 1,
    borderColor: colours.ink,
  },
  back: { backgroundColor: colours.backTurn },
  changed: { color: colours.white, backgroundColor: colours.ink },
  flips: { color: colours.white, backgroundColor: colours.flip, borderColor: colours.flip },
});
