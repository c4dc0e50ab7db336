import { withRunSet } from '../weaving/cardTurns';
import type { Forecast } from '../weaving/forecast';
import { isInRun, type Block } from '../weaving/runs';
import { stitchAngle, visibleHole } from '../weaving/stitches';
import { runningTurns, turnAt, type TurnCounter } from '../weaving/turns';
import { isOverLimit } from '../weaving/twist';
import type { Design, Turn } from '../weaving/types';

/** The side of a cell, in the chart's own units. */
export const CHART_CELL = 20;

// Each starts at its cell's top left corner.
const GROUND = 'h20v20h-20z';
const STITCHES = {
  '/': { stitch: 'm1 19q1-17 18-18q-1 17-18 18z', over: 'h7l-7 7z' },
  '\\': { stitch: 'm1 1q17 1 18 18q-17-1-18-18z', over: 'm20 0v7l-7-7z' },
};

/** A block that is being set, and is not yet in the design. */
export interface Painting extends Block {
  turn: Turn;
}

export interface ChartColumn {
  countAt: TurnCounter;
  /** Infinity for a card that is never marked, as on swivels or when the plan holds it. */
  limitTurns: number;
}

export function chartColumns(
  { cards }: Design,
  forecast: Forecast,
  painting: Painting | null,
): ChartColumn[] {
  const byId = new Map(forecast.packs.map((ahead) => [ahead.pack.id, ahead]));
  return cards.map(({ packId }, cardIndex) => {
    const { pack, overAt } = byId.get(packId)!;
    const painted = painting && isInRun(cardIndex, painting.cards);
    const turning = painted
      ? { turns: withRunSet(pack.turns, painting.picks, painting.turn) }
      : pack;
    const limitTurns = overAt === null ? Infinity : forecast.limitTurns;
    return { countAt: runningTurns(turning).countAt, limitTurns };
  });
}

export function chartCell(column: ChartColumn, pickIndex: number): { turn: Turn; over: boolean } {
  const { countAt, limitTurns } = column;
  const pick = pickIndex + 1;
  return { turn: turnAt(countAt, pick), over: isOverLimit(countAt(pick), limitTurns) };
}

/** Path data. There is one path for each kind of mark, since each SVG node is a native view. */
export interface ChartPaths {
  back: string;
  rules: string;
  over: string;
  stitchesByColour: Record<string, string>;
}

/** Draws a block of the chart, with its first pick at the bottom. */
export function chartPaths(design: Design, columns: ChartColumn[], shown: Block): ChartPaths {
  const { cards, picks } = shown;
  const paths: ChartPaths = { back: '', rules: '', over: '', stitchesByColour: {} };
  const width = (cards.last - cards.first + 1) * CHART_CELL;
  const height = (picks.last - picks.first + 1) * CHART_CELL;
  for (let x = 0; x <= width; x += CHART_CELL) paths.rules += `M${x} 0v${height}`;
  for (let y = 0; y <= height; y += CHART_CELL) paths.rules += `M0 ${y}h${width}`;

  for (let cardIndex = cards.first; cardIndex <= cards.last; cardIndex++) {
    const { holes, slant } = design.cards[cardIndex];
    const { countAt, limitTurns } = columns[cardIndex];
    const x = (cardIndex - cards.first) * CHART_CELL;
    for (let pickIndex = picks.first; pickIndex <= picks.last; pickIndex++) {
      const before = countAt(pickIndex);
      const after = countAt(pickIndex + 1);
      const corner = `M${x} ${(picks.last - pickIndex) * CHART_CELL}`;
      const { stitch, over } = STITCHES[stitchAngle(slant, after > before)];
      const colourId = holes[visibleHole(before, after)];
      paths.stitchesByColour[colourId] = (paths.stitchesByColour[colourId] ?? '') + corner + stitch;
      if (after < before) paths.back += corner + GROUND;
      if (isOverLimit(after, limitTurns)) paths.over += corner + over;
    }
  }
  return paths;
}
