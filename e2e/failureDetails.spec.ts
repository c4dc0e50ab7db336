import { bandTurning } from '../testing/bands';
import { databaseOf, replaceDatabase } from '../testing/browserDatabase';
import { Driver } from '../testing/driver';
import { expect, test } from './app';
import { watchStorage } from './watchStorage';

const band = bandTurning('FFFF');

test('Details says why the bands could not be opened', async ({ app, page }) => {
  await app.open();
  await replaceDatabase(page, await databaseOf({ bands: [], sql: 'PRAGMA user_version = 99' }));
  await page.goto('/');
  await app.tap('Details');
  await expect(app.text('Storage format 99 is newer')).toBeVisible();
});

test('Details says what is wrong with an unreadable band', async ({ app }) => {
  await app.openWith({ bands: [band], sql: "UPDATE cards SET slant = 'X' WHERE position = 1" });
  await app.tap('Options for Test', 'Details');
  await expect(app.text('Reading “Test”')).toBeVisible();
  await expect(app.text('Card 2 has no valid “slant”.')).toBeVisible();
});

test('Details counts the saves that failed, and goes with the failure', async ({ app, page }) => {
  const storage = await watchStorage(page);
  await app.edit(band);
  await storage.setFailing(true);
  await app.tap('Card 1 slant', 'Details');
  await expect(app.text(/^Saving, \d\d:\d\d$/)).toBeVisible();
  await app.tap('Retry');
  await expect(app.text('(2 times)')).toBeVisible();
  await storage.setFailing(false);
  await app.tap('Retry');
  await expect(app.text('sent nowhere')).toHaveCount(0);
});

test('Details says why a screen could not be drawn', async ({ page }) => {
  // Not the fixture, since React reports the error too.
  const app = new Driver(page);
  await app.edit(band, 'Preview');
  await page.evaluate(() => {
    window.BigInt = () => {
      throw new Error('No sums today');
    };
  });
  await app.tap('Warp slip');
  await app.field('Band length').fill('60');
  await app.tap('Details');
  await expect(app.text('No sums today')).toBeVisible();
});

test('a stored setting that makes no sense gives way to its default', async ({ app, page }) => {
  await app.open();
  await app.tap('Settings');
  await app.field('Twist limit').fill('9');
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBeGreaterThan(0);
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => (localStorage[key] = 'abc')),
  );
  await app.open();
  await app.tap('Settings');
  await expect(app.field('Twist limit')).toHaveValue('4');
  await expect(app.field('Default take-up')).toHaveValue('10');
});
