import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { bandTurning, LARGEST, randomBand } from '../../../testing/bands';
import { pdfPages } from '../../../testing/pdfPages';
import { makePdf } from './makePdf';

const FONT = readFileSync(
  'node_modules/@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  'base64',
);
const pagesOf = async (band) => pdfPages(Buffer.from(await makePdf(band, 4, FONT), 'base64'));

it('prints all that is needed to weave the band', async () => {
  const text = (await pagesOf(bandTurning('F'.repeat(18), 'FB'.repeat(9)))).join(' ');
  for (const words of [
    '1 1 2 3 4 S 1 2 1 2 3 4 Z 1 3 1 2 3 4 S 2',
    'Colour 2 · #F2E6C9 · 4 threads',
    'Forward turns the top edge away from you.',
    '1. Pack 1. Cards 1–2. Twist 4.5 turns. REVERSE. Over the limit at pick 17.',
    '2. Pack 2. Cards 3–4. Twist 0 turns. Already balanced.',
    'Pick 1 2 1 F F 2 F B 3 F F',
    'One repeat',
  ]) {
    expect(text).toContain(words);
  }
});

it.each([
  [`Åse's "Brześć" / Ткань`],
  [`'); DROP TABLE bands;--`],
  ['../../x'],
  ['Fine (fluffy) \\ wool'],
  ['Wool 👩‍👩‍👧 band', 'Wool ? band'],
])('prints the name %s', async (name, printed = name) => {
  expect((await pagesOf({ ...bandTurning('F'), name }))[0].startsWith(printed)).toBe(true);
});

it('prints every pick of the largest band, under headings on each page', async () => {
  const band = randomBand(1, LARGEST);
  const pages = await pagesOf(band);
  const packNumbers = band.design.packs.map((_, index) => index + 1).join(' ');
  const tables = pages.filter((page) => page.includes(`Pick ${packNumbers} `)).join(' ');
  for (let pick = 0; pick < 400; pick++) {
    const turns = band.design.packs.map((pack) => pack.turns[pick]).join(' ');
    expect(tables).toContain(` ${pick + 1} ${turns}`);
  }
  expect(pages.join(' ')).toContain('cards 57–80');
  expect(pages.at(-1)).toMatch(
    new RegExp(`^One repeat.* Page ${pages.length} of ${pages.length}$`),
  );
});
