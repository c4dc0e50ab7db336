import fc from 'fast-check';
import { expect, it } from 'vitest';
import '../../../testing/arbitraries';
import { bandTurning, randomBand, seeded } from '../../../testing/bands';
import { openedStore } from '../../../testing/openedStore';
import { picksShown, reversePack, weaveAt } from '../../../testing/weaves';
import { validDesign } from '../input/validBand';
import { editDesign } from '../store/editActions';
import { newId } from '../store/ids';
import { packsFor, setTurns } from './cardTurns';
import { attempt, Refusal } from './limits';
import { range } from './lists';
import { renamePack, setOnSwivels } from './packEdits';
import { runBetween } from './runs';
import { goToPick, resumeSession } from './session';

const columnsOf = ({ cards, packs }) =>
  cards.map(({ packId }) => packs.find(({ id }) => id === packId).turns);
const namesOf = ({ cards, packs }) =>
  cards.map(({ packId }) => packs.find(({ id }) => id === packId).name.replace('Pack ', '')).join();

const set = (design, cards, picks, turn) =>
  setTurns(design, { cards: runBetween(...cards), picks: runBetween(...picks) }, turn, newId);

function plainBand(cards, picks) {
  const band = randomBand(1, { cards, packs: 1, picks });
  band.design.packs[0].turns = 'F'.repeat(picks);
  return band;
}

const anyTurning = fc.integer({ min: 1, max: 8 }).chain((picks) =>
  fc
    .array(fc.stringMatching(new RegExp(`^[FB]{${picks}}$`)), {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    })
    .chain((ways) =>
      fc.array(fc.constantFrom(...ways), { minLength: 2, maxLength: 80, size: 'max' }),
    ),
);

it('gives any turning its picture and the fewest packs, in any order within the limit', () => {
  fc.assert(
    fc.property(anyTurning, fc.nat(), (wanted, seed) => {
      const random = seeded(seed);
      let { design } = plainBand(wanted.length, wanted[0].length);
      const waiting = wanted.flatMap((turns, card) =>
        [...turns].flatMap((turn, pick) => (turn === 'B' ? [[card, pick]] : [])),
      );
      const paper = columnsOf(design).map((turns) => [...turns]);
      for (let refused = 0; waiting.length > 0 && refused < 50;) {
        const at = random(waiting.length);
        const [card, pick] = waiting[at];
        paper[card][pick] = 'B';
        const columns = paper.map((turns) => turns.join(''));
        const ways = new Set(columns).size;
        const next = attempt(() => set(design, [card, card], [pick, pick], 'B'));
        expect(next instanceof Refusal).toBe(ways > 30);
        if (next instanceof Refusal) {
          paper[card][pick] = 'F';
          refused++;
          continue;
        }
        design = next;
        waiting.splice(at, 1);
        expect([columnsOf(design).join(), design.packs.length]).toEqual([columns.join(), ways]);
      }
      validDesign(design);
      fc.pre(waiting.length === 0);
      expect(columnsOf(design)).toEqual(wanted);
    }),
    { numRuns: 40 },
  );
});

it('sets a block and nothing else, with the fewest packs and no name twice', () => {
  const ends = (most) => fc.tuple(fc.nat(most), fc.nat(most));
  const block = fc.tuple(ends(11), ends(5), fc.constantFrom('F', 'B'));
  fc.assert(
    fc.property(fc.array(block, { maxLength: 25, size: 'max' }), (blocks) => {
      let { design } = plainBand(12, 6);
      const paper = range(1, 12).map(() => [...'FFFFFF']);
      for (const [cards, picks, turn] of blocks) {
        design = validDesign(set(design, cards, picks, turn));
        for (const card of range(Math.min(...cards), Math.max(...cards)))
          paper[card].fill(turn, Math.min(...picks), Math.max(...picks) + 1);
        const columns = paper.map((turns) => turns.join(''));
        expect(columnsOf(design)).toEqual(columns);
        expect(design.packs).toHaveLength(new Set(columns).size);
        expect(new Set(design.packs.map(({ name }) => name)).size).toBe(design.packs.length);
      }
    }),
  );
});

it('refuses a 31st way of turning with the reason, and changes nothing', async () => {
  const band = bandTurning(...range(1, 30).map((at) => 'B'.repeat(at).padEnd(32, 'F')));
  const { dispatch, shown, getState } = await openedStore(band);
  const before = shown().bands.band;
  dispatch(editDesign('band', (design) => set(design, [0, 0], [31, 31], 'B')));
  expect(getState().notices.toast.text).toMatch(/needs 31 packs.* at most 30/);
  expect(shown().bands.band).toBe(before);
  // Card by card this passes through 31 packs, but a block counts only once it is whole.
  expect(set(band.design, [0, 59], [31, 31], 'B').packs).toHaveLength(30);
});

it('keeps a named pack, and keeps cards on swivels apart from the others', () => {
  const { design } = bandTurning('FF', 'FB');
  expect(namesOf(set(design, [2, 3], [1, 1], 'F'))).toBe('1,1,1,1');
  const named = renamePack(design, 'pack1', 'Horns');
  const alone = set(named, [2, 2], [1, 1], 'F');
  expect(namesOf(alone)).toBe('1,1,1,Horns');
  expect(namesOf(set(alone, [3, 3], [1, 1], 'F'))).toBe('1,1,1,Horns');

  const split = set(setOnSwivels(design, 'pack1', true), [2, 2], [1, 1], 'F');
  expect(namesOf(split)).toBe('1,1,3,2');
  expect(split.packs[2]).toMatchObject({ turns: 'FF', onSwivels: true });
});

it('makes the fewest packs for the turnings of some cards', () => {
  const turnings = ['FB', 'BB', 'FB'].map((turns) => ({ turns, onSwivels: false }));
  const { packs, packIds } = packsFor(turnings, newId);
  expect(packs).toMatchObject([
    { name: 'Pack 1', turns: 'FB' },
    { name: 'Pack 2', turns: 'BB' },
  ]);
  expect(packIds).toEqual([packs[0].id, packs[1].id, packs[0].id]);
});

it('leaves woven rows as they are, and reversals in force, in mid-weave', () => {
  const band = bandTurning('FFFF', 'BFBF');
  const ends = fc.tuple(fc.nat(3), fc.nat(3));
  const blocks = fc.array(fc.tuple(ends, ends, fc.constantFrom('F', 'B')), { maxLength: 5 });
  fc.assert(
    fc.property(blocks, fc.integer({ min: 2, max: 20 }), (edits, reversedFrom) => {
      let session = weaveAt(band);
      for (const id of ['pack0', 'pack1']) session = reversePack(session, band, id, reversedFrom);
      session = goToPick(session, 11);
      const design = edits.reduce((old, edit) => set(old, ...edit), band.design);
      const edited = { ...band, design };
      const rows = picksShown(edited, resumeSession(session, edited, 4), 24);

      const cloth = (row) => ({ ...row, twistByPack: null });
      expect(rows.slice(0, 10).map(cloth)).toEqual(picksShown(band, session, 10).map(cloth));
      for (const pick of range(11, 24)) {
        const charted = columnsOf(design).map((turns) => turns[(pick - 1) % 4]);
        const woven = charted.map((turn) => ((turn === 'F') === pick < reversedFrom ? 'F' : 'B'));
        expect(rows[pick - 1].arrows).toBe(woven.join(''));
      }
    }),
  );
});
