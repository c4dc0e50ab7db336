import { bandTurning, randomBand } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { SMALL_PHONE } from '../testing/chromium';
import { expect, test } from './app';

test.use({ viewport: SMALL_PHONE });

const band = bandTurning('FFB', 'BFF', 'FBF');

test('every touch on Next counts, however fast', async ({ app, page }) => {
  await app.weave(band);
  await app.control('Next').tap({ trial: true });
  const { x, y } = await app.control('Next').boundingBox();
  for (let tap = 0; tap < 200; tap++) await page.touchscreen.tap(x + 100, y + 30);
  await expect(app.find('Pick 201')).toBeVisible();
});

test('a slip on Go skips no pick, and a quick tap elsewhere or a key counts', async ({
  app,
  page,
}) => {
  await app.weave(band);
  const next = await app.control('Next').boundingBox();
  await app.tap('Jump to pick');
  await app.field('Pick number').fill('10');
  await app.touch(app.control('Go'), 2);
  await page.touchscreen.tap(next.x + 10, next.y + 30);
  await app.control('Next').press('Enter');
  await expect(app.find('Pick 12')).toBeVisible();
});

test('Delete is confirmed in another place, and can be taken back', async ({ app }) => {
  await app.openWith({ bands: [band], sessions: [weaveAt(band, 3)] });
  const before = await app.stored();
  await app.tap('Options for Test');
  const asked = await app.control('Delete').boundingBox();
  await app.touch(app.control('Delete'), 2);
  const confirm = await app.control('Delete').boundingBox();
  expect(confirm.y + confirm.height).toBeLessThan(asked.y);
  await app.tap('Delete');
  await expect(app.text('Deleted Test.')).toBeVisible();
  await expect.poll(() => app.stored()).toEqual({ bands: [], sessions: [] });
  await app.tap('Undo');
  await expect.poll(() => app.stored()).toEqual(before);
});

test('a slip on Continue does not finish, and one on Finish does not undo it', async ({ app }) => {
  const short = { ...band, warp: { ...band.warp, lengthCm: 10 } };
  await app.openWith({ bands: [short], sessions: [weaveAt(short, Infinity)] });
  await app.tap('Weave');
  await app.touch(app.control(/^Continue pick/), 2);
  await app.touch(app.control('Finish'), 2);
  await expect(app.text('Finished Test.')).toBeVisible();
  await expect.poll(async () => (await app.stored()).sessions).toEqual([]);
});

test('a slip on the Balance notice flips no turn', async ({ app }) => {
  await app.edit(bandTurning('F'.repeat(20)), 'Turning');
  await app.tap('Balance Pack 1');
  await app.touch(app.control('Dismiss'), 2);
  await app.tap('Undo');
  await expect(app.control('Undo')).toBeDisabled();
});

test('a toast takes the tap that lands on it, and stays on its screen', async ({ app }) => {
  await app.edit(band);
  await app.tap('Card 1 pack', 'Delete Pack 3');
  await app.touch(app.text('Deleted Pack 3.'), 2);
  await expect(app.text('Deleted Pack 3.')).toHaveCount(0);
  await app.tap('Delete Pack 2', 'Done');
  await expect(app.text('Deleted Pack 2.')).toBeVisible();
  await app.tap('Go back');
  await expect(app.control('New band')).toBeVisible();
  expect(await app.text('Deleted Pack 2.').count()).toBe(0);
});

test('Undo and Redo show what they changed', async ({ app }) => {
  await app.edit(randomBand(1, { cards: 20, packs: 12, picks: 40 }));
  await app.tap('Card 19 slant', 'Select card 18', 'Turning');
  for (const pack of [7, 8, 9, 10])
    await app.control(`Pick 1, Pack ${pack}`).scrollIntoViewIfNeeded();
  await app.tap('Pick 2, Pack 10', 'Add pick', 'Preview', 'Undo');
  await expect(app.control('Select pick 40, selected')).toBeInViewport();
  await app.tap('Preview', 'Undo');
  await expect(app.control('Pick 2, Pack 10')).toBeInViewport();
  await app.tap('Undo');
  await expect(app.control('Select card 19, selected')).toBeInViewport();
  await app.tap('Redo', 'Redo');
  await expect(app.control('Select pick 2, selected')).toBeInViewport();
});

test('a duplicate comes into view, with an ending that tells it apart', async ({ app }) => {
  const name = 'A very long name for a band, far more than a row can hold';
  const bands = [...'abcdefg'].map((id) => ({ ...band, id, name: id }));
  const last = { ...band, name, updatedAt: '2020-01-01T00:00:00.000Z' };
  await app.openWith({ bands: [...bands, last] });
  for (const ending of ['copy', 'copy 2']) {
    await app.tap(`Options for ${name}`, 'Duplicate');
    await expect(app.text(new RegExp(`^ ?${ending}$`))).toBeInViewport({ ratio: 1 });
  }
});
