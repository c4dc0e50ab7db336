import AxeBuilder from '@axe-core/playwright';
import { bandTurning, randomBand } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { SMALL_PHONE } from '../testing/chromium';
import { expect, test } from './app';

const band = bandTurning('F'.repeat(20), 'FB'.repeat(10));
band.warp.lengthCm = 100;
const many = randomBand(1, { cards: 20, packs: 14, picks: 60 }, 'many');
const contents = {
  bands: [band, many],
  sessions: [weaveAt(band, 18), weaveAt(many, 300)],
};

/** The taps that lead from each screen or sheet to the next. */
const TOURS = {
  tabs: [
    [],
    ['New band', 'Create'],
    ['Start from an example'],
    ['Cancel', 'Cancel', 'Options for Test'],
    ['Rename'],
    ['Cancel', 'Weave'],
    ['Settings'],
  ],
  threading: [
    ['Test'],
    ['Card 1 pack'],
    ['Done', 'Edit colour'],
    ['Cancel', 'Tools'],
    ['Card set-up'],
    ['Done', 'Tools', 'Thread the cards'],
  ],
  turning: [['Test', 'Turning'], ['Reverse Pack 1'], ['Balance'], ['Balance all packs instead']],
  preview: [['Test', 'Preview'], ['Share'], [/^(Done|Cancel)$/, 'Warp slip']],
  loom: [
    ['Weave', 'Continue pick 18 of 500'],
    ['Reverse Pack 1'],
    ['Reverse now'],
    ['Apply', 'Jump to pick', 'Go'],
    ['Cancel', 'Check my cards'],
    ['Done', 'Unweave'],
    ['Weave on', 'Pack 1 twist', 'Reverse for me'],
    ['Cancel', 'Done', 'More'],
    ['Start again'],
    ['Start again'],
    ['Go back', 'Continue pick 300'],
    ['Twist of every pack'],
    ['Done', 'By pack'],
  ],
};

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in ${name}`, async ({ app, page }) => {
    await app.openWith(contents);
    for (const taps of tour) {
      await app.tap(...taps);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      const found = serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(found, `after ${taps}`).toEqual([]);
    }
  });
}

test('the core job works on a small phone with text at twice the size', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await app.open();
  await expect(app.text('Design a tablet-woven band')).toHaveCSS('font-size', '32px');
  await app.createBand('A band with a long name, such as people really give them', 12);
  await app.tap('Card 2 hole B', 'Card 2 pack', 'New pack', 'Done', 'Turning');
  await app.tapTimes('Add pick', 19);
  for (const name of ['Add pick', 'Pick 20, Pack 1', 'Reverse Pack 1', 'Balance Pack 2']) {
    await expect(app.control(name)).toBeInViewport({ ratio: 0.95 });
  }
  await app.tap('Preview', 'Start weaving');
  await app.jumpTo(17);
  for (const name of ['Pick 17', 'Pack 2, forward', 'Reverse Pack 1', 'Back', 'Next']) {
    await expect(app.find(name)).toBeInViewport({ ratio: 0.95 });
  }
});

test('a right-to-left page keeps card 1 on the left, in sheets too', async ({ app, page }) => {
  await app.edit(band);
  await page.evaluate(() => (document.documentElement.dir = 'rtl'));
  const leftOf = async (name) => (await app.control(name).boundingBox()).x;
  expect(await leftOf('Card 1 slant')).toBeLessThan(await leftOf('Card 2 slant'));
  await app.tap('Card 1 pack');
  expect(await leftOf('Assign card 1')).toBeLessThan(await leftOf('Assign card 2'));
});

test('Jump to pick opens with its field ready to type in', async ({ app }) => {
  await app.weave(band);
  await app.tap('Jump to pick');
  await expect(app.field('Pick number')).toBeFocused();
});
