import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSetUpSheet } from '@/components/band/CardSetUp';
import { LiveBand } from '@/components/band/LiveBand';
import { OrderBar } from '@/components/grid/OrderBar';
import { ThreadingGrid } from '@/components/threading/ThreadingGrid';
import { Button } from '@/components/ui/Button';
import { layout, useScreen } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import type { Focus } from '@/components/ui/useScrollWindow';
import { editCards, type Edit } from '@/shared/store/editActions';
import { newId } from '@/shared/store/ids';
import { colours, space } from '@/shared/theme/tokens';
import {
  addCardAfter,
  flipSlant,
  moveCard,
  paintHole,
  removeCard,
  swapBAndD,
} from '@/shared/weaving/cardEdits';
import { clamp } from '@/shared/weaving/lists';
import { clothOf } from '@/shared/weaving/stitches';
import type { Band } from '@/shared/weaving/types';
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
  const { width, height } = useScreen();
  const [sheet, setSheet] = useState<'packs' | 'setUp' | null>(null);
  const colour = design.palette.find(({ id }) => id === colourId) ?? design.palette[0];

  const edit = (change: Edit, thenSelect?: number): void => {
    const done = dispatch(editCards(band.id, change));
    if (done && thenSelect !== undefined) onCard({ index: thenSelect });
  };
  const move = (from: number, to: number): void => edit((old) => moveCard(old, from, to), to);

  const tools = (
    <>
      <OrderBar
        noun="card"
        selected={card.index}
        count={design.cards.length}
        onDelete={() => edit((old) => removeCard(old, card.index))}
        onMove={move}
      >
        <Button
          icon="plus"
          title="Add card"
          onPress={() => edit((old) => addCardAfter(old, card.index, newId()), card.index + 1)}
        />
      </OrderBar>
      <View style={styles.tools}>
        <View style={layout.row}>
          <Button title="Card set-up" onPress={() => setSheet('setUp')} style={layout.fill} />
          <Button title="Swap B and D" onPress={() => edit(swapBAndD)} style={layout.fill} />
        </View>
        <Text preset="caption" colour={colours.quiet}>
          Swap B and D once after copying a chart from Tablet Weaving Draft Designer or Twisted
          Threads. Tap a card’s pack to group the cards that turn together. Hold its number to drag
          it.
        </Text>
      </View>
    </>
  );

  return (
    <>
      <LiveBand cloth={clothOf(design)} width={width} height={clamp(height - 680, 72, 168)} />
      <ThreadingGrid
        design={design}
        selected={card}
        onSelect={(index) => onCard({ index })}
        onMove={move}
        onHole={(at, hole) => edit((old) => paintHole(old, at, hole, colour.id))}
        onSlant={(at) => edit((old) => flipSlant(old, at))}
        onPack={() => setSheet('packs')}
        below={tools}
      />
      <Palette band={band} selected={colour} onSelect={onColour} />
      {sheet && (
        <Overlay onClose={() => setSheet(null)}>
          {sheet === 'packs' ? <Packs band={band} card={card.index} /> : <CardSetUpSheet />}
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.m, paddingVertical: space.xs, gap: space.xs },
});
