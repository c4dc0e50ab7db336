// Draws docs/images/screens.png from the running app: `npm start`, then `npx tsx` this file.
import { chromium } from '@playwright/test';
import { range } from '../src/shared/weaving/lists';
import { bandFromDraft } from '../testing/bands';
import { launchOptions, PHONE } from '../testing/chromium';
import { Driver } from '../testing/driver';

const half = [
  { holes: '2222', slant: 'Z', pack: 0 },
  { holes: '3333', slant: 'S', pack: 0 },
  ...range(0, 7).map((card) => ({
    holes: '00130013'.slice(3 - (card % 4), 7 - (card % 4)),
    slant: 'S',
    pack: 1,
  })),
];
const mirrored = half
  .toReversed()
  .map((card) => ({ ...card, slant: card.slant === 'S' ? 'Z' : 'S' }));
const diamonds = bandFromDraft({
  name: 'Woad diamonds',
  palette: ['#2F4F7F', '#F2E6C9', '#A23B2A', '#D9A441'],
  packs: ['Border', 'Pattern'],
  cards: [...half, ...mirrored],
  picks: [...'FFFFFFBBBBBBFFFFBBBB'].map((turn) => `F${turn}`),
});

async function takeScreenshots() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: PHONE });
  const app = new Driver(page, `http://localhost:${process.env.PORT ?? 8081}`);
  const shots = [];
  const shoot = async () => {
    await page.waitForTimeout(500);
    shots.push((await page.screenshot()).toString('base64'));
  };
  await app.edit(diamonds);
  await shoot();
  await app.tap('Turning', 'By card', 'Zoom out');
  await shoot();
  await app.tap('Reverse Border', 'Reverse for me');
  await shoot();
  await app.tap('Apply', 'Preview', 'Start weaving', 'By card');
  await app.jumpTo(47);
  await shoot();

  const images = shots.map((png) => `<img src="data:image/png;base64,${png}" style="margin:8px">`);
  await page.setViewportSize({
    width: (PHONE.width + 16) * shots.length,
    height: PHONE.height + 16,
  });
  await page.setContent(
    `<body style="margin:0;display:flex;background:#33291F">${images.join('')}`,
  );
  await page.screenshot({ path: 'docs/images/screens.png' });
  await browser.close();
}

void takeScreenshots();
