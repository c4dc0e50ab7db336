import { chromium, expect, test } from '@playwright/test';
import { backupText } from '../src/shared/files/libraryFile';
import { DEFAULT_SETTINGS } from '../src/shared/storage/settings';
import { range } from '../src/shared/weaving/lists';
import { insertPick } from '../src/shared/weaving/pickEdits';
import { bandTurning, LARGEST, randomBand, seeded } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { readDatabase } from '../testing/browserDatabase';
import { launchOptions, PHONE } from '../testing/chromium';
import { Driver, TO_LOOM } from '../testing/driver';
import { randomEntry } from '../testing/libraries';
import { watchStorage } from './watchStorage';

const KILLS = Number(process.env.KILLS ?? 6);

/** Runs in SQLite's worker. When told to, it hangs at a coming disk write, to be killed there. */
function hangAtWrite() {
  const channel = new BroadcastChannel('disk');
  const { write } = FileSystemSyncAccessHandle.prototype;
  let aim = null;
  const nameOf = (handle) => {
    const header = new Uint8Array(512);
    handle.read(header, { at: 0 });
    return new TextDecoder().decode(header).split('\0')[0];
  };
  channel.onmessage = ({ data }) => {
    aim = data;
    channel.postMessage('armed');
  };
  FileSystemSyncAccessHandle.prototype.write = function (...what) {
    const counts = aim && (!aim.file || nameOf(this).endsWith(aim.file));
    if (counts && --aim.write === 0) for (channel.postMessage('hung'); ;);
    return write.apply(this, what);
  };
}

async function launch(testInfo) {
  const { baseURL } = testInfo.project.use;
  const options = { ...launchOptions, viewport: PHONE };
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
  const page = await context.newPage();
  await page.route('**/worker-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/javascript', body: `(${hangAtWrite})();${script}` });
  });
  const storage = await watchStorage(page);
  const devTools = await context.browser().newBrowserCDPSession();
  return {
    app: new Driver(page, baseURL),
    storage,
    /** Gives the kill itself, so that nothing comes between a tap and it. */
    async aim() {
      const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
      const closed = new Promise((done) => context.on('close', done));
      return async () => {
        for (const { id } of processInfo) {
          try {
            process.kill(id, 'SIGKILL');
          } catch (error) {
            if (error.code !== 'ESRCH') throw error;
          }
        }
        await closed;
      };
    },
    close: () => context.close(),
  };
}

async function afterKill(browser, testInfo) {
  await browser.storage.settled();
  const kill = await browser.aim();
  await kill();
  const reopened = await launch(testInfo);
  await reopened.app.open();
  return reopened;
}

test.describe.configure({ timeout: 120_000 + KILLS * 20_000 });

// Playwright wants its fixtures destructured, and these tests start browsers of their own.
/* eslint-disable no-empty-pattern */

test('check 8: after a force-quit the weave continues at pick 12', async ({}, testInfo) => {
  const first = await launch(testInfo);
  await first.app.weave(bandTurning('FFFFBBBB', 'FFFBFFFF'));
  await first.app.tapTimes('Next', 11);
  const { app, close } = await afterKill(first, testInfo);
  await app.tap('Weave', 'Continue pick 12');
  for (const name of ['Pick 12', 'Pack 1, forward', 'Pack 2, back, changed']) {
    await expect(app.find(name)).toBeVisible();
  }
  await close();
});

test('reversals, untwists and swivels are kept across a force-quit', async ({}, testInfo) => {
  const first = await launch(testInfo);
  await first.app.weave(bandTurning('F', 'F', 'F'));
  await first.app.jumpTo(41);
  await first.app.tap('Pack 1 twist', 'Reverse now', 'Apply', 'Pack 2 twist', 'I untwisted it');
  await first.app.tap('Pack 3 twist', 'On swivels');
  const { app, close } = await afterKill(first, testInfo);
  await app.tap('Weave', 'Continue pick 41');
  for (const name of ['Pack 1, back', 'Pack 2 twist, 0.25 turns', 'Pack 3 twist, 10.25 turns']) {
    await expect(app.find(name)).toBeVisible();
  }
  await expect(app.control('Unwinding, under the limit in 23 picks, Pack 1')).toBeVisible();
  await expect(app.control(/^Reverse /)).toHaveCount(0);
  await close();
});

test('a save killed with the file half written is rolled back', async ({}, testInfo) => {
  const band = randomBand(1, { ...LARGEST, picks: 190 });
  const first = await launch(testInfo);
  await first.app.edit(band, 'Turning');
  const before = await readDatabase(first.app.page);
  const kill = await first.aim();
  await first.app.control('Insert pick').evaluate(tapUntilHung, { write: 4, file: 'bands.db' });
  await kill();

  const { app, close } = await launch(testInfo);
  // Looked at before the app runs, to be sure that there is something to roll back.
  await app.page.goto(`${app.url}/metadata.json`);
  expect((await readDatabase(app.page)).equals(before)).toBe(false);
  await app.open();
  expect((await readDatabase(app.page)).equals(before)).toBe(true);
  await app.tap(band.name, 'Turning', 'Insert pick');
  await expect
    .poll(async () => (await app.stored()).bands[0].design)
    .toEqual(insertPick(band.design, 0));
  await close();
});

test('an import killed with the file half written leaves none of it', async ({}, testInfo) => {
  const entries = range(1, 20).map((seed) => randomEntry(seed));
  const buffer = Buffer.from(backupText(entries, DEFAULT_SETTINGS, []));
  const backup = { name: 'backup.json', mimeType: 'application/json', buffer };
  const first = await launch(testInfo);
  await first.app.open();
  const before = await readDatabase(first.app.page);
  const kill = await first.aim();
  await first.app.page.evaluate(hangAt, { write: 12, file: 'bands.db' });
  await first.app.openFile(backup);
  await first.app.page.waitForFunction(() => window.hung);
  await expect(first.app.text('Opening the file…')).toBeVisible();
  await kill();

  const { app, close } = await launch(testInfo);
  await app.page.goto(`${app.url}/metadata.json`);
  expect((await readDatabase(app.page)).equals(before)).toBe(false);
  await app.open();
  expect((await app.stored()).bands).toEqual([]);
  await app.openFile(backup);
  await expect(app.text(/^Added 20 bands/)).toBeVisible();
  await close();
});

test(`${KILLS} kills at random moments lose at most the tap in flight`, async ({}, testInfo) => {
  const random = seeded(KILLS);
  const band = randomBand(1, { ...LARGEST, picks: 190 });
  let browser = await launch(testInfo);
  await browser.app.openWith({ bands: [band], sessions: [weaveAt(band)] });
  let state = { design: band.design, pick: 1 };
  const outcomes = { kept: 0, lost: 0 };

  for (let round = 0; round < KILLS; round++) {
    const { app, storage } = browser;
    // Inserting at the top rewrites every pick's row, over several pages of the file.
    const editing = random(3) > 0;
    const tap = editing ? 'Insert pick' : 'Next';
    const after = ({ design, pick }) =>
      editing ? { design: insertPick(design, 0), pick } : { design, pick: pick + 1 };
    await app.tap(band.name, ...(editing ? ['Turning'] : ['Preview', TO_LOOM]), tap);
    await storage.settled();
    state = after(state);

    const kill = await browser.aim();
    if (random(2) === 0) {
      await app.tapTimes(tap, 1);
      await new Promise((done) => setTimeout(done, random(30)));
    } else {
      await app.control(tap).evaluate(tapUntilHung, { write: 1 + random(editing ? 30 : 14) });
    }
    await kill();

    browser = await launch(testInfo);
    await browser.app.open();
    const { bands, sessions } = await browser.app.stored();
    const found = { design: bands[0].design, pick: sessions[0].currentPick };
    expect([state, after(state)], `round ${round}`).toContainEqual(found);
    outcomes[JSON.stringify(found) === JSON.stringify(state) ? 'lost' : 'kept']++;
    state = found;
  }
  console.log(`The tap in flight was kept ${outcomes.kept} times and lost ${outcomes.lost} times.`);
  await browser.close();
});

/** Runs in the page. Ends when the worker hangs, or when the save needed fewer writes than that. */
function tapUntilHung(button, aim) {
  const channel = new BroadcastChannel('disk');
  return new Promise((done) => {
    channel.onmessage = ({ data }) => {
      if (data === 'hung') return done();
      button.click();
      setInterval(() => window.storage.waiting === 0 && done(), 20);
    };
    channel.postMessage(aim);
  });
}

/** Runs in the page. Ends once the worker is armed, and sets `window.hung` when it hangs. */
function hangAt(aim) {
  const channel = new BroadcastChannel('disk');
  return new Promise((armed) => {
    channel.onmessage = ({ data }) => (data === 'hung' ? (window.hung = true) : armed());
    channel.postMessage(aim);
  });
}
