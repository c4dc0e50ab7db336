import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSetUpSheet } from '@/components/band/CardSetUp';
import { LiveBandInSpareRoom } from '@/components/band/LiveBand';
import { THREADING_GRID_HEIGHT, ThreadingGrid } from '@/components/threading/ThreadingGrid';
import { ToolBar } from '@/components/threading/ToolBar';
import { ToolsSheet } from '@/components/threading/ToolsSheet';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import type { Focus } from '@/components/ui/useScrollWindow';
import { editCards, type Edit } from '@/shared/store/editActions';
import { newId } from '@/shared/store/ids';
import { colours, space } from '@/shared/theme/tokens';
import {
  addCardAfter,
  alternateSlants,
  fillCard,
  mirrorCards,
  moveCard,
  removeCard,
  swapBAndD,
} from '@/shared/weaving/cardEdits';
import { clothOf, EMPTY_HOLE } from '@/shared/weaving/stitches';
import type { Band } from '@/shared/weaving/types';
import { mirroredPhrase, SWAP_HINT } from '@/shared/words/threadingWords';
import { yarnOf } from '@/shared/words/yarns';
import { useStack } from '../navigation';
import { useAppDispatch } from '../storeHooks';
import { Packs } from './Packs';
import { Palette } from './Palette';

interface Props {
  band: Band;
  card: Focus;
  colourId?: string;
  onCard: (card: Focus) => void;
  onColour: (colourId: string) => void;
}

export function ThreadingView({ band, card, colourId, onCard, onColour }: Props): ReactElement {
  const { design } = band;
  const dispatch = useAppDispatch();
  const stack = useStack();
  const [sheet, setSheet] = useState<'packs' | 'tools' | 'setUp' | null>(null);
  // The chosen colour may since have been removed.
  const paintId =
    [...design.palette.map(({ id }) => id), EMPTY_HOLE].find((id) => id === colourId) ??
    design.palette[0].id;
  const yarn = yarnOf(design.palette, paintId);
  const cardNumber = card.index + 1;

  const edit = (change: Edit, thenSelect?: number): void => {
    const done = dispatch(editCards(band.id, change));
    if (done && thenSelect !== undefined) onCard({ index: thenSelect });
  };
  const overwrite = (change: Edit, done: string): void =>
    void dispatch(editCards(band.id, change, done));
  const move = (from: number, to: number): void => edit((old) => moveCard(old, from, to), to);

  return (
    <>
      <LiveBandInSpareRoom cloth={clothOf(design)} />
      <View style={styles.grid}>
        <ThreadingGrid
          design={design}
          colourId={paintId}
          selected={card}
          onSelect={(index) => onCard({ index })}
          onMove={move}
          onEdit={edit}
          onPack={() => setSheet('packs')}
        />
      </View>
      <Text preset="small" colour={colours.quiet} style={styles.hint}>
        A pack is a group of cards that turn together.{'\n'}Hold and drag to paint many holes or
        slants.
      </Text>
      <ToolBar
        onMirror={() => overwrite(mirrorCards, mirroredPhrase(design.cards.length))}
        onSwap={() => overwrite(swapBAndD, `Swapped B and D. ${SWAP_HINT}`)}
        onTools={() => setSheet('tools')}
      />
      <Palette band={band} selectedId={paintId} onSelect={onColour} />
      {sheet && (
        <Overlay onClose={() => setSheet(null)}>
          {sheet === 'packs' && <Packs band={band} cardIndex={card.index} />}
          {sheet === 'setUp' && <CardSetUpSheet />}
          {sheet === 'tools' && (
            <ToolsSheet
              design={design}
              cardIndex={card.index}
              yarn={yarn}
              onAdd={(step) =>
                edit((old) => addCardAfter(old, card.index, newId(), step), card.index + 1)
              }
              onMove={move}
              onDelete={() =>
                overwrite((old) => removeCard(old, card.index), `Deleted card ${cardNumber}.`)
              }
              onFill={() =>
                overwrite(
                  (old) => fillCard(old, card.index, paintId),
                  `Filled card ${cardNumber} with ${yarn.title.toLowerCase()}.`,
                )
              }
              onAlternate={() => overwrite(alternateSlants, 'The slants now alternate.')}
              onSetUp={() => setSheet('setUp')}
              onThread={() => {
                setSheet(null);
                stack.navigate('ThreadCards', { bandId: band.id });
              }}
            />
          )}
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { height: THREADING_GRID_HEIGHT, flexShrink: 1 },
  hint: { paddingHorizontal: space.m, paddingBottom: space.s },
});
