import { readFileSync } from 'node:fs';
import { bandTurning } from '../testing/bands';
import { pdfPages } from '../testing/pdfPages';
import { expect, test } from './app';

test('an empty hole is painted, and shows wherever a card is spelled out', async ({
  app,
  page,
}) => {
  await app.edit(bandTurning('FFFF'));
  await app.tap('Empty', 'Card 1 hole A', 'Card 1 hole C', 'Card 1 hole D', 'Card 1 hole B');
  await expect(app.text('Card 1 needs at least one thread.')).toBeVisible();
  await expect(app.control('Card 1 hole A, empty')).toBeVisible();
  await expect(app.control('Card 1 hole B, colour 2')).toBeVisible();

  await app.tap('Preview', 'Warp slip', 'Thread the cards');
  await expect(app.find('Hole A, Empty')).toBeVisible();
  await app.tap('Go back', 'Go back', 'Share');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('PDF')]);
  const [text] = await pdfPages(readFileSync(await download.path()));
  expect(text).toContain('1 × 2 × × S');
  expect(text).toContain('× is an empty hole');

  await app.tap('Start weaving', 'Check my cards');
  await expect(app.find('Card 1 now, A far, Empty, B near, Colour 2')).toBeVisible();
});
