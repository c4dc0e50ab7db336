import { bandTurning, randomBand, seeded } from '../testing/bands';
import { TO_LOOM } from '../testing/driver';
import { expect, test } from './app';
import { watchStorage } from './watchStorage';

const TAPS = Number(process.env.TAPS ?? 600);
const ENTRIES = ['3', '12', '17', '40', '2,5', '', 'abc', 'Åse 🧶', '#aa33cc', '1.000'];
const TABS = ['Bands', 'Weave', 'Settings'];
const BAND_ROW = /, Edited /;
// A leg of the walk starts on each screen, since chance alone would miss some.
const STARTS = [
  ['Turning'],
  ['Preview', TO_LOOM],
  ['Preview', 'Warp slip'],
  ['Preview'],
  ['Threading'],
  ['Card 1 pack'],
  ...TABS.map((tab) => [tab]),
];

/** Runs in the page. Picks a kind of control first, so that grid cells do not get all the taps. */
async function tapSomething({ kindAt, oneAt, entry }) {
  const front = document.querySelector('[aria-modal="true"]') ?? document.body;
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const controls = [
    ...front.querySelectorAll('[role=button], [role=tab], [role=radio], [role=switch], input'),
  ].filter(
    (element) =>
      element.offsetParent && !element.closest('[aria-hidden=true], [aria-disabled=true]'),
  );
  const kinds = Object.entries(
    Object.groupBy(controls, (element) =>
      nameOf(element)
        .split(',')[0]
        .replace(/\d+|hole \w/g, ''),
    ),
  );
  // Leaving is rarer than the rest, or the walk would seldom get as far as the loom.
  const weighted = kinds.flatMap((kind) =>
    Array(
      /^(Go back|Delete|Options)/.test(kind[0])
        ? 1
        : /^(Preview|Start weaving|Continue)/.test(kind[0])
          ? 8
          : 3,
    ).fill(kind),
  );
  const [kind, alike] = weighted[kindAt % weighted.length];
  const element = alike[oneAt % alike.length];
  if (element.tagName === 'INPUT') {
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(element, entry);
    element.dispatchEvent(new Event('input', { bubbles: true }));
  } else {
    element.click();
  }
  await new Promise(requestAnimationFrame);
  return kind;
}

async function backToBands(app) {
  // In one step in the page, as a sheet may close by itself when its file is ready.
  const leave = (ways) => (ways[0]?.click(), ways.length);
  while (await app.control(/^(Done|Cancel|Go back)$/).evaluateAll(leave));
  await app.tap('Bands');
  // The walk may have deleted every band.
  if (await app.text('No bands yet').count()) {
    await app.createBand('Another', 3);
    await app.tap('Go back');
  }
}

/** The units, the weaves, and each band's threading, turning, warp slip and loom. */
async function shown(app) {
  const screens = [];
  const note = async (controls) =>
    screens.push(
      await controls.evaluateAll((all) =>
        all.map((one) => [one.ariaLabel ?? one.textContent, one.value]),
      ),
    );
  const { bands, sessions } = await app.stored();
  await app.tap('Settings');
  // Not its fields, which stay mounted and keep whatever was typed, refused or not.
  screens.push(await app.control('Inches').isChecked());
  await app.tap('Weave');
  await expect(app.control(/^Continue /)).toHaveCount(sessions.length);
  await app.tap('Bands');
  const rows = app.control(BAND_ROW);
  const count = bands.length;
  await expect(rows).toHaveCount(count);
  for (let row = 0; row < count; row++) {
    await note(rows.nth(row));
    await rows.nth(row).click();
    await note(app.control(/^(Card \d+ |Colour )/));
    await app.tap('Turning');
    await note(app.control(/^(Pick [1-6], |.* twist, )/));
    await app.tap('Preview', 'Warp slip');
    await note(app.field(/./));
    await app.tap('Go back', TO_LOOM);
    await note(app.find(/^Pick \d| twist, |, (forward|back)/));
    await app.tap('Go back', 'Go back');
  }
  return screens;
}

test(`a walk of ${TAPS} random taps ends with no error, and all that is shown is stored`, async ({
  app,
  page,
}) => {
  test.setTimeout(180_000 + TAPS * 200);
  const random = seeded(TAPS);
  const storage = await watchStorage(page);
  const bands = [
    bandTurning('F'.repeat(18), 'FB'.repeat(9)),
    randomBand(1, { cards: 20, packs: 6, picks: 12 }, 'six'),
  ];
  await app.openWith({ bands });
  const tapped = new Set();
  for (const start of STARTS) {
    if (!TABS.includes(start[0])) await app.control(BAND_ROW).first().click();
    await app.tap(...start);
    for (let tap = 0; tap < TAPS / STARTS.length; tap++) {
      const entry = ENTRIES[random(ENTRIES.length)];
      tapped.add(
        await page.evaluate(tapSomething, { kindAt: random(1e6), oneAt: random(1e6), entry }),
      );
    }
    await backToBands(app);
  }
  console.log(`The walk tapped ${tapped.size} kinds of control.`);
  expect(tapped.size).toBeGreaterThan(30);

  // Tall, so that the lists hold a row for every band.
  await page.setViewportSize({ width: 390, height: 4000 });
  await storage.settled();
  const before = await shown(app);
  await expect(app.text('Could not')).toHaveCount(0);
  await storage.settled();
  await app.open();
  expect(await shown(app)).toEqual(before);
});
