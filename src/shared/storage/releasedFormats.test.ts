import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { contentsOf } from '../../../testing/browserDatabase';
import { stitchRows } from '../../../testing/stitchRows';
import { packsShown, picksShown } from '../../../testing/weaves';
import { range } from '../weaving/lists';
import { loomOf } from '../weaving/loom';
import { patternChangeOf } from '../weaving/patternChange';
import { chartPlaceAt } from '../weaving/rows';
import { placeOf, resumeSession } from '../weaving/session';
import { markPhrase } from '../words/loomWords';
import { FORMAT_VERSION } from './migrations';

// Each file begins with the same two bands. One was woven with Pack 2 reversed at pick 9 and Pack 1
// untwisted at pick 21; at pick 37 its repeat of four picks was balanced to eight.
it.each(range(1, FORMAT_VERSION))('opens a database of format %d whole', async (version) => {
  const { bands, sessions: all } = await contentsOf(readFileSync(`testing/formats/${version}.db`));
  const sessions = all.filter(({ bandId }) => ['band', 'plain'].includes(bandId));
  const [band, plain] = ['band', 'plain'].map((id) => bands.find((each) => each.id === id));
  expect(plain).toMatchObject({
    warp: { lengthCm: null },
    design: { packs: [{ turns: 'B', onSwivels: true }] },
  });
  expect(band).toMatchObject({
    name: `Åse's "Brześć" 🧶`,
    warp: { lengthCm: 20.5, fringeCm: 12.7, wasteCm: 50, takeUpPct: 12.5, picksPerCm: 4 },
    design: { packs: [{ turns: 'FFFFBBBB' }, { turns: 'FFBBBBBB' }] },
  });
  expect(band.design.palette[1]).toMatchObject({ hex: '#F2E6C9', label: 'Linen' });
  expect(band.design.cards).toEqual(
    [
      ['card0', 'S', 'pack0'],
      ['card1', 'Z', 'pack0'],
      ['card2', 'S', 'pack1'],
      ['card3', 'Z', 'pack1'],
    ].map(([id, slant, packId]) => {
      return { id, slant, packId, holes: ['colour0', 'colour1', 'colour2', 'colour3'] };
    }),
  );
  expect(sessions).toHaveLength(1);
  expect(sessions[0].history.marks.map((mark) => markPhrase(mark, band.design))).toEqual([
    'Pack 2 reversed from pick 9',
    'Pack 1 untwisted at pick 21',
  ]);

  const session = resumeSession(sessions[0], band, 4);
  expect(session).toMatchObject({ currentPick: 39, totalPicks: 96 });
  expect(patternChangeOf(sessions[0], band)).toBeNull();
  expect(chartPlaceAt(session.history, 39)).toMatchObject({ repeat: 5, row: 7 });
  expect(packsShown(band, session)).toMatchObject([
    { turn: 'B', twist: 13 },
    { turn: 'F', twist: 3 },
  ]);
  const loom = loomOf(band.design, session.history);
  const rows = stitchRows(loom.cloth, 39);
  expect([5, 9, 36, 39].map((pick) => rows[pick - 1])).toEqual([
    { colours: '1111', angles: '/\\/\\' },
    { colours: '1100', angles: '/\\\\/' },
    { colours: '0000', angles: '/\\/\\' },
    { colours: '2233', angles: '\\//\\' },
  ]);
});

async function weavesIn(file) {
  const { bands, sessions } = await contentsOf(readFileSync(`testing/formats/${file}`));
  return (id) => {
    const [band, stored] = [bands.find((b) => b.id === id), sessions.find((s) => s.bandId === id)];
    const session = resumeSession(stored, band, 4);
    return { band, session, changed: patternChangeOf(stored, band) !== null };
  };
}

// Release 1.0.0 wrote both files: weaves with reversals, untwists, changes of packs, extra repeats
// and edits that its loom had not yet seen, and what it showed on opening each. A pick is its
// arrows, colours and angles by card, then the size of each pack's twist.
const answers = JSON.parse(readFileSync('testing/formats/1-weaves.json', 'utf8'));
const format1 = await weavesIn('1-weaves.db');

it.each(Object.keys(answers))('opens %s as release 1.0.0 did, past and future', (id) => {
  const { band, session, changed } = format1(id);
  const picks = picksShown(band, session, answers[id].picks.length).map((pick) =>
    [pick.arrows, pick.colours, pick.angles, pick.twistByPack].join(' '),
  );
  expect({ pick: placeOf(session), total: session.totalPicks, changed, picks }).toEqual(
    answers[id],
  );
});

// testing/formats/writeLatest.ts says how each was woven. Twist is in quarter turns, by card.
const format2 = await weavesIn('2.db');

it.each([
  [
    'planned',
    20,
    { row: 5, backwards: true, arrows: 'FFBB', slants: 'ZSSZ', twistByCard: '12,12,12,12' },
  ],
  [
    'flipped',
    12,
    { row: 4, arrows: 'FFBB', slants: 'ZSSZ', after: 'BABAABAB', twistByCard: '4,4,0,0' },
  ],
  ['split', 22, { row: 2, arrows: 'BB', twistByCard: '10,10', twistByPack: '10,10' }],
  ['keptRow', 42, { row: 6, rows: 8, arrows: 'BB', twistByCard: '38,38' }],
  ['unseenEdit', 10, { row: 2, arrows: 'BB', twistByCard: '8,8' }],
  ['unweaving', 6, { row: 2, arrows: 'FF', twistByCard: '6,6' }],
])('opens the %s weave of format 2 on pick %d', (id, pick, shown) => {
  const { band, session, changed } = format2(id);
  expect(placeOf(session)).toBe(pick);
  expect(picksShown(band, session, pick).at(-1)).toMatchObject(shown);
  expect(changed).toBe(id === 'unseenEdit');
  expect(band.threadedCards).toBe(id === 'unweaving' ? 1 : undefined);
  expect(session).toMatchObject(
    id === 'unweaving' ? { unweaving: true, view: 'card' } : { unweaving: false, view: null },
  );
});
