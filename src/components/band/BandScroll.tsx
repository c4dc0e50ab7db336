import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { space } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import type { Cloth } from '@/shared/weaving/stitches';
import { counted } from '@/shared/words/counts';
import { layout } from '../ui/layout';
import { useScrollWindow } from '../ui/useScrollWindow';
import { cellFilling, rowHeightOf, Strip, stripAt } from './Strip';
import { Tick, TICK_WIDTH } from './Tick';

const STRIP_PICKS = 16;
const CELL_SIZES = { min: 5, max: 28 };
// A narrow band that has to scroll anyway is drawn about this wide.
const SCROLLING_WIDTH = 72;
// To have every tick in view, stitches may be this small. So many picks are left round the ticks.
const OVERVIEW = { cell: 2.5, marginPicks: 8 };

interface Props {
  cloth: Cloth;
  firstPick?: number;
  picks: number;
  width: number;
  height: number;
  /** Picks to point at from the side. A band too long to fit opens at the first of them. */
  ticks: number[];
  /** Draws smaller, if that brings all the ticks into view at once. */
  overview?: boolean;
}

/** A whole band, picks going up: fitted to the box if that leaves it legible, else scrolling. */
export function BandScroll(props: Props): ReactElement {
  const { cloth, firstPick = 1, picks, width, height, ticks, overview } = props;
  const before = firstPick - 1;
  const cards = cloth.cards.length;
  const filling = cellFilling(height - 2 * space.s, picks);
  const wanted = filling < CELL_SIZES.min ? SCROLLING_WIDTH / cards : filling;
  const fitted = clamp(wanted, CELL_SIZES.min, CELL_SIZES.max);
  const apart = ticks[ticks.length - 1] - ticks[0];
  const spanning = cellFilling(height, apart + OVERVIEW.marginPicks);
  const spans = overview && spanning >= OVERVIEW.cell;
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
  const stripOf = (fromTop: number): number => Math.floor((picks - 1 - fromTop) / STRIP_PICKS);
  const strips = [...new Set(rows.mounted.map(stripOf))].filter((strip) => strip >= 0);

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
        <View
          role="img"
          accessible
          aria-label={`Band, ${cards} cards, ${counted(picks, 'pick')}`}
          style={{ width: cards * cell, height: picks * row }}
        >
          {strips.map((strip) => {
            const span = stripAt(strip, STRIP_PICKS, picks);
            return (
              <View key={strip} style={[styles.strip, { top: (picks - span.last) * row }]}>
                <Strip
                  cloth={cloth}
                  cell={cell}
                  first={before + span.first}
                  last={before + span.last}
                  continues={span.continues}
                />
              </View>
            );
          })}
        </View>
        {ticks.map((pick) => (
          <Tick key={pick} pick={pick} y={(picks + before - pick + 0.5) * row} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.centre, flexGrow: 1, paddingVertical: space.s },
  strip: { position: 'absolute' },
});
