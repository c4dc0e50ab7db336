import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deckLayouts } from '@/shared/drawing/deckLayout';
import { space } from '@/shared/theme/tokens';
import type { CardStanding } from '@/shared/weaving/loom';
import type { LoomView } from '@/shared/weaving/weaveTypes';
import { layout, useHeight, useScreen } from '../ui/layout';
import { ArrowGrid, leastTilesHeight, type Arrows } from './ArrowGrid';
import { Deck } from './Deck';

// The instruction leaves the rest to the band, unless it would then be under a middling size.
const INSTRUCTION_SHARE = 0.6;
const MIDDLING = 3;
// A few rows and the edge cards' numbers, unless that leaves the instruction at its very smallest.
const LEAST_BAND = 46;

interface Props extends Omit<Arrows, 'cards'> {
  view: LoomView;
  cards: () => CardStanding[];
  /** The height of the line above the instruction, and the least that the notes can do with. */
  lineHeight: number;
  notesHeight: number;
  /** Each is told whether the notes have their room. If not, the line must lead to them. */
  above: (notesFit: boolean) => ReactNode;
  line: (notesFit: boolean) => ReactNode;
}

/** Shares out the measured room: first the instruction, then the line, the notes and the band. */
export function LoomStage(props: Props): ReactElement {
  const { view, loom, packs, steps, cards, states, lineHeight, notesHeight, onOpen } = props;
  const screen = useScreen();
  const [height, onLayout] = useHeight(screen.height * INSTRUCTION_SHARE);
  const width = screen.width - 2 * space.m;
  const decks = useMemo(() => deckLayouts(loom.cloth.cards, width), [loom.cloth.cards, width]);

  const least = view === 'card' ? decks.at(-1)!.height : leastTilesHeight(packs.length, width);
  const notesFit = height - lineHeight - notesHeight >= least;
  const wanted = Math.max(
    height * INSTRUCTION_SHARE,
    view === 'card' ? decks[MIDDLING].height : least,
  );
  const small = view === 'card' ? decks.at(-2)!.height : least;
  const forBand = height - lineHeight - LEAST_BAND >= small ? LEAST_BAND : 0;
  const room = Math.min(
    wanted,
    height - lineHeight - Math.max(forBand, notesFit ? notesHeight : 0),
  );
  const deck = decks.find((each) => each.height <= room) ?? decks.at(-1)!;

  return (
    <View onLayout={onLayout} style={styles.stage}>
      <View style={styles.above}>{props.above(notesFit)}</View>
      <View style={{ height: lineHeight }}>{props.line(notesFit)}</View>
      {view === 'card' ? (
        <Deck steps={steps} layout={deck} width={width} />
      ) : (
        <ArrowGrid {...{ loom, packs, steps, states, width, room, onOpen }} cards={cards()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    ...layout.fill,
    justifyContent: 'flex-end',
    paddingHorizontal: space.m,
    overflow: 'hidden',
  },
  above: { ...layout.fill, overflow: 'hidden' },
});
