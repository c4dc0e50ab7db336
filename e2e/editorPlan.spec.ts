import { bandTurning } from '../testing/bands';
import { SMALL_PHONE } from '../testing/chromium';
import { withBorders, withLength } from '../testing/plannedBands';
import { weaveAt } from '../testing/weaves';
import { expect, test } from './app';

test.use({ viewport: SMALL_PHONE });

const STEADY = 'Reverses at pick 17, then every 32 picks';
const bordered = () =>
  withBorders(
    bandTurning('F'.repeat(24), 'FFBB'.repeat(6), 'BBFF'.repeat(6), 'FB'.repeat(12)),
    [0],
  );
const wayOf = async (app) => (await app.stored()).bands[0].design.reverseForMe;

test('three taps lead from the red badge to a band that will not jam, and Undo leads back', async ({
  app,
}) => {
  await app.edit(bordered(), 'Turning');
  await expect(app.control('Pick 6, Pack 1')).toBeInViewport({ ratio: 0.95 });
  await app.tap('Reverse Pack 1');
  await expect(app.control('Reverse for me')).toBeInViewport({ ratio: 1 });
  await app.tap('Reverse for me');
  await expect(app.text('Colours unchanged. No pack goes past 4 turns.')).toBeVisible();
  for (const pick of ['17', '49']) await expect(app.text(new RegExp(`^${pick}$`))).toBeInViewport();
  await app.tap('Apply');
  await expect(app.text(STEADY)).toBeInViewport({ ratio: 1 });
  await expect(app.control(/^Reverse Pack|past the limit/)).toHaveCount(0);
  await app.tap('Dismiss', 'Select pick 7', 'Undo');
  await expect(app.control('Reverse Pack 1')).toBeVisible();
  await expect(app.control('Undo')).toBeDisabled();
});

test('the marks in the table follow the plan', async ({ app }) => {
  await app.edit(bandTurning('F'.repeat(19)), 'Turning');
  await expect(app.control(/, over the limit$/)).toHaveCount(3);
  await app.tap('Balance all packs', 'Apply');
  await expect(app.text(STEADY)).toBeVisible();
  await expect(app.control(/, over the limit$/)).toHaveCount(0);
});

test('each choice says how high the twist goes, and so does the notice after it', async ({
  app,
}) => {
  await app.edit(bordered(), 'Turning');
  await app.tap('Balance all packs');
  await expect(app.control('Reverse for me')).toContainText('No pack goes past 4 turns.');
  for (const choice of ['Keep the pattern', 'Fewest picks']) {
    await expect(app.control(choice)).toContainText(/Adds 24 picks.*Pack 1 reaches 6 turns, over/);
  }
  await app.tap('Keep the pattern', 'Apply');
  await expect(app.text('But Pack 1 reaches 6 turns, over the limit.')).toBeVisible();
  await app.tap('Reverse for me instead', 'Flip the cards', 'Apply');
  await expect(app.control('Pack 1 twist, 6 turns')).toBeVisible();
  await expect.poll(() => wayOf(app)).toBe('flipping');
});

test('it is switched off where it was switched on', async ({ app }) => {
  await app.edit(bordered(), 'Turning');
  for (const off of [
    ['Balance all packs', 'Switch off Reverse for me'],
    ['Pack 1 twist', 'Reverse for me', 'Reverse for me', 'Apply'],
  ]) {
    await app.tap('Balance all packs', 'Apply');
    await expect.poll(() => wayOf(app)).toBe('turning');
    await app.tap(...off);
    await expect(app.control('Reverse Pack 1')).toBeVisible();
    await expect.poll(() => wayOf(app)).toBe('off');
  }
});

test('a motif that peaks over the limit at net 0 is named as the cause', async ({ app }) => {
  await app.edit(bandTurning('F'.repeat(20) + 'B'.repeat(20)), 'Turning');
  await app.tap('Balance all packs');
  await expect(app.text('Pack 1 peaks at 5 turns. The motif itself is the cause.')).toBeVisible();
  await app.tap('Fewest picks');
  await expect(app.control('Apply')).toBeDisabled();
});

test('the chart and Preview show the band as it will be woven', async ({ app }) => {
  await app.edit(withLength(bandTurning('FFFF'), 60), 'Turning');
  await app.tap('Balance all packs', 'Apply', 'Pack 1 twist');
  await expect(app.find(/^Chart of twist .* pick 60, .*With Reverse for me$/)).toBeVisible();
  await app.tap('On swivels');
  await expect(app.find(/The swivels keep it at 0$/)).toBeVisible();
  await app.tap('On swivels', 'Done', 'Preview');
  await expect(app.find('Band, 2 cards, 4 picks')).toBeVisible();
  await app.tap('Show as woven');
  await expect(app.find('Band, 2 cards, 60 picks')).toBeVisible();
  await expect(app.text(/^(17|49)$/)).toHaveCount(2);
});

test('a band on the loom says so, plans from its pick and points to Flip the cards', async ({
  app,
}) => {
  const band = withBorders(bandTurning('FFFF'), [0]);
  await app.edit(band, undefined, [weaveAt(band, 37)]);
  for (const segment of ['Preview', 'Threading', 'Turning']) {
    await app.tap(segment);
    await expect(app.text('On the loom at pick 37')).toBeVisible();
  }
  await app.tap('Balance all packs');
  await expect(app.text('Starts from pick 37')).toBeVisible();
  await app.tap('Apply');
  await expect(app.text('Reverses at picks 37, 89, 121 and so on')).toBeVisible();
  await app.tap('Threading');
  await expect(app.text('choose Flip the cards')).toHaveCount(0);
  await app.tap('Card 1 slant');
  await expect(app.text('choose Flip the cards')).toBeInViewport();
  await app.tap('Undo');
  await expect(app.text('choose Flip the cards')).toHaveCount(0);
});

test('the warp slip counts the repeats that were added at the loom', async ({ app }) => {
  const band = withLength(bandTurning('FFBB'), 16);
  await app.weave(band, weaveAt(band, 16));
  await app.tap('Weave another repeat', 'Go back', 'Warp slip');
  await expect(app.text('The band takes 20 picks')).toBeVisible();
});

for (const fontSize of [16, 32]) {
  test(`the longest footer line is shown whole at a text size of ${fontSize}`, async ({
    app,
    page,
  }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    const turns = 'FB'.repeat(60) + 'F'.repeat(61) + 'B'.repeat(61);
    await app.edit(bandTurning(turns, turns, turns), 'Turning');
    const row = app.control('Pack 1 twist');
    const line = row.getByText(
      'Over the limit from pick 137; peaks at 15.25 turns on pick 181, then unwinds',
    );
    await expect(line).toBeInViewport({ ratio: 1 });
    await expect(app.control('Pack 2 twist')).not.toBeInViewport({ ratio: 0.02 });
    await expect(app.control('Pick 5, Pack 1')).toBeInViewport({ ratio: 0.95 });
  });
}
