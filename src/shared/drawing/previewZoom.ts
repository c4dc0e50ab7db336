import { LIMITS } from '../weaving/limits';
import { clamp, range } from '../weaving/lists';

const STEP = 1.5;
// A card's width in points. A band is shown whole if it can be `whole` wide, and else scrolls.
const CELLS = { least: 3.5, whole: 9, scrolling: 12, fitted: 28, most: 48 };

interface Zoom {
  /** In quarter points, so that tiles of four cards meet without a seam. */
  cell: number;
  /** The zoom one step further, if this band has one. */
  closer?: number;
  further?: number;
}

/** Zoom 0 has every card in view. `filling` is the card width at which the band fills each side. */
export function previewZoom(filling: { width: number; height: number }, wanted: number): Zoom {
  const byLength = filling.height >= CELLS.whole ? filling.height : CELLS.scrolling;
  const fitted = clamp(Math.min(byLength, filling.width), CELLS.least, CELLS.fitted);
  const cellAt = (zoom: number): number => Math.floor(fitted * STEP ** zoom * 4) / 4;
  const zooms = range(LIMITS.previewZoom.min, LIMITS.previewZoom.max).filter(
    (zoom) => cellAt(zoom) >= CELLS.least && cellAt(zoom) <= CELLS.most,
  );
  const index = clamp(wanted - zooms[0], 0, zooms.length - 1);
  return { cell: cellAt(zooms[index]), closer: zooms[index + 1], further: zooms[index - 1] };
}
