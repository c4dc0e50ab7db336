import { bandTurning } from '../testing/bands';
import { SMALL_PHONE } from '../testing/chromium';
import { fingerOn } from '../testing/finger';
import { expect, test } from './app';

const storedBand = async (app) => (await app.stored()).bands[0];

/** Each card as its colours in holes A to D, its slant and its pack's number. */
const expectCards = (app, cards) =>
  expect
    .poll(async () =>
      (await storedBand(app)).design.cards
        .map(
          ({ holes, slant, packId }) =>
            `${holes.map((id) => id.at(-1)).join('')}${slant}${packId.at(-1)}`,
        )
        .join(' '),
    )
    .toBe(cards);

const UNTOUCHED = '0123S0 0123Z0 0123S1 0123Z1';
const undoInToast = (app) =>
  app.front.getByRole('alert').getByRole('button', { name: 'Undo' }).click();

test.beforeEach(({ app }) => app.edit(bandTurning('F', 'B')));

test('a stroke paints holes or slants, never both, as one undo step', async ({ app }) => {
  await app.stroke('Card 3 hole C', 'Card 2 slant');
  await expectCards(app, '0123S0 0111Z0 0111S1 0123Z1');
  await app.stroke('Card 2 slant', 'Card 4 hole A');
  await expectCards(app, '0123S0 0111S0 0111S1 0123S1');
  await app.tap('Undo', 'Undo');
  await expectCards(app, UNTOUCHED);
  await expect(app.control('Undo')).toBeDisabled();
});

test('a stroke shows under the finger, and leaves nothing if it is cancelled', async ({ app }) => {
  const finger = await fingerOn(app, 'Card 1 hole A');
  await finger.hold();
  await finger.moveBy(88, 0);
  await expect(app.control('Card 3 hole A, colour 2')).toBeVisible();
  await finger.cancel();
  await expect(app.control('Card 3 hole A, colour 1')).toBeVisible();
  await expect(app.control('Undo')).toBeDisabled();
});

test('a slow tap flips a slant once, and opens a pack', async ({ app }) => {
  for (const name of ['Card 1 slant', 'Card 1 pack']) {
    const finger = await fingerOn(app, name);
    await finger.hold();
    await finger.lift();
  }
  await expect(app.find('Packs', ['heading'])).toBeVisible();
  await expectCards(app, '0123Z0 0123Z0 0123S1 0123Z1');
});

test('Mirror says what it overwrote, and can be taken back', async ({ app }) => {
  await app.tap('Card 1 hole A', 'Mirror');
  await expectCards(app, '1123S0 0123Z0 0123S0 1123Z0');
  await expect(
    app.text('Cards 1–2 mirrored onto cards 3–4. Pack 2 had no cards left'),
  ).toBeVisible();
  await undoInToast(app);
  await expectCards(app, '1123S0 0123Z0 0123S1 0123Z1');
  await app.tap('Mirror', 'Mirror');
  await expect(app.text('That changes nothing here.')).toBeVisible();
  await expect(app.control('Undo')).toHaveCount(1);
});

test('Swap B and D explains itself', async ({ app }) => {
  await app.tap('Swap B and D');
  await expect(app.text('after copying a chart')).toBeVisible();
  await undoInToast(app);
  await expectCards(app, UNTOUCHED);
});

test('Tools fills a card, adds stepped cards and alternates the slants', async ({ app }) => {
  await app.tap(
    'Tools',
    'Add a card stepped down',
    'Add a card stepped down',
    'Add a card stepped up',
  );
  await expectCards(app, '0123S0 3012S0 2301S0 3012S0 0123Z0 0123S1 0123Z1');
  await app.tap('Alternate slants', 'Fill with colour 2');
  await expectCards(app, '0123S0 3012Z0 2301S0 1111Z0 0123S0 0123Z1 0123S1');
  await expect(app.text('Filled card 4 with colour 2.')).toBeVisible();
  await undoInToast(app);
  await expectCards(app, '0123S0 3012Z0 2301S0 3012Z0 0123S0 0123Z1 0123S1');
});

test('in the Packs sheet a second tap takes a card back out', async ({ app }) => {
  await app.tap('Card 1 pack', 'Assign card 3', 'Assign card 4');
  await expectCards(app, '0123S0 0123Z0 0123S0 0123Z0');
  await app.tap('Assign card 3', 'Assign card 4', 'Assign card 2');
  await expect(app.text('Card 2 is in. Tap again to take it out.')).toBeVisible();
  await expectCards(app, UNTOUCHED);
  await app.tap('Assign card 2');
  await expectCards(app, '0123S0 0123Z1 0123S1 0123Z1');
});

test('a preset names its colour, unless the weaver has', async ({ app }) => {
  await app.tap('Go back');
  await app.createBand('New', 4);
  await expect(app.control('Colour 1, Woad')).toBeVisible();
  await app.tap('Edit colour', 'Moss');
  await expect(app.field('Label')).toHaveValue('Moss');
  await app.tap('Lighter', 'Bluer');
  await expect(app.field('Hex')).toHaveValue('#457162');
  await expect(app.field('Label')).toHaveValue('');
  await app.field('Label').fill('Gran’s wool');
  await app.tap('Plum', 'Save');
  await expect(app.control('Colour 2, Gran’s wool')).toBeChecked();
});

test('Thread the cards keeps its place through a restart, and edits nothing', async ({ app }) => {
  const before = await storedBand(app);
  await app.tap('Tools', 'Thread the cards');
  await expect(app.control('Back')).toBeDisabled();
  await expect(app.text('S: thread from the left')).toBeVisible();
  await app.tap('Next', 'Next', 'Back');
  await expect.poll(() => storedBand(app)).toEqual({ ...before, threadedCards: 1 });

  await app.open();
  await app.tap('Test', 'Preview', 'Warp slip', 'Thread the cards');
  await expect(app.text('2 of 4')).toBeVisible();
  await expect(app.text('Z: thread from the right')).toBeVisible();
  // Clockwise from the top far corner, as in the Card set-up diagram.
  const [a, b, c, d] = await Promise.all(
    [...'ABCD'].map((hole, at) => app.find(`Hole ${hole}, Colour ${at + 1}`).boundingBox()),
  );
  expect([a.x < b.x, b.y < c.y, c.x > d.x, d.y > a.y]).toEqual([true, true, true, true]);

  await app.tap('Next', 'Next', 'Finish');
  await expect(app.text('All 4 cards are threaded.')).toBeVisible();
  await expect.poll(() => storedBand(app)).toEqual(before);
});

test('Thread the cards stays within a band that has lost cards', async ({ app }) => {
  await app.edit({ ...bandTurning('F'), threadedCards: 9 });
  await app.tap('Tools', 'Thread the cards');
  await expect(app.text('2 of 2')).toBeVisible();
});

for (const standard of [16, 32]) {
  test(`nothing is below the fold on a small phone, with text of ${standard}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard } });
    await app.edit(bandTurning('F', 'B'));
    const expectInView = async (...names) => {
      for (const name of names) await expect(app.find(name)).toBeInViewport({ ratio: 0.99 });
    };
    await expectInView('Live drawing', 'Card 1 pack', 'Mirror', 'Swap B and D', 'Colour 1');
    await app.tap('Tools');
    await expectInView('Add card', 'Thread the cards');
    await app.tap('Thread the cards');
    await expectInView('Hole A', 'Hole C', 'Next');
  });
}
