import { bandTurning, randomBand } from '../testing/bands';
import { TO_LOOM } from '../testing/driver';
import { weaveAt } from '../testing/weaves';
import { expect, test } from './app';

const ofLength = (band, lengthCm) => ({ ...band, warp: { ...band.warp, lengthCm } });
const storedPick = async (app) => (await app.stored()).sessions[0]?.currentPick;
const ffff = bandTurning('FFFF');

async function resume(app) {
  await app.open();
  await app.tap('Weave', /^Continue pick/);
}

test('200 taps on Next land on pick 201, on the screen and in the database', async ({ app }) => {
  await app.weave(ffff);
  await expect(app.control('Back')).toBeDisabled();
  await expect(app.find('Card set-up')).toBeVisible();
  await app.tapTimes('Next', 200);
  await expect(app.find('Pick 201')).toBeVisible();
  await expect.poll(() => storedPick(app)).toBe(201);
});

test('each arrow gives its turn, its change, its cards and how they stand now', async ({ app }) => {
  const band = bandTurning('FF', 'BF', 'FB');
  await app.weave(band, weaveAt(band, 2));
  await expect(app.find('Pack 1, forward, cards 1 to 2, on top now B far, C near')).toBeVisible();
  await expect(
    app.find('Pack 2, forward, changed, cards 3 to 4, on top now D far, A near'),
  ).toBeVisible();
  await expect(app.text('Forward 1–4 Back 5–6')).toBeVisible();
  await app.tap('Check my cards');
  await expect(app.find('Card 3 now, D far, Colour 4, A near, Colour 1, slant S')).toBeVisible();
});

test('five packs are shown by card, and the choice of view is remembered', async ({ app }) => {
  const band = bandTurning('FF', 'FB', 'FF', 'BB', 'FF');
  await app.weave(band, weaveAt(band, 2));
  await expect(app.text('Forward 1–2, 5–6, 9–10 Back 3–4, 7–8')).toBeVisible();
  const top = async (name) => (await app.find(name).boundingBox()).y;
  expect(await top('Card 2, forward')).toBeLessThan(await top('Card 3, back, changed'));
  await app.tap('By pack', 'Show the band as I see it');
  await expect.poll(async () => (await app.stored()).sessions[0].view).toBe('pack');
  await resume(app);
  await expect(app.find('Pack 2, back, changed')).toBeVisible();
  await expect(app.control('Show the band as I see it')).toBeChecked();
  const left = async (text) => (await app.text(text).first().boundingBox()).x;
  expect(await left(/^Card 1$/)).toBeLessThan(await left(/^Card 10$/));
});

test('Unweave guides picks out, and survives a restart', async ({ app }) => {
  const band = bandTurning('FFBF');
  await app.weave(band, weaveAt(band, 4));
  await app.tap('Unweave');
  await expect(app.find('Unweave pick 3')).toBeVisible();
  await expect(app.find('Pack 1, forward')).toBeVisible();
  await expect(app.control('Next')).toHaveCount(0);
  await app.tap('It is out');
  await expect.poll(() => storedPick(app)).toBe(3);
  await resume(app);
  await expect(app.find('Unweave pick 2')).toBeVisible();
  await expect(app.find('Pack 1, back')).toBeVisible();
  await app.tap('Weave on');
  await expect(app.find('Pick 3')).toBeVisible();
  await app.tap('Unweave', 'It is out', 'It is out');
  await expect(app.find('Pick 1')).toBeVisible();
  await expect(app.control('Next')).toBeVisible();
});

test('a bad pick number gets an inline error and the place stays', async ({ app }) => {
  const band = ofLength(ffff, 24);
  await app.weave(band, weaveAt(band, 7));
  await app.jumpTo(121);
  await expect(app.text('Enter a whole number from 1 to 120.')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.find('Pick 7')).toBeVisible();
  expect(await storedPick(app)).toBe(7);
});

for (const [width, height] of [
  [320, 568],
  [360, 616],
  [390, 400],
  [844, 390],
]) {
  test(`at ${width} × ${height} every arrow, Next and Finish are in reach`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    for (const [cards, packs] of [
      [12, 2],
      [80, 30],
    ]) {
      const band = ofLength(randomBand(1, { cards, packs, picks: 1 }), 4);
      await app.weave(band, weaveAt(band, 12));
      for (const [view, name, count] of [
        ['By card', /^Card \d+, (forward|back)/, cards],
        ['By pack', /^Pack \d+, (forward|back)/, packs],
      ]) {
        await app.tap(view);
        const arrows = app.find(name);
        await expect(arrows).toHaveCount(count);
        for (const it of [arrows.first(), arrows.last(), app.control('Next')]) {
          await expect(it).toBeInViewport({ ratio: 0.99 });
        }
      }
      const places = () =>
        Promise.all([app.control('Next'), app.find(/^Pack 1, /)].map((it) => it.boundingBox()));
      const before = await places();
      await app.tapTimes('Next', 5);
      await expect(app.control('Reverse Pack 1')).toBeInViewport();
      expect(await places()).toEqual(before);

      await app.tapTimes('Next', 3);
      const noteWithoutRoom = app.control('This is the last pick');
      await expect(app.control('Finish').or(noteWithoutRoom)).toBeInViewport({ ratio: 0.99 });
      if (await noteWithoutRoom.count()) await noteWithoutRoom.click();
      await app.tap('Finish');
      await expect(app.text('Nothing on the loom')).toBeVisible();
    }
  });
}

test('the last pick offers another repeat, and Finish, which can be undone', async ({ app }) => {
  const band = ofLength(ffff, 24);
  await app.openWith({ bands: [band], sessions: [weaveAt(band, 120)] });
  await app.tap('Weave', 'Continue pick 120 of 120');
  await expect(app.control('Next')).toBeDisabled();
  await app.tap('Weave another repeat');
  await app.tapTimes('Next', 9);
  await app.tap('Finish');
  await expect(app.text('Nothing on the loom')).toBeVisible();
  await app.tap('Undo');
  await expect(app.control('Continue pick 124 of 124')).toBeVisible();
});

test('a band with no length can be finished, after a question', async ({ app }) => {
  await app.weave(ffff, weaveAt(ffff, 9));
  await app.tap('More', 'Finish');
  await expect(app.find('Finish here?')).toBeVisible();
  await app.tap('Finish');
  await expect(app.text('Nothing on the loom')).toBeVisible();
});

test('a shorter band clamps the place, and the length put back restores it', async ({ app }) => {
  const band = ofLength(ffff, 200);
  await app.edit(band, 'Preview', [weaveAt(band, 700)]);
  for (const [length, pick] of [
    ['20', 100],
    ['200', 700],
  ]) {
    await app.tap('Warp slip');
    await app.field('Band length').clear();
    await app.field('Band length').pressSequentially(length);
    await app.tap('Go back', `Continue pick ${pick}`);
    await expect(app.find(`Pick ${pick}`)).toBeVisible();
    await expect(app.text('You were on pick 700')).toHaveCount(pick === 700 ? 0 : 1);
    await app.tap('Go back');
  }
  expect(await storedPick(app)).toBe(700);
});

test('a stray edit is named at the loom, and can be undone after a restart', async ({ app }) => {
  await app.edit(ffff, 'Turning', [weaveAt(ffff, 6)]);
  await app.tap('Pick 2, Pack 1', 'Preview', TO_LOOM);
  await expect(app.find('Pack 1, back')).toBeVisible();
  await expect.poll(async () => (await app.stored()).bands[0].design.packs[0].turns).toBe('FBFF');
  await app.tap('Back', 'Next');
  await resume(app);
  await expect(app.text('Pattern changed since last session')).toBeVisible();
  await expect(app.text('The turning of cards 1–2.')).toBeVisible();
  await app.tap('Undo the change');
  await expect(app.find('Pack 1, forward')).toBeVisible();
  await expect(app.text('Pattern changed')).toHaveCount(0);
  await expect.poll(async () => (await app.stored()).bands[0].design).toEqual(ffff.design);
});

test('an edit keeps the row and the twist, and going back forgets neither', async ({ app }) => {
  await app.edit(ffff, 'Turning', [weaveAt(ffff, 37)]);
  await app.tap('Balance Pack 1', 'Preview', TO_LOOM);
  await expect(app.text('Row 1 of 8')).toBeVisible();
  await expect(app.control('Pack 1 twist, 9.25 turns')).toBeVisible();
  await app.jumpTo(4);
  await expect(app.text('This pick was woven to an older turning')).toBeVisible();
  await app.jumpTo(40);
  await expect(app.control('Pack 1 twist, 10 turns')).toBeVisible();
  await expect(app.control('Reverse Pack 1, Stays over the limit')).toBeVisible();
  await app.jumpTo(5);
  await app.tap('Use the new turning from here');
  await app.jumpTo(12);
  await expect(app.control('Pack 1 twist, 1 turn')).toBeVisible();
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
