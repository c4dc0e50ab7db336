import { bandTurning, LARGEST, randomBand } from '../testing/bands';
import { SMALL_PHONE } from '../testing/chromium';
import { fingerAt, fingerOn, scrollToCell } from '../testing/finger';
import { expect, test } from './app';

test.use({ viewport: SMALL_PHONE });

const designOf = async (app) => (await app.stored()).bands[0].design;

async function columnsOf(app) {
  const { cards, packs } = await designOf(app);
  return cards.map(({ packId }) => packs.find(({ id }) => id === packId).turns);
}

const turned = (app) => expect.poll(async () => (await columnsOf(app)).join(' '));

async function openChart(app, band) {
  await app.edit(band, 'Turning');
  await app.tap('By card');
}

function forwardBand(cards, picks) {
  const band = randomBand(1, { cards, packs: 1, picks });
  band.design.packs[0].turns = 'F'.repeat(picks);
  return band;
}

test('a tap flips one card, and Undo shows it in the chart from anywhere', async ({ app }) => {
  await openChart(app, forwardBand(30, 40));
  await app.tapCell('Pick 25, card 20, forward');
  await expect(app.control('Pick 25, card 20, back')).toBeVisible();
  await expect.poll(async () => (await designOf(app)).packs.length).toBe(2);
  await app.tapCell('Pick 1, card 1');
  await app.tap('Undo', 'Threading', 'Undo');
  await expect(app.control('Pick 25, card 20, forward')).toBeInViewport();
  await expect.poll(async () => (await designOf(app)).packs.length).toBe(1);
});

test('a stroke shows as it goes, and is one undo step', async ({ app }) => {
  await openChart(app, bandTurning('FFF', 'FBF'));
  const finger = await fingerOn(app, 'Pick 1, card 2');
  await finger.hold(400);
  await finger.moveBy(88, -88);
  await expect(app.control('Pick 3, card 4, back')).toBeVisible();
  await finger.moveBy(-44, 44);
  await expect(app.control('Pick 3, card 4, forward')).toBeVisible();
  await expect(app.control('Undo')).toBeDisabled();
  await finger.lift();
  await turned(app).toBe('FFF BBF BBF FBF');
  await app.tap('Undo');
  await turned(app).toBe('FFF FFF FBF FBF');
  await expect(app.control('Undo')).toBeDisabled();
});

test('a cancelled stroke leaves nothing, and a slow tap flips once', async ({ app }) => {
  await openChart(app, bandTurning('FF'));
  const cancelled = await fingerOn(app, 'Pick 1, card 1');
  await cancelled.hold(400);
  await cancelled.moveBy(44, 0);
  await expect(app.control('Pick 1, card 2, back')).toBeVisible();
  await cancelled.cancel();
  await expect(app.control('Pick 1, card 2, forward')).toBeVisible();
  const slow = await fingerOn(app, 'Pick 2, card 1');
  await slow.hold(350);
  await slow.lift();
  await app.tap('Pick 1, card 2');
  await turned(app).toBe('FB BF');
});

test('a stroke scrolls on at the edges', async ({ app }) => {
  await openChart(app, forwardBand(30, 30));
  await app.stroke('Pick 2, card 2', 'Pick 24, card 22');
  const painted = `F${'B'.repeat(23)}FFFFFF`;
  await expect
    .poll(async () => (await columnsOf(app)).map((turns) => Number(turns === painted)).join(''))
    .toBe(`0${'1'.repeat(21)}00000000`);
});

test('scrolling never paints, at any zoom', async ({ app, page }) => {
  await openChart(app, forwardBand(80, 200));
  const firstNumber = () => page.locator('[aria-label^="Select pick"]').first().textContent();
  for (const zoom of [0, 1, 2]) {
    if (zoom > 0) await app.tap('Zoom out');
    const before = await firstNumber();
    for (const [across, down] of [
      [0, 150],
      [-150, 0],
    ]) {
      const finger = await fingerAt(page, { x: 250, y: 230 });
      await finger.moveBy(across, down);
      // Resting once the scroll has begun is no hold.
      await finger.hold(400);
      await finger.moveBy(across / 5, down / 5);
      await finger.hold(100);
      await finger.lift();
    }
    expect(await firstNumber()).not.toBe(before);
  }
  await expect(app.control('Undo')).toBeDisabled();
});

test('zoomed out to 20 cards, taps and strokes land on their cells', async ({ app, page }) => {
  await openChart(app, forwardBand(20, 2));
  await app.tap('Zoom out', 'Zoom out');
  const chart = app.control('Chart, zoomed out');
  await expect(chart).toBeInViewport({ ratio: 1 });
  const { x, y, width } = await chart.boundingBox();
  const size = width / 20;
  await page.touchscreen.tap(x + 19.5 * size, y + size / 2);
  const finger = await fingerAt(page, { x: x + 1.5 * size, y: y + 1.5 * size });
  await finger.hold(400);
  await finger.moveBy(2 * size, 0);
  await finger.lift();
  await turned(app).toBe(`FF BF BF BF ${'FF '.repeat(15)}FB`);
  await chart.press('Enter');
  await expect(app.control('Pick 1, card 2, back')).toBeVisible();
});

test('zooming keeps the place, and mounts no more than the screen holds', async ({ app, page }) => {
  await openChart(app, randomBand(1, LARGEST));
  await scrollToCell(app, 'Pick 200, card 40');
  for (const step of ['Zoom out', 'Zoom out', 'Zoom in', 'Zoom in']) {
    await app.tap(step);
    await expect(app.control('Select pick 200')).toBeInViewport();
    expect(await page.locator('#root *').count()).toBeLessThan(500);
  }
  await expect(app.control('Pick 200, card 40')).toBeInViewport();
});

test('cells over the limit are marked until a plan holds them', async ({ app }) => {
  await openChart(app, bandTurning('F'.repeat(18)));
  await scrollToCell(app, 'Pick 17, card 1');
  await expect(app.control('Pick 17, card 1, forward, over the limit')).toBeVisible();
  await expect(app.control('Pick 16, card 1')).toHaveAccessibleName('Pick 16, card 1, forward');
  await app.tap('Balance all packs', 'Apply');
  await scrollToCell(app, 'Pick 17, card 1');
  await expect(app.control('Pick 17, card 1')).toHaveAccessibleName('Pick 17, card 1, forward');
});

for (const view of ['By pack', 'By card']) {
  test(`${view}, picks are counted, repeated, mirrored and deleted in bulk`, async ({ app }) => {
    const first = () => expect.poll(async () => (await columnsOf(app))[0]);
    const setCount = async (typed) => {
      await app.tap('Picks in the repeat');
      await app.field('Picks').fill(typed);
      await app.tap('Apply');
    };
    const select = (...ends) =>
      app.tap('Picks in the repeat', 'Select picks', ...ends.map((end) => `Select pick ${end}`));
    await app.edit(bandTurning('B'), 'Turning');
    await app.tap(view);
    await expect(app.text(/A pick is one row/)).toBeVisible();
    await setCount('401');
    await expect(app.text('Enter a whole number from 1 to 400.')).toBeVisible();
    await app.tap('Cancel');
    await setCount('2');
    await expect(app.text(/A pick is one row/)).toHaveCount(0);
    await select();
    await app.tap('Mirror picks 1 to 2');
    await first().toBe('BBFF');
    await select(3, 2);
    await app.tap('Repeat picks 2 to 3');
    await first().toBe('BBFBFF');
    await select(3, 4);
    await app.tap('Delete picks 3 to 4');
    await first().toBe('BBFF');
    await setCount('2');
    await expect(app.text('Shortened the repeat: removed picks 3–4.')).toBeVisible();
    await first().toBe('BB');
    await app.control('Undo').last().click();
    await first().toBe('BBFF');
  });
}
