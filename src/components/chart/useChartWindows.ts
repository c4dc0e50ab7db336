import { useMemo, useState, type RefObject } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { TARGET } from '@/shared/theme/tokens';
import { useScrollWindow, type Focus, type ScrollWindow } from '../ui/useScrollWindow';

const MOST_CARDS_ACROSS = 20;
export const FURTHEST_ZOOM = 2;

/** From a full target at zoom 0, in equal ratios, to the most cards across. */
function cellSize(zoom: number, viewport: number): number {
  const smallest = viewport / MOST_CARDS_ACROSS;
  return Math.floor(TARGET * (smallest / TARGET) ** (zoom / FURTHEST_ZOOM));
}

interface Options {
  cards: number;
  picks: number;
  width: number;
  height: number;
  zoom: number;
  pick: Focus;
  card: Focus;
}

interface ChartWindows {
  down: ScrollWindow;
  across: ScrollWindow;
  /** Keeps the cell at the bottom left of the view in its place, for a change to this zoom. */
  holdCornerFor: (zoom: number) => void;
}

/** The rows count down from the last pick, so that pick 1 is at the bottom. */
export function useChartWindows(
  downScroller: RefObject<ScrollViewInstance | null>,
  acrossScroller: RefObject<ScrollViewInstance | null>,
  { cards, picks, width, height, zoom, pick, card }: Options,
): ChartWindows {
  const size = cellSize(zoom, width);
  // It holds until the selection moves.
  const [corner, setCorner] = useState<Record<'pick' | 'card' | 'rows' | 'columns', Focus>>();
  const zoomed = corner?.pick === pick && corner.card === card ? corner : undefined;
  const selectedRows = useMemo(() => {
    const rowOf = (pickIndex: number): number => Math.max(0, picks - 1 - pickIndex);
    return { index: rowOf(pick.through ?? pick.index), through: rowOf(pick.index) };
  }, [pick, picks]);

  const down = useScrollWindow(downScroller, {
    count: picks,
    size,
    viewport: height,
    overscan: 1,
    focus: zoomed?.rows ?? selectedRows,
  });
  const across = useScrollWindow(acrossScroller, {
    count: cards,
    size,
    viewport: width,
    overscan: 1,
    horizontal: true,
    focus: zoomed?.columns ?? card,
  });

  const holdCornerFor = (next: number): void => {
    const rowsAbove = Math.min(picks, Math.round((down.offset() + height) / size));
    const top = Math.max(0, rowsAbove - height / cellSize(next, width));
    // A focus that runs to the end has its start at the edge of the view.
    setCorner({
      pick,
      card,
      rows: { index: top, through: picks },
      columns: { index: Math.round(across.offset() / size), through: cards },
    });
  };
  return { down, across, holdCornerFor };
}
