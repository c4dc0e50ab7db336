import { readFile } from '../src/shared/files/readFile';
import { makeBackup, openFile } from '../src/shared/store/fileActions';
import { newId } from '../src/shared/store/ids';
import { openStore } from '../src/shared/store/store';
import { range } from '../src/shared/weaving/lists';
import { afterMove } from '../src/shared/weaving/moves';
import { flipTurn } from '../src/shared/weaving/pickEdits';
import { goToPick, moveBy, resumeSession } from '../src/shared/weaving/session';
import { EMPTY_HOLE } from '../src/shared/weaving/stitches';
import { newWarp } from '../src/shared/weaving/warp';
import { NOW, seeded } from './bands';
import { nodeDatabase, openNodeRepository } from './nodeDatabase';
import { randomWeave, withPlan } from './randomWeaves';

const NAMES = [
  'Belt',
  'Belt copy',
  'Åse’s "Brześć" 龍の帯 🧶',
  `'); DROP TABLE bands;--`,
  '<b>../\\u0000</b>',
  'Long'.repeat(15),
];

/** A band and perhaps its weave, with any of edits, marks, a plan, empty holes and a way back. */
export function randomEntry(seed, id = `band${seed}`) {
  const { band: plain, session, limitTurns, random } = randomWeave(seed);
  let band = { ...plain, id, name: NAMES[random(NAMES.length)] };
  if (random(3) === 0) {
    const [first, ...rest] = band.design.cards;
    const cards = [{ ...first, holes: first.holes.with(1, EMPTY_HOLE) }, ...rest];
    band = { ...band, design: { ...band.design, cards }, threadedCards: 1 };
  }
  if (random(2)) band = withPlan(band, random(2) ? 'turning' : 'flipping');
  if (random(2)) band = { ...band, warp: { ...band.warp, lengthCm: 20.5 + random(100) } };
  if (random(4) === 0) return { band };
  const resumed = resumeSession({ ...session, bandId: id }, band, limitTurns);
  const weave = goToPick(resumed, session.currentPick + random(30));
  if (random(2)) return { band, weave: { ...weave, unweaving: true, view: 'card' } };
  band = { ...band, design: flipTurn(band.design, 0, 0) };
  const edited = resumeSession(weave, band, limitTurns);
  return { band, weave: afterMove(weave, edited, moveBy(edited, -1), band) };
}

/** Some of its bands are twins, alike in all but their ids. */
export function randomLibrary(seed) {
  const random = seeded(seed);
  return range(1, 1 + random(6)).map((at) => randomEntry(seed * 10 + random(5), `band${at}`));
}

export const picked = (contents) => {
  const bytes = Buffer.from(contents);
  return { size: bytes.length, bytes: async () => bytes };
};

export const read = (contents) =>
  readFile(Buffer.from(contents), { newId, warp: newWarp(10), createdAt: NOW, updatedAt: NOW });

/** The app on real SQLite. `stored` is what its database holds, in the order that it came. */
export async function installWith(entries = [], database = nodeDatabase()) {
  const repository = await openNodeRepository(database);
  await repository.addBands(entries);
  const { dispatch, getState } = await openStore(repository);
  return {
    repository,
    dispatch,
    getState,
    open: (contents) => dispatch(openFile(picked(contents))),
    backUp: () => dispatch(makeBackup()),
    async stored() {
      const rows = database.sqlite.prepare('SELECT id FROM bands ORDER BY rowid').all();
      const entryOf = async ({ id }) => ({
        band: await repository.getBand(id),
        weave: (await repository.getSession(id)) ?? undefined,
      });
      return Promise.all(rows.map(entryOf));
    },
  };
}

/** A band gets a new id as it is added. */
export const withoutIds = (entries) =>
  entries.map(({ band, weave }) => ({
    band: { ...band, id: undefined },
    weave: weave && { ...weave, bandId: weave.bandId === band.id },
  }));
