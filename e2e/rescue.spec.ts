import { readFileSync } from 'node:fs';
import { contentsOf, readDatabase, replaceDatabase } from '../testing/browserDatabase';
import * as damage from '../testing/damage';
import { expect, test } from './app';
import { watchStorage } from './watchStorage';

const DAMAGED = 'The file that holds your bands is damaged';

async function openDamaged({ page }, bytes) {
  await replaceDatabase(page, bytes);
  await page.goto('/');
}

/** The files kept aside, oldest first, in base64. */
function keptFiles({ page }) {
  return page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('damaged');
    const handles = await Array.fromAsync(folder.values());
    handles.sort((one, other) => one.name.localeCompare(other.name));
    return Promise.all(
      handles.map(async (handle) => (await (await handle.getFile()).bytes()).toBase64()),
    );
  });
}

async function sharedCopy(app) {
  const download = app.page.waitForEvent('download');
  await app.tap('Share a copy of the file');
  return readFileSync(await (await download).path());
}

let library;
test.beforeEach(async ({ app }) => {
  library ??= await damage.library();
  await app.open();
});

test('damaged weaves are told once, and their bands can be woven, edited and deleted', async ({
  app,
}) => {
  const file = damage.tableZeroed(library.bytes, 'sessions');
  await openDamaged(app, file);
  await expect(app.text('40 bands and 0 weaves came back.')).toBeVisible();
  await expect(app.text('6 weaves could not be read: “Band 1”, “Band 2”')).toBeVisible();
  expect((await sharedCopy(app)).equals(file)).toBe(true);
  await app.tap('Done', 'Options for Band 2', 'Delete', 'Delete');
  await app.tap('Band 1', 'Turning', 'Add pick', 'Preview', 'Start weaving', 'Next');
  await expect.poll(async () => (await app.stored()).sessions).toMatchObject([{ currentPick: 2 }]);
  expect((await app.stored()).bands).toHaveLength(39);
  await app.open();
  await app.tap('Weave', 'Continue pick 2');
  expect(await keptFiles(app)).toEqual([file.toString('base64')]);
});

test('a file cut short gives back its bands, and the weaves that are left', async ({ app }) => {
  await openDamaged(app, damage.cutShort(library.bytes));
  await expect(app.text('1 weave could not be read: “Band 6”.')).toBeVisible();
  expect(await app.stored()).toEqual({
    bands: library.bands,
    sessions: library.sessions.slice(0, 5),
  });
});

test('tables that have lost their root pages come back whole', async ({ app }) => {
  const roots = ['bands', 'sessions'].map((table) => damage.pagesOf(library.bytes, table)[0]);
  await openDamaged(app, roots.reduce(damage.zeroed, library.bytes));
  await expect(app.text('40 bands and 6 weaves came back.')).toBeVisible();
  const { bands, sessions } = await app.stored();
  expect(bands).toEqual(expect.arrayContaining(library.bands));
  expect(sessions).toEqual(expect.arrayContaining(library.sessions));
});

for (const [whose, file] of [
  ['format 1', async () => readFileSync('testing/formats/1-weaves.db')],
  [
    'the browser',
    async (app) => {
      await app.createBand('Mine', 8);
      await app.tap('Preview', 'Start weaving', 'Next');
      await expect.poll(async () => (await app.stored()).sessions[0]?.currentPick).toBe(2);
      return readDatabase(app.page);
    },
  ],
]) {
  test(`a file of ${whose} loses nothing with its header destroyed`, async ({ app }) => {
    const sound = await file(app);
    await openDamaged(app, damage.headerDestroyed(sound));
    await expect(app.text('Nothing was lost.')).toBeVisible();
    expect(await app.stored()).toEqual(await contentsOf(sound));
  });
}

test('where bands would be lost the weaver chooses, and a rescue names them', async ({ app }) => {
  const file = damage.lastPageZeroed(library.bytes, 'cards');
  await openDamaged(app, file);
  await expect(app.find(DAMAGED)).toBeVisible();
  await expect(app.text('35 bands and 4 weaves can be rescued, and 5 bands cannot')).toBeVisible();
  expect((await sharedCopy(app)).equals(file)).toBe(true);
  await app.tap('Start afresh', 'Cancel');
  expect((await readDatabase(app.page)).equals(file)).toBe(true);

  await app.tap('Rescue what can be read');
  await expect(app.text(/^5 bands could not be read: “Band/)).toBeVisible();
  const { bands } = await app.stored();
  expect(bands).toHaveLength(35);
  expect(library.bands).toEqual(expect.arrayContaining(bands));
  expect(await keptFiles(app)).toEqual([file.toString('base64')]);
});

test('starting afresh keeps each damaged file aside', async ({ app }) => {
  const files = [damage.NO_DATABASE, damage.tableZeroed(library.bytes, 'bands')];
  for (const file of files) {
    await openDamaged(app, file);
    await expect(app.text('No band in it can be read.')).toBeVisible();
    await app.tap('Start afresh', 'Start afresh');
    await expect(app.text('No bands yet')).toBeVisible();
    await app.createBand('Anew', 8);
    await expect.poll(async () => (await app.stored()).bands).toHaveLength(1);
  }
  expect(await keptFiles(app)).toEqual(files.map((file) => file.toString('base64')));
});

test('a rescue that could not write is finished at the next start', async ({ app, page }) => {
  const storage = await watchStorage(page);
  await openDamaged(app, damage.lastPageZeroed(library.bytes, 'cards'));
  await app.control('Rescue what can be read').waitFor();
  await storage.setFailing(true);
  await app.tap('Rescue what can be read');
  await expect(app.text('If the phone is full')).toBeVisible();
  await page.reload();
  await expect(app.text('35 bands and 4 weaves came back.')).toBeVisible();
  expect((await app.stored()).bands).toHaveLength(35);
});
