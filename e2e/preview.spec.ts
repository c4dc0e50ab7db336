import { bandTurning, LARGEST, randomBand } from '../testing/bands';
import { PHONE, SMALL_PHONE } from '../testing/chromium';
import { SimpleLoom } from '../testing/simpleLoom';
import { weaveAt } from '../testing/weaves';
import { expect, test } from './app';
import { stitchesIn } from './stitchesIn';

const picture = (app) => app.find(/^Band, /, ['img']);

/** The part of the band's width and length that lies left of and above the middle of the view. */
const middleOf = (app) =>
  picture(app).evaluate((image) => {
    const band = image.getBoundingClientRect();
    const view = image
      .closest('[tabindex]')
      .parentElement.closest('[tabindex]')
      .getBoundingClientRect();
    return [
      (view.x + view.width / 2 - band.x) / band.width,
      (view.y + view.height / 2 - band.y) / band.height,
    ];
  });

const tilesOf = (app) =>
  picture(app)
    .locator('svg')
    .evaluateAll((tiles) => tiles.map((tile) => tile.getBoundingClientRect().toJSON()));

test('the underside shows the threads that pass under the cards', async ({ app }) => {
  const band = randomBand(4, { cards: 6, packs: 3, picks: 10 });
  const { cards, palette } = band.design;
  await app.edit(band, 'Preview');
  await app.tap('Show underside');
  const colourIn = ({ holes }, hole) =>
    palette.findIndex(({ id }) => id === holes['ABCD'.indexOf(hole)]);
  const woven = new SimpleLoom(band.design).weave(10).picks.map(({ byCard }) => ({
    colours: cards
      .map((card) => colourIn(card, byCard[card.id].under))
      .reverse()
      .join(''),
    angles: cards
      .map(({ id }) => byCard[id].angle)
      .reverse()
      .join(''),
  }));
  expect(await stitchesIn(app.find('Band, 6 cards, 10 picks'), 6, 10, palette)).toEqual(woven);
});

test('the switches and the zoom stay as they were left, also after a restart', async ({ app }) => {
  await app.edit(bandTurning('FFBB'), 'Preview');
  await app.tap('Show 3 repeats', 'Show underside');
  const fitted = (await picture(app).boundingBox()).width;
  await app.tap('Zoom out');
  const { width } = await picture(app).boundingBox();
  expect(width).toBeLessThan(fitted);
  await app.open();
  await app.tap('Test', 'Preview');
  await expect(app.control('Show underside')).toBeChecked();
  await expect(app.find('Band, 2 cards, 12 picks')).toHaveCSS('width', `${width}px`);
});

test('the widest band opens whole on a small phone, with its stitches outlined', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.edit(randomBand(1, LARGEST), 'Preview');
  const { x, width } = await picture(app).boundingBox();
  expect(width).toBeGreaterThan(280);
  expect(x + width).toBeLessThanOrEqual(SMALL_PHONE.width);
  await expect(picture(app).locator('path').first()).toHaveAttribute('stroke', /./);
});

test('zoom keeps the middle of the view, and draws little more than the screen', async ({
  app,
  page,
}) => {
  await app.edit(randomBand(1, LARGEST), 'Preview');
  const expectScreenful = () =>
    expect(async () => {
      const tiles = await tilesOf(app);
      const area = tiles.reduce((sum, { width, height }) => sum + width * height, 0);
      expect(tiles.length).toBeLessThanOrEqual(12);
      expect(area).toBeLessThan(3 * PHONE.width * PHONE.height);
      for (const x of [40, 370]) {
        for (const y of [170, 600]) {
          const covers = ({ left, right, top, bottom }) =>
            left <= x && x <= right && top <= y && y <= bottom;
          expect(tiles.some(covers), `a tile at ${x}, ${y}`).toBe(true);
        }
      }
    }).toPass({ timeout: 3000 });
  const scroll = async (across, along, axis) => {
    const before = (await middleOf(app))[axis];
    await page.mouse.move(200, 400);
    await page.mouse.wheel(across, along);
    await expect.poll(async () => (await middleOf(app))[axis]).toBeLessThan(before);
    await expectScreenful();
  };

  await scroll(0, -600, 1);
  const middle = await middleOf(app);
  let steps = 0;
  for (; await app.control('Zoom in').isEnabled(); steps++) {
    await app.tap('Zoom in');
    await expect.poll(() => middleOf(app)).toEqual(middle.map((part) => expect.closeTo(part, 1)));
    await expectScreenful();
  }
  expect(steps).toBeGreaterThan(4);
  await scroll(-900, 0, 0);
});

test('Details says why the place in a weave could not be read', async ({ app }) => {
  const band = bandTurning('FFBB');
  await app.openWith({
    bands: [band],
    sessions: [weaveAt(band, 3)],
    sql: "UPDATE sessions SET history = '{'",
  });
  await app.tap('Test', 'Preview', 'Start weaving', 'Details');
  await expect(app.text('Reading the weave of “Test”')).toBeVisible();
});
