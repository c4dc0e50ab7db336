import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/shared/theme/tokens';
import { range } from '@/shared/weaving/lists';
import type { CardStanding, CardStep, Loom, PackState } from '@/shared/weaving/loom';
import type { Pack } from '@/shared/weaving/types';
import { topHolesPhrase } from '@/shared/words/loomWords';
import { packLabels } from '@/shared/words/packLabels';
import type { Detail } from './ArrowFace';
import { CardLists } from './Deck';
import { PackArrow, type Arrow } from './PackArrow';

const GAP = 3;
const HEIGHTS = { roomy: { least: 144, most: 180 }, compact: { least: 66, most: 100 } };
const COMPACT_WIDTH = 56;
const LISTS_HEIGHT = 44;
const LISTS_UP_TO = 6;

interface Tiles {
  width: number;
  height: number;
  detail: Detail;
  /** Of all the rows. */
  total: number;
}

/** The number of columns that gives the largest tiles in a box. */
function tilesIn(count: number, width: number, height: number): Tiles {
  const choices = range(1, count).map((columns): Tiles => {
    const rows = Math.ceil(count / columns);
    const wide = Math.floor((width + GAP) / columns - GAP);
    const room = Math.floor((height + GAP) / rows - GAP);
    const roomy = count <= 2 && room >= HEIGHTS.roomy.least;
    const high = Math.min(room, roomy ? HEIGHTS.roomy.most : HEIGHTS.compact.most);
    const detail = roomy
      ? 'roomy'
      : high >= HEIGHTS.compact.least && wide >= COMPACT_WIDTH
        ? 'compact'
        : 'least';
    return { width: wide, height: high, detail, total: rows * (high + GAP) - GAP };
  });
  // A second row has to earn its room, so that a few packs stay side by side.
  const size = (tiles: Tiles): number =>
    Math.min(tiles.width * (tiles.width < TARGET ? 1 : 1.25), tiles.height) - tiles.total / 20;
  return choices.reduce((best, tiles) => (size(tiles) > size(best) ? tiles : best));
}

/** The height in which every tile is still a thumb wide and high. */
export function leastTilesHeight(count: number, width: number): number {
  return Math.ceil(count / Math.floor((width + GAP) / (TARGET + GAP))) * (TARGET + GAP) - GAP;
}

export interface Arrows {
  loom: Loom;
  packs: Pack[];
  steps: CardStep[];
  /** How the cards stand before the turn. */
  cards: CardStanding[];
  states?: PackState[];
  onOpen?: (packId: string) => void;
}

/** One for each pack, or two on a pick that was woven before its cards were one pack. */
function arrowsOf({ loom, packs, steps, cards, states }: Arrows): Arrow[] {
  return loom.packs.flatMap(({ pack, cardNumbers: all }, packIndex) =>
    [...new Set(all.map((number) => steps[number - 1].turn))].map((turn) => {
      const cardNumbers = all.filter((number) => steps[number - 1].turn === turn);
      return {
        pack,
        label: packLabels(packs)[packIndex],
        turn,
        changed: cardNumbers.some((number) => steps[number - 1].changed),
        cardNumbers,
        holes: topHolesPhrase(cardNumbers.map((number) => cards[number - 1])),
        state: states?.[packIndex],
      };
    }),
  );
}

/** Every arrow in view at once. Its size follows the packs and the room, so no pick ever moves it. */
export function ArrowGrid(props: Arrows & { width: number; room: number }): ReactElement {
  const { steps, width, room, onOpen } = props;
  const arrows = arrowsOf(props);
  const listed =
    props.packs.length > 2 &&
    props.packs.length <= LISTS_UP_TO &&
    room - LISTS_HEIGHT >= HEIGHTS.compact.least;
  const tiles = tilesIn(arrows.length, width, room - (listed ? LISTS_HEIGHT : 0));
  return (
    <View>
      <View style={styles.tiles}>
        {arrows.map((arrow, index) => (
          <PackArrow key={index} arrow={arrow} {...tiles} onOpen={onOpen} />
        ))}
      </View>
      {listed && <CardLists steps={steps} width={width} height={LISTS_HEIGHT} />}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
