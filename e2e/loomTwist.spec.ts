import { paintHole } from '../src/shared/weaving/cardEdits';
import { bandTurning } from '../testing/bands';
import { SMALL_PHONE } from '../testing/chromium';
import { TO_LOOM } from '../testing/driver';
import { weaveAt } from '../testing/weaves';
import { expect, test } from './app';

const ffff = bandTurning('FFFF');
const horns = bandTurning('FFFFFFFF', 'FFFFBBBB');

/** Pack 1 is of one colour, beside a pattern that needs no help. */
const bordered = {
  ...horns,
  design: [0, 1, 2, 3, 4, 5, 6, 7].reduce(
    (design, at) => paintHole(design, at >> 2, at % 4, 'colour0'),
    horns.design,
  ),
};

test('the badge comes on pick 17, and Reverse now turns the pack back', async ({ app }) => {
  await app.weave(ffff, weaveAt(ffff, 16));
  await expect(app.text('Over the limit in 1 pick')).toBeVisible();
  await expect(app.control('Reverse Pack 1')).toHaveCount(0);
  await app.tap('Next', 'Reverse Pack 1, Keeps building', 'Reverse now');
  await expect(app.find('Coming picks, reversed')).toBeVisible();
  await app.tap('Apply');
  await expect(app.find('Pack 1, back, changed, reversed')).toBeVisible();
  await expect(app.text('Pack 1 reverses on this pick')).toBeVisible();
  await app.tap('Pack 1 twist, 3.75 turns', 'Remove Pack 1 reversed from pick 17');
  await app.tap('Reverse at next repeat', 'Apply', 'Reverse Pack 1, Turns back at pick 21');
  await expect(app.control('Reverse at next repeat')).toBeDisabled();
});

test('each way to reverse says beforehand what it does', async ({ app }) => {
  await app.weave(horns, weaveAt(horns, 18));
  await app.tap('Reverse Pack 1');
  await expect(app.control('Reverse for me')).toContainText('no pack goes past 4 turns');
  await expect(app.control('Reverse now')).toContainText('Breaks the motif.');
  await expect(app.control('Reverse at next repeat')).toContainText(
    'At pick 25. Mirrors the motif. Twist unwinds from 6 turns, passes the limit again at pick 65',
  );
});

test('three taps take a red badge to a band that will not jam', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.weave(bordered, weaveAt(bordered, 20));
  await app.tap('Reverse Pack 1', 'Reverse for me', 'Apply');
  await expect(app.control('Reverse Pack 1')).toHaveCount(0);
  await expect(app.text('Unwinding, under the limit in 2 picks')).toBeVisible();
  await expect(app.text('Pattern changed')).toHaveCount(0);
  await app.jumpTo(52);
  await expect(app.text('Pack 1 reverses in 3 picks')).toBeVisible();
  await app.jumpTo(999_990);
  await expect(app.control('Pack 1 twist, −4 turns')).toBeVisible();

  await app.tap('Pack 1 twist', 'Reverse for me', 'Reverse for me', 'Apply');
  await app.jumpTo(999_999);
  await expect(app.control('Pack 1 twist, −1.25 turns')).toBeVisible();
  await expect.poll(async () => (await app.stored()).bands[0].design.reverseForMe).toBe('off');
});

test('a planned pattern goes backwards down the chart, and says so', async ({ app }) => {
  await app.weave(horns, weaveAt(horns, 14));
  await app.tap('Pack 1 twist', 'Reverse for me', 'Apply');
  await expect(app.text('The pattern reverses in 3 picks')).toBeVisible();
  await app.tapTimes('Next', 3);
  await expect(app.text('The pattern reverses on this pick')).toBeVisible();
  await app.tapTimes('Next', 3);
  await expect(app.text('Row 5 of 8, backwards')).toBeVisible();
  await expect(app.find('Pack 2, forward')).toBeVisible();
});

test('flipped cards keep their arrow and unwind, by hand and by the plan', async ({ app }) => {
  await app.weave(bordered, weaveAt(bordered, 17));
  await app.tap('Reverse Pack 1', 'Flip the cards', 'Apply');
  await expect(app.text('Flip cards 1–2, then turn')).toBeVisible();
  await expect(app.find('Pack 1, forward, flipped')).toBeVisible();
  await app.tap('Next', 'Pack 1 twist, 3.5 turns', 'Reverse for me', 'Flip the cards', 'Apply');
  await app.jumpTo(49);
  await expect(app.text('Flip cards 1–2, then turn')).toBeVisible();
  await expect(app.find('Pack 1, forward, cards 1 to 2')).toBeVisible();
  await expect(app.control('Pack 1 twist, −3.75 turns')).toBeVisible();
});

test('I untwisted it counts from zero, and Start again forgets it', async ({ app }) => {
  await app.weave(ffff, weaveAt(ffff, 41));
  await app.tap('Reverse Pack 1', 'I untwisted it');
  await expect(app.control('Pack 1 twist, 0.25 turns')).toBeVisible();
  await app.tap('More', 'Start again', 'Cancel');
  await expect(app.find('Pick 41')).toBeVisible();
  await app.tap('More', 'Start again', 'Start again');
  await expect(app.find('Pick 1')).toBeVisible();
  await expect(app.control('Pack 1 twist, 0.25 turns')).toBeVisible();
});

test('20 forward then 20 back has a badge only until it unwinds', async ({ app }) => {
  const band = bandTurning('F'.repeat(20) + 'B'.repeat(20));
  await app.weave(band, weaveAt(band, 20));
  await expect(app.control('Reverse Pack 1')).toContainText('Turns back at pick 21');
  await app.tap('Next');
  await expect(app.text('Unwinding, under the limit in 3 picks')).toBeVisible();
  await expect(app.control('Reverse Pack 1')).toHaveCount(0);
});

test('On swivels at the loom is no step of the editor’s Undo', async ({ app }) => {
  await app.edit(ffff, 'Threading', [weaveAt(ffff, 20)]);
  await app.tap('Card 1 slant', 'Preview', TO_LOOM, 'Reverse Pack 1', 'On swivels', 'Done');
  await app.tap('Go back', 'Undo');
  await expect
    .poll(async () => (await app.stored()).bands[0].design)
    .toMatchObject({ cards: ffff.design.cards, packs: [{ onSwivels: true }] });
});
