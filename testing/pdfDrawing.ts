import { range } from '../src/shared/weaving/lists';
import { openPdf, pdfjs } from './pdfPages';
import { SimpleLoom } from './simpleLoom';

const PIXELS_A_POINT = 4;
// Across and up a cell. A stitch climbs a pick across its card, and so leaves one top corner to
// the next pick's thread: the two upper points tell its slant.
const PROBES = [
  [0.5, 0.5],
  [0.2, 0.92],
  [0.8, 0.92],
];

/** Calls `visit` for each drawing step of a page, with the box that a shape then has on it. */
async function walk(page, visit) {
  const { OPS, Util } = await pdfjs();
  const names = Object.fromEntries(Object.entries(OPS).map(([name, code]) => [code, name]));
  const { fnArray, argsArray } = await page.getOperatorList();
  const matrices = [page.getViewport({ scale: 1 }).transform];
  const placed = ([x0, y0, x1, y1]) => {
    const [a, , , d, e, f] = matrices.at(-1);
    const [left, top, right, bottom] = Util.normalizeRect([
      a * x0 + e,
      d * y0 + f,
      a * x1 + e,
      d * y1 + f,
    ]);
    return { left, top, right, bottom };
  };
  for (const [at, code] of fnArray.entries()) {
    if (code === OPS.save) matrices.push(matrices.at(-1));
    if (code === OPS.restore) matrices.pop();
    if (code === OPS.transform) matrices.push(Util.transform(matrices.pop(), argsArray[at]));
    await visit(names[code], argsArray[at], placed, names[fnArray[at - 1]]);
  }
}

async function pagesOf(pdf) {
  return Promise.all(range(1, pdf.numPages).map((number) => pdf.getPage(number)));
}

/** Where each picture lies, and between which shares of its width it has ink. */
export async function picturesIn(bytes) {
  const pictures = [];
  for (const page of await pagesOf(await openPdf(bytes))) {
    await walk(page, async (step, args, placed) => {
      if (step !== 'paintImageXObject') return;
      const store = args[0].startsWith('g_') ? page.commonObjs : page.objs;
      const { width, height, data } = await new Promise((got) => store.get(args[0], got));
      const channels = data.length / (width * height);
      const inked = range(0, width - 1).filter((x) =>
        range(0, height - 1).some((y) => data[(y * width + x) * channels + 1] < 200),
      );
      const ink = { inkFrom: inked[0] / width, inkTo: (inked.at(-1) + 1) / width };
      pictures.push({ ...placed([0, 0, 1, 1]), ...ink });
    });
  }
  return pictures;
}

/**
 * The repeat as pdf.js paints it, pick 1 first: for each card, the colour at its probes. The strips
 * are the only shapes that are clipped, and their cells are 10 wide to 12 high.
 */
export async function repeatIn(bytes, { cards }) {
  const pdf = await openPdf(bytes);
  const rows = [];
  for (const page of await pagesOf(pdf)) {
    const strips = [];
    await walk(page, (step, args, placed, before) => {
      if (step === 'constructPath' && before === 'clip') strips.push(placed(args[2]));
    });
    if (strips.length === 0) continue;
    const viewport = page.getViewport({ scale: PIXELS_A_POINT });
    const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
    await page.render({ canvas, viewport }).promise;
    const { data, width } = context.getImageData(0, 0, canvas.width, canvas.height);
    const hexAt = (x, y) => {
      const at = 4 * (Math.floor(y * PIXELS_A_POINT) * width + Math.floor(x * PIXELS_A_POINT));
      return `#${Buffer.from(data.subarray(at, at + 3))
        .toString('hex')
        .toUpperCase()}`;
    };
    for (const { left, top, right, bottom } of strips) {
      const across = (right - left) / cards.length;
      const up = across * 1.2;
      for (let row = 0; row < Math.round((bottom - top) / up); row++) {
        const probed = (cardIndex) =>
          PROBES.map(([x, y]) => hexAt(left + (cardIndex + x) * across, bottom - (row + y) * up));
        rows.push(cards.map((_, cardIndex) => probed(cardIndex).join()));
      }
    }
  }
  return rows;
}

/** What `repeatIn` should find, by turning each card of a loom. */
export function wovenRepeat(design) {
  const picks = design.packs[0].turns.length;
  // Past the last pick, the picture takes each card to turn on the same way.
  const packs = design.packs.map((pack) => ({ ...pack, turns: pack.turns + pack.turns.at(-1) }));
  const loom = new SimpleLoom({ ...design, packs });
  const columns = design.cards.map((card) => loom.replay(card, picks + 1));
  const seen = (stitches, pickIndex) => {
    const [own, next] = [0, 1].map((on) => design.palette[stitches[pickIndex + on].colour].hex);
    return (stitches[pickIndex].angle === '/' ? [own, next, own] : [own, own, next]).join();
  };
  return range(0, picks - 1).map((pickIndex) => columns.map((column) => seen(column, pickIndex)));
}
