import { bandTurning, randomBand } from '../testing/bands';
import { withLength } from '../testing/plannedBands';
import { expect, test } from './app';

const turnsOf = async (app) => (await app.stored()).bands[0].design.packs.map((pack) => pack.turns);

for (const [turn, word] of [
  ['F', 'forward'],
  ['B', 'back'],
]) {
  test(`16 ${word} picks show no badge and 17 do, everywhere`, async ({ app }) => {
    await app.edit(bandTurning(turn.repeat(16)), 'Turning');
    await expect(app.text('Gains 4 turns each repeat: over the limit at pick 17')).toBeVisible();
    await expect(app.control('Reverse Pack 1')).toHaveCount(0);
    await app.tap('Add pick');
    await expect(app.page.getByRole('alert').getByLabel('Reverse Pack 1')).toBeVisible();
    await expect(app.control(/, over the limit$/)).toHaveAccessibleName(
      `Pick 17, Pack 1, ${word}, over the limit`,
    );
    await app.tap('Preview');
    await expect(app.control('Turning, Pack 1 twists past the limit')).toBeVisible();
    await app.tap(/^Pack 1 twists past the limit/);
    await expect(app.control('Reverse Pack 1')).toBeVisible();
  });
}

test('the detail charts the twist, leads to the first pick over, and takes swivels', async ({
  app,
}) => {
  await app.edit(bandTurning('FB'.repeat(40) + 'F'.repeat(20)), 'Turning');
  await app.tap('Reverse Pack 1');
  await expect(app.find(/^Chart of twist against pick/)).toBeVisible();
  await expect(app.text('At pick 97 the warp behind these cards passes your limit')).toBeVisible();
  await app.tap('Show pick 97');
  await expect(app.control('Pick 97, Pack 1')).toBeInViewport();
  await app.tap('Pack 1 twist', 'On swivels', 'Done');
  await expect(app.control('Pack 1 twist, 5 turns')).toBeVisible();
  await expect(app.control(/^Reverse|over the limit$/)).toHaveCount(0);
  await expect(app.control('Balance all packs')).toBeDisabled();
});

test('Balance says what it did, shows the added picks, and is undone from its notice', async ({
  app,
}) => {
  await app.edit(bandTurning('F'.repeat(60)), 'Turning');
  await app.tap('Balance Pack 1');
  await expect(app.text('Added 60 picks. Pack 1 ends the repeat at 0.')).toBeVisible();
  await expect(
    app.text('Over the limit from pick 17; peaks at 15 turns on pick 60, then unwinds'),
  ).toBeVisible();
  await expect(app.control('Select pick 61, added')).toBeInViewport();
  await expect(app.control('Balance all packs instead')).toHaveCount(0);
  await app.tap('Undo Balance');
  await expect(app.text('Added 60 picks')).toHaveCount(0);
  await expect.poll(() => turnsOf(app)).toEqual(['F'.repeat(60)]);
});

for (const [choice, added] of [
  ['Keep the pattern', ['FBBBBB', 'FFFBBB']],
  ['Fewest picks', ['BBBB', 'BBFF']],
]) {
  test(`a Balance that twists another pack gives way to ${choice}`, async ({ app }) => {
    const turns = ['FFFFFB', 'FFFBBB'];
    await app.edit(bandTurning(...turns), 'Turning');
    await app.tap('Balance Pack 1');
    await expect(app.text('1 other pack is now twisted. Pack 2 from 0 to −1.')).toBeVisible();
    await app.tap('Balance all packs instead');
    await expect(app.control('Reverse for me')).toBeChecked();
    await app.tap(choice);
    await expect(app.find(`Band, 4 cards, ${6 + added[0].length} picks`)).toBeVisible();
    await app.tap('Apply');
    await expect(app.control(/^Pack \d twist, 0 turns$/)).toHaveCount(2);
    await expect.poll(() => turnsOf(app)).toEqual(turns.map((old, at) => old + added[at]));
    await app.tap('Undo');
    await expect.poll(() => turnsOf(app)).toEqual(turns);
  });
}

test('a Balance that would pass 400 picks changes nothing and says why', async ({ app }) => {
  await app.edit(bandTurning('F'.repeat(201)), 'Turning');
  await app.tap('Balance Pack 1');
  await expect(
    app.text('Needs 402 picks; a repeat holds 400. Reverse for me adds no picks.'),
  ).toBeVisible();
  await expect(app.control('Undo')).toBeDisabled();
  await app.tap('Pick 1, Pack 1', 'Balance all packs', 'Keep the pattern');
  await expect(
    app.text('Needs 402 picks; a repeat holds 400. Fewest picks does fit.'),
  ).toBeVisible();
  await expect(app.control('Apply')).toBeDisabled();
  await app.tap('Fewest picks', 'Apply');
  await expect(app.control('Pack 1 twist, 0 turns')).toBeVisible();
});

test('with 30 packs the footer opens on a flagged one and steps to the next', async ({ app }) => {
  const band = randomBand(1, { cards: 30, packs: 30, picks: 20 });
  band.design.packs.forEach(
    (pack, at) => (pack.turns = ([11, 29].includes(at) ? 'FF' : 'FB').repeat(10)),
  );
  await app.edit(band, 'Turning');
  await expect(app.control('Reverse Pack 12')).toBeInViewport();
  await app.tap(/^2 packs of 30 pass the limit/);
  await expect(app.control('Reverse Pack 30')).toBeInViewport();
  await expect(app.control('Pick 1, Pack 30')).toBeInViewport();
});

test('an amber pack far down the list is counted everywhere, and the footer opens on it', async ({
  app,
}) => {
  await app.edit(bandTurning('FFBB', 'FBFB', 'BBFF', 'BFBF', 'FFFF'), 'Turning');
  await expect(app.text('1 pack of 5 passes the limit')).toBeVisible();
  await expect(app.control('Pack 5 twist, 1 turn')).toBeInViewport({ ratio: 0.95 });
  await app.tap('Preview');
  await expect(app.control('Turning, Pack 5 twists past the limit')).toBeVisible();
  await expect(app.control(/^Pack 5 twists past the limit/)).toBeVisible();
});

test('a band with only its starting pick gets the footer line alone', async ({ app }) => {
  await app.edit(bandTurning('F'), 'Turning');
  await expect(app.text('Gains 0.25 turns each repeat: over the limit at pick 17')).toBeVisible();
  await expect(app.control('Turning')).toHaveAccessibleName('Turning');
  await expect(app.text('passes the limit')).toHaveCount(0);
});

test('a band that ends before the limit names its length and offers no pick past it', async ({
  app,
}) => {
  await app.edit(withLength(bandTurning('FFFFB'), 25), 'Turning');
  await expect(app.text('the band ends at pick 25, before the limit')).toBeVisible();
  await app.tap('Pack 1 twist');
  await expect(app.find(/^Chart of twist against pick, up to pick 25/)).toBeVisible();
  await expect(app.control(/^Show pick/)).toHaveCount(0);
});

test('a Balance that harms others says so first, and Balance all packs takes it back', async ({
  app,
}) => {
  const turns = ['F'.repeat(18), 'FB'.repeat(9)];
  await app.edit(bandTurning(...turns), 'Turning');
  await app.tap('Reverse Pack 1');
  await expect(app.text('Balance would twist 1 other pack.')).toBeVisible();
  await app.tap('Balance', 'Balance all packs');
  await expect(app.text('Adds 18 picks. Mirrors the motif.')).toBeVisible();
  await expect.poll(() => turnsOf(app)).toEqual(turns);
});

test('the twist limit takes effect everywhere, and is kept', async ({ app }) => {
  await app.openWith({ bands: [bandTurning('F'.repeat(9))] });
  await app.tap('Settings');
  await app.field('Twist limit').fill('2');
  await app.field('Twist limit').blur();
  await app.field('Twist limit').fill('1');
  await expect(app.text('Enter a whole number from 2 to 20.')).toBeVisible();
  await app.tap('Bands', 'Test', 'Turning');
  await expect(app.control('Reverse Pack 1')).toBeVisible();
  await app.open();
  await app.tap('Test', 'Preview', 'Start weaving');
  await app.jumpTo(9);
  await expect(app.control('Reverse Pack 1')).toBeVisible();
});
