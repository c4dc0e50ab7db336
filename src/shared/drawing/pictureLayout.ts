import { range } from '../weaving/lists';
import { CELL } from './scene';

// All in pixels. Phones hold the whole picture as one bitmap, and many cannot draw a larger one.
const MOST = { card: 60, width: 2400, height: 4000 };
/** A repeat whose cards would be narrower than this is cut into columns. */
const LEAST_CARD = 24;
const MARGIN = 40;
const NUMBERS = { width: 90, gap: 12, fontSize: 32, every: 10 };
const FOOT = { height: 110, baseline: 62, leastWidth: 290, fontSize: 40 };

export interface PictureColumn {
  first: number;
  last: number;
  box: { x: number; y: number; width: number; height: number };
}

interface Label {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  textAnchor: 'start' | 'end';
}

interface PictureLayout {
  width: number;
  height: number;
  /** Pixels to a unit of the scene. */
  scale: number;
  columns: PictureColumn[];
  labels: Label[];
}

function scaleWithin(width: number, height: number, cards: number, picks: number): number {
  const card = Math.min(MOST.card, width / cards);
  return Math.min(card / CELL.width, height / (picks * CELL.height));
}

function labelsOf({ first, last, box }: PictureColumn): Label[] {
  const row = box.height / (last - first + 1);
  const bottom = box.y + box.height;
  const numbered = range(first, last).filter(
    (pick) => pick === first || pick % NUMBERS.every === 0,
  );
  const numbers = numbered.map((pick): Label => ({
    text: `${pick}`,
    x: box.x - NUMBERS.gap,
    y: bottom - (pick - first + 0.5) * row + NUMBERS.fontSize / 3,
    fontSize: NUMBERS.fontSize,
    textAnchor: 'end',
  }));
  const text = first === last ? `Pick ${first}` : `Picks ${first}–${last}`;
  const { fontSize, baseline } = FOOT;
  return [...numbers, { text, x: box.x, y: bottom + baseline, fontSize, textAnchor: 'start' }];
}

function inColumns(cards: number, picks: number, wanted: number): PictureLayout {
  const rows = Math.ceil(picks / wanted / NUMBERS.every) * NUMBERS.every;
  const count = Math.ceil(picks / rows);
  const room = (MOST.width - MARGIN) / count - NUMBERS.width;
  const scale = scaleWithin(room, MOST.height - MARGIN - FOOT.height, cards, rows);
  const [width, row] = [cards * CELL.width * scale, CELL.height * scale];
  const pitch = NUMBERS.width + Math.max(width, FOOT.leastWidth);
  const bottom = MARGIN + rows * row;
  const columns = range(0, count - 1).map((index) => {
    const [first, last] = [index * rows + 1, Math.min(picks, (index + 1) * rows)];
    const height = (last - first + 1) * row;
    const x = index * pitch + NUMBERS.width;
    return { first, last, box: { x, y: bottom - height, width, height } };
  });
  return {
    width: Math.round(count * pitch + MARGIN),
    height: Math.round(bottom + FOOT.height),
    scale,
    columns,
    labels: columns.flatMap(labelsOf),
  };
}

/** One repeat: the stitches alone if it fits, else numbered columns, each read upward, left first. */
export function pictureLayout(cards: number, picks: number): PictureLayout {
  const scale = scaleWithin(MOST.width, MOST.height, cards, picks);
  if (scale * CELL.width >= LEAST_CARD) {
    const [width, height] = [cards * CELL.width * scale, picks * CELL.height * scale].map(
      Math.round,
    );
    const whole = { first: 1, last: picks, box: { x: 0, y: 0, width, height } };
    return { width, height, scale, columns: [whole], labels: [] };
  }
  const mostColumns = Math.floor((MOST.width - MARGIN) / (NUMBERS.width + FOOT.leastWidth));
  return range(1, mostColumns)
    .map((count) => inColumns(cards, picks, count))
    .reduce((best, next) => (next.scale > best.scale ? next : best));
}
