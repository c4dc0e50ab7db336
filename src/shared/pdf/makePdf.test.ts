import { expect, it } from 'vitest';
import { bandTurning, LARGEST, randomBand } from '../../../testing/bands';
import { picturesIn, repeatIn, wovenRepeat } from '../../../testing/pdfDrawing';
import { pdfPages } from '../../../testing/pdfPages';
import { PDF_TOOLS, renamed } from '../../../testing/pdfTools';
import { makePdf } from './makePdf';

const pdfOf = async (band, tools = {}) =>
  Buffer.from(await makePdf(band, 4, { ...PDF_TOOLS, ...tools }), 'base64');
const pagesOf = async (band) => pdfPages(await pdfOf(band));

it('prints all that is needed to weave the band', async () => {
  const text = (await pagesOf(bandTurning('F'.repeat(18), 'FB'.repeat(9)))).join(' ');
  for (const words of [
    '1 1 2 3 4 S P1 2 1 2 3 4 Z P1 3 1 2 3 4 S P2',
    'Colour 2 · #F2E6C9 · 4 threads',
    'Forward turns the top edge away from you.',
    'P1: Pack 1. Cards 1–2. Twist 4.5 turns. REVERSE. Over the limit at pick 17.',
    'P2: Pack 2. Cards 3–4. Twist 0 turns. Already balanced.',
    'Pick P1 P2 1 F F 2 F B 3 F F',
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
])('prints the name %s', async (name) => {
  expect((await pagesOf({ ...bandTurning('F'), name }))[0].startsWith(name)).toBe(true);
});

it('prints every pick of the largest band, under headings on each page', async () => {
  const band = randomBand(1, LARGEST);
  const pages = await pagesOf(band);
  const labels = band.design.packs.map((_, index) => `P${index + 1}`).join(' ');
  const tables = pages.filter((page) => page.includes(`Pick ${labels} `)).join(' ');
  for (let pick = 0; pick < 400; pick++) {
    const turns = band.design.packs.map((pack) => pack.turns[pick]).join(' ');
    expect(tables).toContain(` ${pick + 1} ${turns}`);
  }
  expect(pages.join(' ')).toContain('cards 57–80');
  expect(pages.at(-1)).toMatch(
    new RegExp(`^One repeat.* Page ${pages.length} of ${pages.length}$`),
  );
});

it('prints every pack, even more than fit across a page', async () => {
  const text = (await pagesOf(randomBand(1, { cards: 80, packs: 40, picks: 2 }))).join(' ');
  expect(text).toMatch(/Pick P1 P2 .* P31 1 [FB ]{62}2 .*Pick P32 .* P40 1 [FB ]{18}2 /);
});

it('calls a pack by its label and not by its place', async () => {
  const band = renamed(bandTurning('F', 'B'), { pack: (at) => ['Border', 'Pack 3'][at] });
  const [text] = await pagesOf(band);
  expect(text).toContain('S Bor 2 1 2 3 4 Z Bor 3 1 2 3 4 S P3');
  expect(text).toContain('Pick Bor P3 1 F B');
});

it.each([
  { cards: 2, packs: 1, picks: 1 },
  { cards: 12, packs: 4, picks: 24 },
  { cards: 5, packs: 3, picks: 230 },
  { cards: 44, packs: 9, picks: 100 },
])('draws the repeat as a loom weaves it: $cards cards, $picks picks', async (size) => {
  const band = randomBand(size.picks, size);
  expect(await repeatIn(await pdfOf(band), band.design)).toEqual(wovenRepeat(band.design));
});

it.each(['龍の帯', 'ᚠᚢᚦ', 'סרט 2', 'Wool حزام', 'Wool 👩‍👩‍👧 band', 'पट्टी'])(
  'prints %s as a picture wherever it stands',
  async (text) => {
    const plain = bandTurning('F');
    const label = (at) => (at === 0 ? text : '');
    for (const [names, places] of [
      [{ band: text }, 2],
      [{ colour: label }, 1],
      [{ pack: () => `Pack ${text}` }, 1],
    ]) {
      const bytes = await pdfOf(renamed(plain, names));
      expect((await picturesIn(bytes)).length).toBeGreaterThanOrEqual(places);
      expect((await pdfPages(bytes)).join()).not.toContain('?');
    }
  },
);

it('keeps the longest names on the page', async () => {
  const long = { band: '龍'.repeat(60), pack: () => '帯'.repeat(30) };
  const pictures = await picturesIn(await pdfOf(renamed(bandTurning('F'), long)));
  expect(Math.max(...pictures.map(({ right }) => right))).toBeCloseTo(595 - 44, 0);
});

it('pauses before each page, and stops there when told to', async () => {
  const band = randomBand(1, { cards: 30, packs: 30, picks: 150 });
  let pauses = 0;
  const pages = await pdfPages(await pdfOf(band, { pause: async () => void pauses++ }));
  expect(pauses).toBeGreaterThanOrEqual(pages.length);
  const pause = async () => {
    if (--pauses === 1) throw new Error('Closed');
  };
  await expect(pdfOf(band, { pause })).rejects.toThrow('Closed');
  expect(pauses).toBe(1);
});
