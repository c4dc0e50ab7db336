import { EXAMPLES } from '../src/shared/examples/examples';
import { SMALL_PHONE } from '../testing/chromium';
import { SimpleLoom } from '../testing/simpleLoom';
import { expect, test } from './app';
import { stitchesIn } from './stitchesIn';

test('four taps lead from a fresh install to weaving a patterned band', async ({ app }) => {
  await app.open();
  expect((await app.stored()).bands).toEqual([]);
  await app.tap('Start from an example', 'Diamonds', 'Preview', 'Start weaving');
  await expect(app.find('Pick 1', ['heading'])).toBeVisible();
  const [{ design }] = (await app.stored()).bands;
  const [row] = await stitchesIn(app.find(/^Woven band, 1 row/), 16, 1, design.palette);
  expect(row.colours).toBe(new SimpleLoom(design).shown(1)[0].colours);
  expect(new Set(row.colours).size).toBe(4);
});

test('every example is in view on a small phone, and opens with no warning', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.open();
  for (const { name } of EXAMPLES) {
    await app.tap('New band', 'Start from an example');
    await expect(app.control(name)).toBeInViewport({ ratio: 1 });
    await app.tap(name);
    await expect(app.control('Turning')).toHaveAccessibleName('Turning');
    await app.tap('Go back');
  }
});

test('a name typed in New band outlasts a look at the examples, and names one', async ({ app }) => {
  await app.open();
  await app.tap('New band');
  await app.field('Name').fill('Belt');
  await app.tap('Start from an example', 'Cancel');
  await expect(app.field('Name')).toHaveValue('Belt');
  await app.tap('Start from an example', 'Horns');
  await expect(app.find('Belt', ['heading'])).toBeVisible();
});
