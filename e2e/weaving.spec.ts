import { bandTurning, randomBand } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { SMALL_PHONE } from '../testing/chromium';
import { expect, test } from './app';

const at = (band, pick) => weaveAt(band, pick);
const ofLength = (band, lengthCm) => ({ ...band, warp: { ...band.warp, lengthCm } });
const storedPick = async (app) => (await app.stored()).sessions[0]?.currentPick;
const ffff = bandTurning('FFFF');

test('200 taps on Next land on pick 201, on the screen and in the database', async ({ app }) => {
  await app.weave(ffff);
  await expect(app.control('Back')).toBeDisabled();
  await expect(app.find('Card set-up')).toBeVisible();
  await app.tapTimes('Next', 200);
  await expect(app.find('Pick 201')).toBeVisible();
  await expect.poll(() => storedPick(app)).toBe(201);
});

test('each arrow gives its turn, its change, its cards and its top holes', async ({ app }) => {
  const band = bandTurning('FF', 'FB', 'FF');
  await app.weave(band, at(band, 2));
  await expect(app.find('Pack 1, forward, cards 1 to 2, on top C far, D near')).toBeVisible();
  await expect(app.find('Pack 2, back, changed, cards 3 to 4, on top A far, B near')).toBeVisible();
  await expect(app.text('Forward 1–2, 5–6 · Back 3–4')).toBeVisible();
});

test('a bad pick number gets an inline error and the place stays', async ({ app }) => {
  const band = ofLength(ffff, 24);
  await app.weave(band, at(band, 7));
  await app.jumpTo(121);
  await expect(app.text('Enter a whole number from 1 to 120.')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.find('Pick 7')).toBeVisible();
  expect(await storedPick(app)).toBe(7);
});

for (const packs of [1, 2, 14, 30]) {
  test(`with ${packs} packs every arrow is in view, and a badge moves nothing`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    const band = randomBand(1, { cards: 40, packs, picks: 1 });
    await app.weave(band, at(band, 12));
    const arrows = app.find(/^Pack \d+, (forward|back)/);
    await expect(arrows).toHaveCount(packs);
    for (const arrow of await arrows.all()) await expect(arrow).toBeInViewport({ ratio: 1 });
    await expect(app.control('Next')).toBeInViewport({ ratio: 1 });
    const places = () =>
      Promise.all([app.control('Next'), arrows.first()].map((it) => it.boundingBox()));
    const before = await places();
    await app.tapTimes('Next', 5);
    await expect(app.control('Reverse Pack 1')).toBeInViewport();
    expect(await places()).toEqual(before);
  });
}

test('the badge comes on pick 17, and Reverse now turns the pack back', async ({ app }) => {
  await app.weave(ffff, at(ffff, 16));
  await expect(app.text('Over the limit in 1 pick')).toBeVisible();
  await expect(app.control('Reverse Pack 1')).toHaveCount(0);
  await app.tap('Next', 'Reverse Pack 1, Keeps building', 'Reverse now');
  await expect(app.find('Coming picks, reversed')).toBeVisible();
  await app.tap('Apply');
  await expect(app.find('Pack 1, back')).toBeVisible();
  await app.tap('Pack 1 twist, 3.75 turns', 'Remove Pack 1 reversed from pick 17');
  await app.tap('Reverse at next repeat', 'Apply');
  await expect(app.control('Reverse Pack 1, Turns back at pick 21')).toBeVisible();
});

test('I untwisted it counts from zero, and Start again forgets it', async ({ app }) => {
  await app.weave(ffff, at(ffff, 41));
  await app.tap('Reverse Pack 1', 'I untwisted it');
  await expect(app.control('Pack 1 twist, 0.25 turns')).toBeVisible();
  await app.tap('Start again', 'Cancel');
  await expect(app.find('Pick 41')).toBeVisible();
  await app.tap('Start again', 'Start again');
  await expect(app.find('Pick 1')).toBeVisible();
  await expect(app.control('Pack 1 twist, 0.25 turns')).toBeVisible();
});

test('20 forward then 20 back captions its badge', async ({ app }) => {
  const band = bandTurning('F'.repeat(20) + 'B'.repeat(20));
  await app.weave(band, at(band, 17));
  for (let pick = 17; pick <= 23; pick++) {
    const caption = pick <= 20 ? 'Turns back at pick 21' : 'Unwinding';
    await expect(app.control('Reverse Pack 1')).toContainText(caption);
    await app.tap('Next');
  }
  await expect(app.control('Reverse Pack 1')).toHaveCount(0);
});

test('Balance during a weave leaves the nine turns on the loom', async ({ app }) => {
  await app.edit(ffff, 'Turning', [at(ffff, 37)]);
  await app.tap('Balance Pack 1', 'Preview', 'Start weaving');
  await expect(app.text('Pattern changed since last session')).toBeVisible();
  await expect(app.find('Pack 1, back')).toBeVisible();
  await expect(app.control('Pack 1 twist, 8.75 turns')).toBeVisible();
  await expect(app.control('Reverse Pack 1, Stays over the limit')).toBeVisible();
});

test('the last pick offers another repeat, and Finish, which can be undone', async ({ app }) => {
  const band = ofLength(ffff, 24);
  await app.openWith({ bands: [band], sessions: [at(band, 120)] });
  await app.tap('Weave', 'Continue pick 120 of 120');
  await expect(app.control('Next')).toBeDisabled();
  await app.tap('Weave another repeat');
  await app.tapTimes('Next', 9);
  await app.tap('Finish');
  await expect(app.text('Nothing on the loom')).toBeVisible();
  await app.tap('Undo');
  await expect(app.control('Continue pick 124 of 124')).toBeVisible();
});

test('typing a length never moves the place; a shorter band clamps it on opening', async ({
  app,
}) => {
  const band = ofLength(ffff, 24);
  await app.edit(band, 'Preview', [at(band, 100)]);
  for (const [length, pick] of [
    ['200', 100],
    ['8', 40],
  ]) {
    await app.tap('Warp slip');
    await app.field('Band length').clear();
    await app.field('Band length').pressSequentially(length);
    await app.tap('Go back');
    expect(await storedPick(app)).toBe(100);
    await app.tap('Start weaving');
    await expect(app.find(`Pick ${pick}`)).toBeVisible();
    await expect(app.text('You were on pick 100')).toHaveCount(pick === 100 ? 0 : 1);
    await app.tap('Go back');
  }
});

test('the screen is kept awake only while the weave is in front', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => (window.locks++, { release: () => window.locks-- });
  });
  const locks = () => page.evaluate(() => window.locks);
  await app.edit(ffff, 'Preview');
  expect(await locks()).toBe(0);
  await app.tap('Start weaving');
  await expect.poll(locks).toBe(1);
  await app.tap('Go back');
  await expect.poll(locks).toBe(0);
});
