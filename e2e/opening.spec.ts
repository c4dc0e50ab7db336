import { bandTurning } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { databaseOf, readDatabase, replaceDatabase } from '../testing/browserDatabase';
import { Driver } from '../testing/driver';
import { expect, test } from './app';
import { watchStorage } from './watchStorage';

const band = bandTurning('FFFF');
const sessions = [weaveAt(band, 12)];

/** Runs in SQLite's worker, which alone can write the file while the app is open. */
function mendAtNextOpening(base64) {
  const { prototype } = FileSystemSyncAccessHandle;
  const { read } = prototype;
  prototype.read = function (...what) {
    prototype.read = read;
    this.write(Uint8Array.fromBase64(base64), { at: 4096 });
    return read.apply(this, what);
  };
}

test('a newer database is left as it is, and Retry opens it once mended', async ({ app, page }) => {
  const bytes = await databaseOf({ bands: [band], sql: 'PRAGMA user_version = 99' });
  await app.open();
  await replaceDatabase(page, bytes);
  await page.goto('/');
  await app.tap('Retry');
  await expect(app.text('newer version')).toBeVisible();
  expect((await readDatabase(page)).equals(bytes)).toBe(true);

  const mended = await databaseOf({ bands: [band], sessions });
  await page.workers()[0].evaluate(mendAtNextOpening, mended.toString('base64'));
  await app.tap('Retry', 'Weave', 'Continue pick 12');
  await expect(app.find('Pick 12')).toBeVisible();
});

test('a second tab is told why it cannot open, and Retry works once the first is closed', async ({
  app,
  context,
}) => {
  await app.openWith({ bands: [band] });
  const second = new Driver(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('open in another tab')).toBeVisible();
  await app.page.close();
  await expect(async () => {
    if (await second.control('Retry').count()) await second.tap('Retry');
    await expect(second.control('Test')).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('one unreadable band leaves the others working, and can be deleted', async ({ app }) => {
  const damaged = { ...band, id: 'damaged', name: 'Damaged' };
  const sql = "UPDATE bands SET updated_at = 'never' WHERE id = 'damaged'";
  await app.openWith({ bands: [band, damaged], sql });
  await app.tap(/^Damaged, This band could not be read/, 'Test', 'Go back');
  await app.tap('Options for Damaged', 'Delete', 'Delete');
  await expect.poll(async () => (await app.stored()).bands).toEqual([band]);
});

test('deleting a band says that its unreadable weave goes for good', async ({ app }) => {
  await app.openWith({ bands: [band], sessions, sql: "UPDATE sessions SET history = '{}'" });
  await app.tap('Options for Test', 'Delete');
  await expect(app.text('its unreadable weave, which Undo cannot bring back')).toBeVisible();
});

test('deleting a shortened band names the pick that the loom opens on', async ({ app }) => {
  const warp = { ...band.warp, lengthCm: 4, picksPerCm: 5 };
  await app.openWith({ bands: [{ ...band, warp }], sessions: [weaveAt(band, 90)] });
  await app.tap('Options for Test', 'Delete');
  await expect(app.text('with your place at pick 20.')).toBeVisible();
});

test('an unreadable weave is replaced only after a question', async ({ app, page }) => {
  await app.openWith({ bands: [band], sessions, sql: "UPDATE sessions SET history = '{}'" });
  const before = await readDatabase(page);
  await app.tap('Weave', /^Test, This weave could not be read/);
  await app.tap('Bands', 'Test', 'Preview', 'Start weaving');
  await expect(app.text('Your place in this weave could not be read')).toBeVisible();
  expect((await readDatabase(page)).equals(before)).toBe(true);
  await app.tap('Start again');
  await expect(app.find('Pick 1')).toBeVisible();
});

for (const [what, sql, tab, next] of [
  ['band', 'FROM bands WHERE', 'Bands', ['Preview', 'Continue pick 12']],
  ['weave', 'FROM sessions WHERE', 'Weave', ['Continue pick 12']],
]) {
  test(`a ${what} whose read failed is read again on a tap`, async ({ app, page }) => {
    const storage = await watchStorage(page);
    await app.openWith({ bands: [band], sessions });
    await storage.refuseReads(sql);
    await app.open();
    await app.tap(tab);
    const row = new RegExp(`^Test, This ${what} could not be read`);
    await app.control(row).waitFor();
    await storage.settled();
    await storage.allowReads();
    await app.tap(row, ...next);
    await expect(app.find('Pick 12')).toBeVisible();
  });
}

test('a screen that fails to draw offers a way back, with the place kept', async ({ page }) => {
  const app = new Driver(page);
  await app.openWith({ bands: [band], sessions });
  await app.tap('Weave');
  await app.control('Continue pick 12').waitFor();
  await page.evaluate(() => {
    const real = Int16Array;
    window.mend = () => (window.Int16Array = real);
    window.Int16Array = undefined;
  });
  await app.tap('Continue pick 12');
  await expect(app.text('This screen could not be drawn')).toBeVisible();
  await page.evaluate(() => window.mend());
  await app.tap('Back to Bands', 'Weave', 'Continue pick 12');
  await expect(app.find('Pick 12')).toBeVisible();
});

test('the app asks for nothing but its own files', async ({ app, context, baseURL }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.edit(band, 'Preview');
  await app.tap('Share', 'PDF');
  await expect(app.control('PDF')).toHaveCount(0);
  await app.tap('Start weaving', 'Next', 'Go back', 'Go back', 'Settings');
  expect([...origins]).toEqual([baseURL]);
});
