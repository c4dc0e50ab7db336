// Draws the app icon into assets/. Run with `npx tsx scripts/drawIcon.ts`.
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';

const LINEN = '#F6F1E7';
const WALNUT = '#33291F';
const YARNS = ['#2F5D8A', '#D9A441', '#9C3D2E', '#3F6B4A'];
// At this tilt each thread clears the neighbouring hole.
const TILT = 24;

const HOLES = YARNS.map((colour, index) => {
  const angle = ((225 + 90 * index + TILT) * Math.PI) / 180;
  return { colour, x: 37 * Math.cos(angle), y: 37 * Math.sin(angle) };
});

const stroke = (path: string, colour: string, width: number, cap = 'round'): string =>
  `<path d="${path}" stroke="${colour}" stroke-width="${width}" stroke-linecap="${cap}"/>`;

/**
 * A card 100 units wide about the origin. Its threads come from behind and leave in front.
 * With one `yarn` colour for all, a gap parts them from the card.
 */
function card(ink: string, gap: string, yarn?: string): string {
  const thread = (from: number, to: number, y: number, colour: string): string => {
    const plies = Array.from(
      { length: (to - from) / 8 },
      (_, i) => `M${from + 8 * i} ${y + 4}l6 -8`,
    );
    return (
      stroke(`M${from} ${y}H${to}`, yarn ?? colour, 8) + stroke(plies.join(''), gap, 0.7, 'butt')
    );
  };
  return [
    ...HOLES.map(({ x, y, colour }) => thread(x - 160, x, y, colour)),
    `<rect x="-50" y="-50" width="100" height="100" rx="13" fill="${ink}" transform="rotate(${TILT})"/>`,
    ...HOLES.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="11" fill="${gap}"/>`),
    ...HOLES.map(({ x, y }) => (yarn ? stroke(`M${x} ${y}h160`, gap, 12) : '')),
    ...HOLES.map(({ x, y, colour }) => thread(x - 2, x + 160, y, colour)),
  ].join('');
}

const fill = (paint: string): string =>
  `<rect x="-200" y="-200" width="400" height="400" ${paint}/>`;
const threaded = card(WALNUT, LINEN);
const onLinen = fill(`fill="${LINEN}"`) + threaded;
// A themed Android icon keeps only the alpha channel, so the gaps are cut out.
const stencil = `<mask id="card">${card('#fff', '#000', '#fff')}</mask>${fill('mask="url(#card)"')}`;

// Android's launchers promise only a circle 66/108 of the picture wide; the card's diagonal is 131.
const ADAPTIVE_SPAN = 220;
const PICTURES = [
  { file: 'icon.png', pixels: 1024, span: 160, body: onLinen },
  { file: 'adaptive-icon.png', pixels: 1024, span: ADAPTIVE_SPAN, body: threaded },
  { file: 'monochrome-icon.png', pixels: 1024, span: ADAPTIVE_SPAN, body: stencil },
  { file: 'favicon.png', pixels: 96, span: 132, body: onLinen },
];

async function draw(): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? ['/usr/bin/chromium'].find(existsSync);
  const browser = await chromium.launch({ executablePath });
  try {
    for (const { file, pixels, span, body } of PICTURES) {
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      const viewBox = `${-span / 2} ${-span / 2} ${span} ${span}`;
      await page.setContent(
        `<svg style="position:fixed;inset:0" viewBox="${viewBox}">${body}</svg>`,
      );
      await page.screenshot({ path: `assets/${file}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void draw();
