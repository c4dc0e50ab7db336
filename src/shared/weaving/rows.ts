import { indexAtPick, modulo } from './lists';
import { passAt } from './swingCourse';
import { rowOfPick } from './turns';
import type { Sign, Stretch, WeaveHistory } from './weaveTypes';

/** Where on the chart a pick is. */
export interface ChartPlace {
  repeat: number;
  row: number;
  rows: number;
  backwards: boolean;
}

function stretchAt({ stretches }: WeaveHistory, pick: number): Stretch {
  return stretches[indexAtPick(stretches, pick)];
}

function rowsOf({ packs }: Stretch): number {
  return Object.values(packs)[0].turns.length;
}

/** The pattern's position before a pick, and the way that it is going on the pick `asOn`. */
function patternBefore(stretch: Stretch, pick: number, asOn = pick) {
  const swing = stretch.plan?.swing;
  if (!swing) return { position: stretch.position + pick - stretch.from, direction: 1 as Sign };
  const { from, direction, position } = passAt(swing, stretch.from, asOn);
  return { position: position + direction * (pick - from), direction };
}

/** The row that is woven next from a position, going up the chart or down it. */
export function rowAhead(position: number, direction: Sign, rows: number): number {
  return rowOfPick(direction > 0 ? position + 1 : position, rows);
}

export function chartPlaceAt(history: WeaveHistory, pick: number): ChartPlace {
  const stretch = stretchAt(history, pick);
  const rows = rowsOf(stretch);
  const { position, direction } = patternBefore(stretch, pick);
  return {
    repeat: Math.floor((stretch.position + pick - stretch.from) / rows) + 1,
    row: rowAhead(position, direction, rows),
    rows,
    backwards: direction < 0,
  };
}

export function firstPickOfNextRepeat(history: WeaveHistory, pick: number): number {
  const { row, rows, backwards } = chartPlaceAt(history, pick);
  return pick + (backwards ? row : rows - row + 1);
}

/**
 * Where a stretch that follows this one at a pick sets off, on a chart of `newRows`: the same row,
 * or row 1 if that row has gone. Borders only ever go up the chart, so the pattern has its own.
 */
export function setOffFrom(
  stretch: Stretch,
  pick: number,
  newRows: number,
): { border: number; pattern: number; direction: Sign } {
  const rows = rowsOf(stretch);
  const woven = stretch.position + pick - stretch.from;
  const onNewChart = (rowsBehind: number, fits: boolean): number =>
    Math.floor(woven / rows) * newRows + (fits ? rowsBehind : newRows);
  const { position, direction } = patternBefore(stretch, pick, pick - 1);
  const row = rowAhead(position, direction, rows);
  const fits = row <= newRows;
  return {
    border: onNewChart(modulo(woven, rows), modulo(woven, rows) < newRows),
    pattern: onNewChart(direction > 0 ? row - 1 : row, fits),
    direction: fits ? direction : 1,
  };
}
