import { range } from '../src/shared/weaving/lists';

const OPPOSITE = { S: 'Z', Z: 'S' };

/**
 * Paints a grid as a person might: from each cell that is still to do, the block that does the most.
 * A block may also cover the cells that `spare` allows.
 */
function blocksOver(rows, isWanted, spare = () => false) {
  const left = rows.map((row) => [...row].map(isWanted));
  const between = (a, b) => range(Math.min(a, b), Math.max(a, b));
  const cellsOf = ({ from, to }) =>
    between(from.row, to.row).flatMap((row) =>
      between(from.column, to.column).map((column) => ({ row, column })),
    );
  const all = cellsOf({
    from: { row: 0, column: 0 },
    to: { row: rows.length - 1, column: rows[0].length - 1 },
  });
  const isLeft = ({ row, column }) => left[row][column];
  const mayPaint = ({ row, column }) => isWanted(rows[row][column]) || spare(rows[row][column]);

  const blocks = [];
  for (const from of all) {
    if (!isLeft(from)) continue;
    const [{ block }] = all
      .map((to) => ({ block: { from, to }, cells: cellsOf({ from, to }) }))
      .filter(({ cells }) => cells.every(mayPaint))
      .map(({ block, cells }) => ({ block, done: cells.filter(isLeft).length, size: cells.length }))
      .sort((a, b) => b.done - a.done || a.size - b.size);
    for (const { row, column } of cellsOf(block)) left[row][column] = false;
    blocks.push(block);
  }
  return blocks;
}

const taps = (...names) => names.map((tap) => ({ tap }));

const strokes = (blocks, nameOf) =>
  blocks
    .map(({ from, to }) => [nameOf(from), nameOf(to)])
    .map(([from, to]) => (from === to ? { cell: from } : { from, to }));

function isSymmetric(cards) {
  return cards.slice(0, cards.length >> 1).every(({ holes, slant, pack }, at) => {
    const twin = cards.at(-1 - at);
    return twin.holes === holes && twin.slant === OPPOSITE[slant] && twin.pack === pack;
  });
}

function threading(cards, colourCount) {
  const holes = range(0, 3).map((hole) => cards.map((card) => parseInt(card.holes[hole], 16)));
  const holeName = ({ row, column }) => `Card ${column + 1} hole ${'ABCD'[row]}`;
  const slants = [cards.map(({ slant }) => slant)];
  return [
    // Colour 1 is in every hole, and colour 2 is selected. Later colours paint over earlier ones.
    ...range(1, colourCount - 1).flatMap((colour) => [
      ...(colour > 1 ? taps(`Colour ${colour + 1}`) : []),
      ...strokes(
        blocksOver(
          holes,
          (hole) => hole === colour,
          (hole) => hole > colour,
        ),
        holeName,
      ),
    ]),
    ...strokes(
      blocksOver(slants, (slant) => slant === 'Z'),
      ({ column }) => `Card ${column + 1} slant`,
    ),
  ];
}

function turning(cards, picks) {
  const chart = picks.map((turns) => cards.map(({ pack }) => turns[pack]));
  return [
    ...taps('Turning', 'By card', 'Picks in the repeat'),
    { field: 'Picks', text: `${picks.length}` },
    ...taps('Apply'),
    ...strokes(
      blocksOver(chart, (turn) => turn === 'B'),
      ({ row, column }) => `Pick ${row + 1}, card ${column + 1}`,
    ),
  ];
}

/** Every tap, stroke and typed field that enters a draft, in preset yarns, from an empty app. */
export function gesturesFor({ name, cards, picks, palette }) {
  const mirrored = isSymmetric(cards);
  const entered = mirrored ? cards.slice(0, Math.ceil(cards.length / 2)) : cards;
  return [
    ...taps('New band', ...palette.slice(2).map(() => 'Add colour')),
    { field: 'Name', text: name },
    { field: 'Cards', text: `${cards.length}` },
    ...taps('Create'),
    ...threading(entered, palette.length),
    ...turning(entered, picks),
    ...(mirrored ? taps('Threading', 'Mirror') : []),
  ];
}

export async function perform(app, { tap, field, text, cell, from, to }) {
  if (tap) await app.control(tap).tap();
  else if (field) await app.field(field).fill(text);
  else if (cell) await app.tapCell(cell);
  else await app.stroke(from, to);
}
