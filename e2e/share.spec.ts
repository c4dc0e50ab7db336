import { readFileSync } from 'node:fs';
import { pictureLayout } from '../src/shared/drawing/pictureLayout';
import { range } from '../src/shared/weaving/lists';
import { bandTurning, LARGEST, randomBand } from '../testing/bands';
import { picturesIn, repeatIn, wovenRepeat } from '../testing/pdfDrawing';
import { pdfPages } from '../testing/pdfPages';
import { renamed } from '../testing/pdfTools';
import { SimpleLoom } from '../testing/simpleLoom';
import { expect, test } from './app';

async function shared(app, kind) {
  const { name, path } = await app.download('Share', kind);
  return { name, bytes: readFileSync(path) };
}

const sizeOf = (png) => [png.readUInt32BE(16), png.readUInt32BE(20)];

function hexesAt(page, png, points) {
  return page.evaluate(
    async ([base64, points]) => {
      const image = await createImageBitmap(new Blob([Uint8Array.fromBase64(base64)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d', {
        willReadFrequently: true,
      });
      canvas.drawImage(image, 0, 0);
      const hexAt = (x, y) => new Uint8Array(canvas.getImageData(x, y, 1, 1).data).toHex();
      return points.map(([x, y]) => `#${hexAt(x, y).slice(0, 6).toUpperCase()}`);
    },
    [png.toString('base64'), points],
  );
}

test('check 10: Picture gives a PNG of one repeat, and backing out changes nothing', async ({
  app,
}) => {
  const band = bandTurning('FFFF');
  await app.edit(band, 'Preview');
  await app.tap('Show 3 repeats', 'Share', 'Done');
  const { name, bytes } = await shared(app, 'Picture');
  expect(name).toBe('Test.png');
  expect(sizeOf(bytes)).toEqual([2 * 60, 4 * 72]);
  const goingUp = await hexesAt(
    app.page,
    bytes,
    [3, 2, 1, 0].map((row) => [14, row * 72 + 36]),
  );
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
  expect(sizeOf((await shared(app, 'Picture')).bytes)).toEqual([2400, 3420]);
});

test('the picture of a very long repeat has every stitch, in columns', async ({ app }) => {
  const band = randomBand(2, { cards: 8, packs: 3, picks: 395 });
  await app.edit(band, 'Preview');
  const { bytes } = await shared(app, 'Picture');
  // Left of each stitch's centre, clear of its line of light.
  const points = pictureLayout(8, 395).columns.flatMap(({ first, last, box }) =>
    range(0, last - first).flatMap((row) =>
      range(0, 7).map((card) => [
        box.x + ((card + 0.14) * box.width) / 8,
        box.y + box.height * (1 - (row + 0.5) / (last - first + 1)),
      ]),
    ),
  );
  const hexes = band.design.palette.map(({ hex }) => hex);
  const woven = new SimpleLoom(band.design).shown(395).map(({ colours }) => colours);
  const drawn = (await hexesAt(app.page, bytes, points)).map((hex) => hexes.indexOf(hex));
  expect(drawn.join('')).toBe(woven.join(''));
});

test('a file that cannot be made gets a toast, and can be tried again', async ({ app, page }) => {
  await app.edit(bandTurning('F'), 'Preview');
  await page.route('**/*.ttf', (route) => route.fulfill({ body: 'not a font' }), { times: 1 });
  await app.tap('Share', 'PDF');
  await expect(app.text('Could not create file, try again')).toBeVisible();
  expect((await shared(app, 'PDF')).name).toBe('Test.pdf');
});
