import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { contentsOf } from '../../../testing/browserDatabase';
import { stitchRows } from '../../../testing/stitchRows';
import { packsShown } from '../../../testing/weaves';
import { range } from '../weaving/lists';
import { loomOf } from '../weaving/loom';
import { patternChangeOf } from '../weaving/patternChange';
import { chartPlaceAt } from '../weaving/rows';
import { resumeSession } from '../weaving/session';
import { markPhrase } from '../words/loomWords';
import { FORMAT_VERSION } from './migrations';

// Each file holds the same two bands. One was woven with Pack 2 reversed at pick 9 and Pack 1
// untwisted at pick 21; at pick 37 its repeat of four picks was balanced to eight.
it.each(range(1, FORMAT_VERSION))('opens a database of format %d whole', async (version) => {
  const { bands, sessions } = await contentsOf(readFileSync(`testing/formats/${version}.db`));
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
  expect(bands).toHaveLength(2);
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
