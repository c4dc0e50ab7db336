import { bandTurning, randomBand } from '../testing/bands';
import { fingerOn } from '../testing/finger';
import { expect, test } from './app';

const designOf = async (app) => (await app.stored()).bands[0].design;

test('a card is held and dragged by touch, as one undo step', async ({ app }) => {
  await app.edit(bandTurning('F', 'B'));
  const order = async () => (await designOf(app)).cards.map(({ id }) => id.at(-1)).join('');
  const finger = await fingerOn(app, 'Select card 1');
  await finger.hold();
  await finger.moveBy(88, 0);
  await finger.lift();
  await expect.poll(order).toBe('1203');
  await expect(app.control('Select card 3, selected')).toBeVisible();
  await app.tap('Undo');
  await expect.poll(order).toBe('0123');
});

test('a pick is dragged with a mouse', async ({ app, page }) => {
  await app.edit(bandTurning('FFFB'), 'Turning');
  await app.control('Select pick 4').hover();
  await page.mouse.down();
  await page.waitForTimeout(900);
  const { x, y } = await app.control('Select pick 2').boundingBox();
  await page.mouse.move(x + 22, y + 22, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => (await designOf(app)).packs[0].turns).toBe('FBFF');
  await expect(app.control('Select pick 2, selected')).toBeVisible();
});

test('a pick held at the edge scrolls the table to its end', async ({ app }) => {
  await app.edit(bandTurning('B' + 'F'.repeat(79)), 'Turning');
  const finger = await fingerOn(app, 'Select pick 1');
  await finger.hold();
  await finger.moveBy(0, 600);
  await expect(app.control('Select pick 1, selected')).toBeInViewport();
  await expect(app.control('Select pick 80')).toBeInViewport({ ratio: 1 });
  await finger.lift();
  await expect.poll(async () => (await designOf(app)).packs[0].turns).toBe('F'.repeat(79) + 'B');
});

test('a finger that rests on the last card in view moves nothing', async ({ app }) => {
  await app.edit(randomBand(1, { cards: 20, packs: 2, picks: 4 }));
  const finger = await fingerOn(app, 'Select card 8');
  await finger.hold();
  await finger.moveBy(5, 0);
  await finger.hold();
  await finger.lift();
  await expect(app.control('Select card 8, selected')).toBeVisible();
  await expect(app.control('Undo')).toBeDisabled();
});

test('a card dropped on the last one in view lands there', async ({ app }) => {
  await app.edit(randomBand(1, { cards: 20, packs: 2, picks: 4 }));
  const finger = await fingerOn(app, 'Select card 1');
  await finger.hold();
  await finger.moveBy(7 * 44, 0);
  await finger.hold();
  await finger.lift();
  await expect.poll(async () => (await designOf(app)).cards[7].id).toBe('card0');
});

test('a swipe over the cells scrolls and edits nothing', async ({ app }) => {
  await app.edit(randomBand(1, { cards: 40, packs: 2, picks: 4 }));
  const finger = await fingerOn(app, 'Card 7 hole B');
  await finger.moveBy(-240, 0);
  await finger.lift();
  await expect(app.control('Card 1 hole B')).not.toBeInViewport();
  await expect(app.control('Select card 1')).not.toBeInViewport();
  await expect(app.control('Undo')).toBeDisabled();
});

test('a long press on a band opens its menu and not the editor', async ({ app }) => {
  await app.openWith({ bands: [bandTurning('F')] });
  const finger = await fingerOn(app, 'Test');
  await expect(app.control('Duplicate')).toBeVisible();
  await finger.lift();
  await app.tap('Done', 'Test');
  await expect(app.control('Threading')).toBeVisible();
});
