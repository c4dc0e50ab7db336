import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cloth } from '@/shared/weaving/stitches';
import { counted } from '@/shared/words/counts';
import { rowHeightOf, Strip, stripAt } from './Strip';
import { Tick } from './Tick';

export interface BandSpan {
  cloth: Cloth;
  firstPick?: number;
  picks: number;
  /** Picks to point at from the side. A band too long to fit opens at the first of them. */
  ticks: number[];
}

interface TileProps extends ComponentProps<typeof Strip> {
  cardIndex: number;
  cardCount: number;
}

const Tile = memo(function Tile(props: TileProps): ReactElement {
  const { cloth, cardIndex, cardCount, ...strip } = props;
  const part = {
    palette: cloth.palette,
    cards: cloth.cards.slice(cardIndex, cardIndex + cardCount),
    counters: cloth.counters.slice(cardIndex, cardIndex + cardCount),
  };
  return <Strip cloth={part} {...strip} />;
});

function tilesHolding(indexes: number[], count: number, perTile: number): number[] {
  const inBand = indexes.filter((index) => index >= 0 && index < count);
  return [...new Set(inBand.map((index) => Math.floor(index / perTile)))];
}

interface Props extends BandSpan {
  cell: number;
  creased?: boolean;
  /** How much of the band one Svg holds. */
  tile: { cards: number; picks: number };
  /** What must be drawn. Indexes beyond the band are passed over. */
  rowsFromTop: number[];
  cardIndexes?: number[];
}

/** Takes the room of the whole band, but draws only the tiles that are asked for. */
export function TiledBand(props: Props): ReactElement {
  const { cloth, firstPick = 1, picks, ticks, cell, creased, tile, rowsFromTop } = props;
  const before = firstPick - 1;
  const cards = cloth.cards.length;
  const row = rowHeightOf(cell);
  const pickIndexes = rowsFromTop.map((fromTop) => picks - 1 - fromTop);
  const columns = tilesHolding(props.cardIndexes ?? [0], cards, tile.cards);
  return (
    <>
      <View
        role="img"
        accessible
        aria-label={`Band, ${cards} cards, ${counted(picks, 'pick')}`}
        style={{ width: cards * cell, height: picks * row }}
      >
        {tilesHolding(pickIndexes, picks, tile.picks).flatMap((strip) => {
          const { first, last, continues } = stripAt(strip, tile.picks, picks);
          return columns.map((column) => (
            <View
              key={`${strip} ${column}`}
              style={[styles.tile, { top: (picks - last) * row, left: column * tile.cards * cell }]}
            >
              <Tile
                {...{ cloth, cell, creased, continues }}
                cardIndex={column * tile.cards}
                cardCount={tile.cards}
                first={before + first}
                last={before + last}
              />
            </View>
          ));
        })}
      </View>
      {ticks.map((pick) => (
        <Tick key={pick} pick={pick} y={(picks + before - pick + 0.5) * row} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
