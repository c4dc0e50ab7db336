import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { space } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import { layout } from '../ui/layout';
import { useScrollWindow } from '../ui/useScrollWindow';
import { cellFilling, rowHeightOf } from './Strip';
import { TICK_WIDTH } from './Tick';
import { TiledBand, type BandSpan } from './TiledBand';

const STRIP_PICKS = 16;
const CELL_SIZES = { min: 5, max: 28 };
// A narrow band that has to scroll anyway is drawn about this wide.
const SCROLLING_WIDTH = 72;
// To have every tick in view, stitches may be this small. So many picks are left round the ticks.
const OVERVIEW = { cell: 2.5, marginPicks: 8 };

interface Props extends BandSpan {
  width: number;
  height: number;
}

/** A whole band, picks going up: small enough to show every tick if it stays legible, else scrolling. */
export function BandScroll(props: Props): ReactElement {
  const { cloth, firstPick = 1, picks, width, height, ticks } = props;
  const before = firstPick - 1;
  const cards = cloth.cards.length;
  const filling = cellFilling(height - 2 * space.s, picks);
  const wanted = filling < CELL_SIZES.min ? SCROLLING_WIDTH / cards : filling;
  const fitted = clamp(wanted, CELL_SIZES.min, CELL_SIZES.max);
  const apart = ticks[ticks.length - 1] - ticks[0];
  const spanning = cellFilling(height, apart + OVERVIEW.marginPicks);
  const spans = spanning >= OVERVIEW.cell;
  const cell = Math.min(
    fitted,
    spans ? spanning : Infinity,
    (width - TICK_WIDTH - space.l) / cards,
  );
  const row = rowHeightOf(cell);
  const scroller = useRef<ScrollViewInstance>(null);
  const opensAt = picks + before - ticks[0] - (spans ? Math.floor(apart / 2) : 0);
  const half = Math.floor(height / row / 2);
  const focus = useMemo(
    () => ({ index: Math.max(0, opensAt - half + 1), through: opensAt + half }),
    [opensAt, half],
  );
  const rows = useScrollWindow(scroller, {
    count: picks + Math.ceil((2 * space.s) / row),
    size: row,
    viewport: height,
    overscan: STRIP_PICKS / 2,
    focus,
  });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      nestedScrollEnabled
      style={{ height }}
      contentContainerStyle={styles.content}
      {...rows.scrollProps}
    >
      <View style={{ marginLeft: Math.max(0, cards * cell + 2 * TICK_WIDTH - width) }}>
        <TiledBand
          {...{ cloth, firstPick, picks, ticks, cell }}
          tile={{ cards, picks: STRIP_PICKS }}
          rowsFromTop={rows.mounted}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.centre, flexGrow: 1, paddingVertical: space.s },
});
