import { readFileSync } from 'node:fs';
import { bandTurning, LARGEST, randomBand } from '../testing/bands';
import { picturesIn, repeatIn, wovenRepeat } from '../testing/pdfDrawing';
import { pdfPages } from '../testing/pdfPages';
import { renamed } from '../testing/pdfTools';
import { expect, test } from './app';

async function shared(app, kind) {
  const coming = app.page.waitForEvent('download');
  await app.tap('Share', kind);
  const download = await coming;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

const sizeOf = (png) => [png.readUInt32BE(16), png.readUInt32BE(20)];

test('check 10: Picture gives a PNG of one repeat, and backing out changes nothing', async ({
  app,
}) => {
  const band = bandTurning('FFFF');
  await app.edit(band, 'Preview');
  await app.tap('Show 3 repeats', 'Share', 'Done');
  const { name, bytes } = await shared(app, 'Picture');
  expect(name).toBe('Test.png');
  expect(sizeOf(bytes)).toEqual([2 * 60, 4 * 72]);
  const goingUp = await app.page.evaluate(async (base64) => {
    const image = await createImageBitmap(new Blob([Uint8Array.fromBase64(base64)]));
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const hexAt = (y) => new Uint8Array(canvas.getImageData(14, y, 1, 1).data).toHex().slice(0, 6);
    return [3, 2, 1, 0].map((row) => `#${hexAt(row * 72 + 36).toUpperCase()}`);
  }, bytes.toString('base64'));
  expect(goingUp).toEqual([1, 2, 3, 0].map((hole) => band.design.palette[hole].hex));
  await expect(app.text('Could not create file')).toHaveCount(0);
  expect((await app.stored()).bands).toEqual([band]);
});

test('check 11: the PDF has the name, the threading, the turning and the repeat', async ({
  app,
}) => {
  const band = { ...bandTurning('FFB'), name: `Åse's "Brześć" / Ткань` };
  await app.edit(band, 'Preview');
  const { name, bytes } = await shared(app, 'PDF');
  expect(name).toBe(`Åse's _Brześć_ _ Ткань.pdf`);
  expect((await pdfPages(bytes)).join(' ')).toMatch(
    /^Åse's "Brześć" \/ Ткань.*Threading, cards 1–2.*Pick P1 1 F 2 F 3 B.*One repeat/,
  );
  expect(await repeatIn(bytes, band.design)).toEqual(wovenRepeat(band.design));
});

test('names that the font lacks are drawn in the PDF, whole', async ({ app }) => {
  const names = { band: '龍の帯 & <ᚠᚢᚦ>', colour: (at) => ['אדום 2', 'صوف أبيض', '🧶', ''][at] };
  await app.edit(renamed(bandTurning('F'), names), 'Preview');
  const { bytes } = await shared(app, 'PDF');
  expect((await pdfPages(bytes)).join()).not.toContain('?');
  const pictures = await picturesIn(bytes);
  expect(pictures).toHaveLength(4 + (await pdfPages(bytes)).length);
  for (const { inkFrom, inkTo } of pictures) {
    expect(inkFrom).toBeLessThan(0.4);
    expect(inkTo).toBeGreaterThan(0.6);
    expect(inkTo).toBeLessThan(1);
  }
});

test('closing the sheet while it works shares nothing', async ({ app, page }) => {
  await app.edit(bandTurning('F'), 'Preview');
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  const fontAsked = new Promise((held) => page.route('**/*.ttf', held, { times: 1 }));
  await app.tap('Share', 'PDF');
  const font = await fontAsked;
  await app.tap('Done');
  await font.continue();
  await shared(app, 'PDF');
  await shared(app, 'Picture');
  expect(downloads).toEqual(['Test.pdf', 'Test.png']);
  await expect(app.text('Could not create file')).toHaveCount(0);
});

test('the picture of the largest band is capped', async ({ app }) => {
  await app.edit(randomBand(1, LARGEST), 'Preview');
  expect(sizeOf((await shared(app, 'Picture')).bytes)).toEqual([666, 4000]);
});

test('a file that cannot be made gets a toast, and can be tried again', async ({ app, page }) => {
  await app.edit(bandTurning('F'), 'Preview');
  await page.route('**/*.ttf', (route) => route.fulfill({ body: 'not a font' }), { times: 1 });
  await app.tap('Share', 'PDF');
  await expect(app.text('Could not create file, try again')).toBeVisible();
  expect((await shared(app, 'PDF')).name).toBe('Test.pdf');
});
