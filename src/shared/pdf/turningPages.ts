import { colours } from '../theme/tokens';
import { clamp } from '../weaving/lists';
import { picksPerRepeat } from '../weaving/turns';
import type { Band } from '../weaving/types';
import { packLabels } from '../words/packLabels';
import { rgb, rounded } from './operands';
import { BOTTOM, LEFT, WIDTH, type Paper } from './Paper';

const ROW = 13;
const BASELINE = 9.5;
const NARROWEST = 15.5;
const LABEL_WIDTH = 24;
const LABEL_GAP = 2;
const GUTTER = 16;
const LEAST_ROWS = 16;
const COLUMNS_WIDTH = WIDTH - LABEL_WIDTH;
const MOST_COLUMNS = Math.floor(COLUMNS_WIDTH / NARROWEST);

interface Table {
  columns: { label: string; turns: string }[];
  cell: number;
}

/** All 30 packs fit across a page. Any more would go on in a table of their own. */
export function printTurning(paper: Paper, { design }: Band): void {
  const labels = packLabels(design.packs);
  const all = design.packs.map(({ turns }, packIndex) => ({ label: labels[packIndex], turns }));
  for (let packIndex = 0; packIndex < all.length; packIndex += MOST_COLUMNS) {
    const columns = all.slice(packIndex, packIndex + MOST_COLUMNS);
    const widest = Math.max(...columns.map(({ label }) => paper.textWidth(label)));
    const cell = clamp(widest + 2 * LABEL_GAP, NARROWEST, COLUMNS_WIDTH / columns.length);
    printTable(paper, { columns, cell }, picksPerRepeat(design));
  }
}

/** A narrow table goes on in blocks side by side. */
function printTable(paper: Paper, table: Table, picks: number): void {
  const blockWidth = LABEL_WIDTH + table.columns.length * table.cell + GUTTER;
  const blocks = Math.max(1, Math.floor((WIDTH + GUTTER) / blockWidth));

  for (let first = 1; first <= picks;) {
    const left = picks - first + 1;
    const wanted = Math.min(left, Math.max(LEAST_ROWS, Math.ceil(left / blocks)));
    paper.heading(
      'Turning: a column for each pack, F forward and B back',
      (Math.min(wanted, LEAST_ROWS) + 1) * ROW,
    );
    const rows = clamp(Math.floor((BOTTOM - paper.y) / ROW) - 1, 1, wanted);
    for (let block = 0; block < blocks && first <= picks; block++, first += rows) {
      printBlock(paper, table, LEFT + block * blockWidth, first, Math.min(picks, first + rows - 1));
    }
    paper.y += (rows + 1) * ROW;
  }
}

function printBlock(paper: Paper, table: Table, left: number, first: number, last: number): void {
  const { columns, cell } = table;
  const gridLeft = left + LABEL_WIDTH;
  const gridTop = paper.y + ROW;
  paper.text('Pick', left, paper.y + BASELINE);
  columns.forEach(({ label }, at) => {
    const style = { centred: true, within: cell - LABEL_GAP };
    paper.text(label, gridLeft + (at + 0.5) * cell, paper.y + BASELINE, style);
  });

  const turnsByColumn = columns.map(({ turns }) => turns.slice(first - 1, last));
  paper.draw(gridOperators(turnsByColumn, gridLeft, gridTop, cell));
  for (let row = 0; row <= last - first; row++) {
    const baseline = gridTop + row * ROW + BASELINE;
    const letters = turnsByColumn.map((turns) => turns[row]);
    paper.text(`${first + row}`, left, baseline);
    paper.letters(letters, gridLeft, baseline, cell);
  }
}

/** Shades each run of back turns as one shape and rules the lines, which spares a box a cell. */
function gridOperators(turnsByColumn: string[], left: number, top: number, cell: number): string {
  const [columns, rows] = [turnsByColumn.length, turnsByColumn[0].length];
  const cells = (column: number, row: number, across: number, down: number): string =>
    `${rounded(left + column * cell)} ${rounded(top + row * ROW)} ${rounded(across * cell)} ${down * ROW} re`;
  const backTurns = turnsByColumn.flatMap((turns, column) =>
    [...turns.matchAll(/B+/g)].map((run) => `${cells(column, run.index, 1, run[0].length)} f`),
  );
  const lines = [
    ...turnsByColumn.map((_, column) => cells(column, 0, 1, rows)),
    ...[...turnsByColumn[0]].map((_, row) => cells(0, row, columns, 1)),
  ];
  return [`${rgb(colours.backTurn)} rg`, ...backTurns, ...lines, 'S'].join('\n');
}
