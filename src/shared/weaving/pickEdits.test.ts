import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { deleteRun, mirrorRun, repeatRun, setPickCount } from './pickEdits';

const { design } = bandTurning('FFBFB', 'BFFBF');
const run = { first: 1, last: 3 };

it.each([
  ['lengthens', setPickCount(design, 7), 'FFBFBBB BFFBFFF'],
  ['shortens', setPickCount(design, 2), 'FF BF'],
  ['repeats a run', repeatRun(design, run), 'FFBFFBFB BFFBFFBF'],
  ['mirrors a run', mirrorRun(design, run), 'FFBFBFBB BFFBFBBF'],
  ['deletes a run', deleteRun(design, run), 'FB BF'],
])('%s', (_, { packs }, turns) => {
  expect(packs.map((pack) => pack.turns).join(' ')).toBe(turns);
});

it('refuses to pass 400 picks, or to leave none', () => {
  expect(repeatRun(setPickCount(design, 397), run).packs[0].turns).toHaveLength(400);
  expect(() => mirrorRun(setPickCount(design, 398), run)).toThrow('Needs 401 picks');
  expect(() => deleteRun(design, { first: 0, last: 4 })).toThrow('at least one pick');
});
