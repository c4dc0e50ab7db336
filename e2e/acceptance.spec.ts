import { bandFromDraft, bandTurning } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { expect, test } from './app';
import { stitchesIn } from './stitchesIn';

// Check 8 is in forceQuit.spec.ts, and checks 10 and 11 are in share.spec.ts.

async function testBand(app) {
  await app.open();
  await app.createBand('Test', 8);
}

test('check 1: a new band has its cards, one pack and one forward pick', async ({ app }) => {
  await app.open();
  await expect(app.text('No bands yet')).toBeVisible();
  await app.createBand('Test', 8);
  await expect(app.control(/^Card \d+ hole [A-D], colour 1$/)).toHaveCount(32);
  await expect(app.control(/^Card \d+ slant, S$/)).toHaveCount(8);
  await expect(app.control(/^Card \d+ pack, Pack 1$/)).toHaveCount(8);
  await expect(app.control(/^Colour \d/)).toHaveCount(2);
  await app.tap('Turning');
  await expect(app.control(/^Pick \d+, /)).toHaveAccessibleName('Pick 1, Pack 1, forward');
});

test('check 2: a painted hole shows on the pick that brings it to the top', async ({ app }) => {
  await testBand(app);
  await app.tap('Colour 2', 'Card 3 hole B', 'Turning');
  await app.tapTimes('Add pick', 3);
  await app.tap('Preview');
  const { palette } = (await app.stored()).bands[0].design;
  const rows = await stitchesIn(app.find('Band, 8 cards, 4 picks'), 8, 4, palette);
  expect(rows.map((row) => row.colours)).toEqual(['00100000', ...Array(3).fill('00000000')]);
});

test('check 3: a card threaded Z flips its stitches', async ({ app }) => {
  await testBand(app);
  await app.tap('Card 1 slant, S', 'Turning');
  await app.tapTimes('Add pick', 3);
  await app.tap('Preview');
  const { palette } = (await app.stored()).bands[0].design;
  const rows = await stitchesIn(app.find('Band, 8 cards, 4 picks'), 8, 4, palette);
  expect(rows.map((row) => row.angles)).toEqual(Array(4).fill('\\///////'));
});

async function twentyForward(app) {
  await testBand(app);
  await app.tap('Turning');
  await app.tapTimes('Add pick', 19);
}

test('check 4: twenty forward picks show 5 turns and the Reverse badge', async ({ app }) => {
  await twentyForward(app);
  await expect(app.control('Pack 1 twist, 5 turns')).toBeVisible();
  await expect(app.control('Reverse Pack 1')).toHaveText('Reverse');
});

test('check 5: Balance appends twenty back picks and clears the badge', async ({ app }) => {
  await twentyForward(app);
  await app.tap('Balance Pack 1');
  await expect(app.control('Pack 1 twist, 0 turns')).toBeVisible();
  await expect(app.control('Reverse Pack 1')).toHaveCount(0);
  await expect(app.control('Balance Pack 1')).toBeDisabled();
  await expect(app.text('Already balanced')).toBeVisible();
  await expect
    .poll(async () => (await app.stored()).bands[0].design.packs[0].turns)
    .toBe('F'.repeat(20) + 'B'.repeat(20));
});

test('check 6: a deleted pack gives its cards to the first and loses its column', async ({
  app,
}) => {
  await testBand(app);
  await app.tap('Card 3 pack', 'New pack', 'Assign card 5', 'Done');
  await expect(app.control(/^Card [35] pack, Pack 2$/)).toHaveCount(2);
  await app.tap('Turning');
  await expect(app.control('Pick 1, Pack 2')).toBeVisible();
  await app.tap('Threading', 'Card 1 pack', 'Delete Pack 2', 'Done');
  await expect(app.control(/^Card \d pack, Pack 1$/)).toHaveCount(8);
  await app.tap('Turning');
  await expect(app.control(/^Pick 1, /)).toHaveCount(1);
});

test('check 7: the warp slip gives the length and the yarn', async ({ app }) => {
  const band = bandFromDraft({
    name: 'Test',
    palette: ['#2F4F7F', '#F2E6C9'],
    packs: ['Pack 1'],
    cards: Array(8).fill({ holes: '0001', slant: 'S', pack: 0 }),
    picks: ['F'],
  });
  await app.edit(band, 'Preview');
  await app.tap('Warp slip');
  const entries = { 'Band length': 200, 'Fringe per end': 15, 'Loom waste': 60, 'Take-up': 10 };
  for (const [field, value] of Object.entries(entries)) await app.field(field).fill(`${value}`);
  await expect(app.front).toContainText('Length per thread310 cm');
  await expect(app.front).toContainText('Colour 124 threads74.4 m');
  await expect(app.front).toContainText('Colour 28 threads24.8 m');
});

test('check 9: three taps on Next draw four rows, the newest at the fell', async ({ app }) => {
  const band = bandTurning('FFFF');
  await app.weave(band);
  await app.tap('Next', 'Next', 'Next');
  // Read from the bottom up and from the left: pick 4 first, and card 2 before card 1.
  expect(await stitchesIn(app.find('Woven band, 4 rows'), 2, 4, band.design.palette)).toEqual(
    ['00', '33', '22', '11'].map((colours) => ({ colours, angles: '\\/' })),
  );
});

test('check 12: a deleted band leaves Bands and Weave', async ({ app }) => {
  const band = bandTurning('FFFF');
  await app.openWith({ bands: [band], sessions: [weaveAt(band, 5)] });
  await app.tap('Weave');
  await expect(app.control('Continue pick 5')).toBeVisible();
  await app.tap('Bands', 'Options for Test', 'Delete');
  await expect(app.text('with your place at pick 5')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('No bands yet')).toBeVisible();
  await app.tap('Weave');
  await expect(app.control('Start from a band')).toBeVisible();
  await expect.poll(() => app.stored()).toEqual({ bands: [], sessions: [] });
});
