import { bandTurning } from '../testing/bands';
import { expect, test } from './app';

const warp = { lengthCm: 200, fringeCm: 15, wasteCm: 60, takeUpPct: 10, picksPerCm: 5 };
const band = { ...bandTurning('FFFF'), warp };
const storedWarp = async (app) => (await app.stored()).bands[0].warp;

test('each field refuses bad entries inline and keeps its saved value', async ({ app }) => {
  await app.edit(band, 'Preview');
  await app.tap('Warp slip');
  const pastLimits = {
    'Band length': ['0', '1,000', '10001'],
    'Fringe per end': ['201'],
    'Loom waste': ['301'],
    'Take-up': ['51'],
    'Picks per cm': ['0', '31'],
  };
  for (const [label, entries] of Object.entries(pastLimits)) {
    for (const entry of ['abc', '-1', '5 kg', ...entries]) {
      // Key by key, since a wrong number passes through right ones on its way.
      await app.field(label).selectText();
      await app.field(label).pressSequentially(entry);
      await expect(app.field(label)).toHaveAttribute('aria-invalid', 'true');
      await expect.poll(() => storedWarp(app)).toEqual(warp);
    }
  }
  await expect(app.text(/^Enter a number from/)).toHaveCount(5);
});

test('a refused entry leaves the value from before the field was touched', async ({ app }) => {
  await app.edit(band, 'Preview');
  await app.tap('Warp slip');
  const waste = app.field('Loom waste');
  await waste.press('Home');
  await waste.pressSequentially('10');
  await expect(waste).toHaveValue('1060');
  await expect(app.text('Enter a number from 0 to 300 cm. It stays 60.')).toBeVisible();
  await app.field('Take-up').fill('12%');
  await expect(waste).toHaveValue('60');
  await expect.poll(() => storedWarp(app)).toEqual({ ...warp, takeUpPct: 12 });
});

test('a refused setting is gone once Settings is left', async ({ app }) => {
  await app.open();
  await app.tap('Settings');
  await app.field('Twist limit').fill('99');
  await app.tap('Bands', 'Settings');
  await expect(app.field('Twist limit')).toHaveValue('4');
  await expect(app.text('Enter a whole number')).toHaveCount(0);
});

test('the slip says when whole repeats outrun the warp', async ({ app }) => {
  await app.edit({ ...bandTurning('FB'.repeat(108)), warp }, 'Preview');
  await app.tap('Warp slip');
  await app.field('Band length').fill('0,6 m');
  await expect(app.text('432 picks make a band of 86.4 cm')).toBeVisible();
  await app.field('Band length').fill('86.4');
  await expect(app.text('outrun')).toHaveCount(0);
});

test('a decimal comma is a decimal point', async ({ app }) => {
  await app.edit(band, 'Preview');
  await app.tap('Warp slip');
  await app.field('Fringe per end').fill(' 12,5 ');
  await expect(app.text('305 cm')).toBeVisible();
  await expect.poll(() => storedWarp(app)).toEqual({ ...warp, fringeCm: 12.5 });
});

test('inches convert the display and move only the field that is edited', async ({ app }) => {
  await app.openWith({ bands: [band] });
  await app.tap('Settings', 'Inches', 'Bands', 'Test', 'Preview', 'Warp slip');
  await expect(app.field('Band length')).toHaveValue('78.74');
  await expect(app.field('Picks per inch')).toHaveValue('12.7');
  await expect(app.text('6.8 yd')).toHaveCount(4);
  await app.field('Band length').press('End');
  await app.field('Band length').press('Backspace');
  await app.field('Band length').press('4');
  await app.field('Loom waste').fill('20');
  await app.tap('Go back', 'Go back', 'Settings', 'Centimetres');
  await expect.poll(() => storedWarp(app)).toEqual({ ...warp, wasteCm: 50.8 });
});

test('a new band takes the default take-up, and has no length', async ({ app }) => {
  await app.open();
  await app.tap('Settings');
  await expect(app.text('Data stays on this phone.')).toBeVisible();
  await app.field('Default take-up').fill('22,5');
  await app.tap('Bands');
  await app.createBand('Test', 4);
  await app.tap('Preview', 'Warp slip');
  await expect(app.field('Take-up')).toHaveValue('22.5');
  await expect(app.field('Band length')).toHaveValue('');
});
