import { bandTurning } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { expect, test } from './app';
import { watchStorage } from './watchStorage';

const band = bandTurning('FFFF');
band.warp.lengthCm = 4;
const contents = { bands: [band], sessions: [weaveAt(band, 20)] };
const TO_LOOM = ['Weave', /^Continue/];
const TO_SLIP = ['Test', 'Preview', 'Warp slip'];

const sees = (taps, name) => async (app) => {
  await app.tap(...taps);
  await expect(app.find(name)).toBeVisible();
};
const holds = (taps, field, value) => async (app) => {
  await app.tap(...taps);
  await expect(app.field(field)).toHaveValue(value);
};
const types =
  (taps, field, value, ...then) =>
  async (app) => {
    await app.tap(...taps);
    await app.field(field).fill(value);
    await app.tap(...then);
  };
const taps =
  (...names) =>
  (app) =>
    app.tap(...names);

/** For each kind of write: making it, seeing it from the Bands tab, and any other start. */
const WRITES = {
  'a new band': [(app) => app.createBand('New', 4), sees([], 'New')],
  'an edit': [taps('Test', 'Card 1 slant'), sees(['Test'], 'Card 1 slant, Z')],
  'a rename': [types(['Options for Test', 'Rename'], 'Name', 'Belt', 'Save'), sees([], 'Belt')],
  'a duplicate': [taps('Options for Test', 'Duplicate'), sees([], 'Test copy')],
  'a deletion': [taps('Options for Test', 'Delete', 'Delete'), sees([], 'No bands yet')],
  'the warp slip': [types(TO_SLIP, 'Loom waste', '70'), holds(TO_SLIP, 'Loom waste', '70')],
  'a new weave': [
    taps('Test', 'Preview', 'Start weaving'),
    sees(['Weave'], 'Continue pick 1 of 20'),
    { bands: [band], sessions: [] },
  ],
  Next: [
    taps(...TO_LOOM, 'Next'),
    sees(TO_LOOM, 'Pick 2'),
    { bands: [band], sessions: [weaveAt(band)] },
  ],
  Back: [taps(...TO_LOOM, 'Back'), sees(TO_LOOM, 'Pick 19')],
  'a reversal': [
    taps(...TO_LOOM, 'Pack 1 twist', 'Reverse now', 'Apply'),
    sees(TO_LOOM, 'Pack 1, back'),
  ],
  Finish: [taps(...TO_LOOM, 'Finish'), sees(['Weave'], 'Start from a band')],
  'a setting': [types(['Settings'], 'Twist limit', '9'), holds(['Settings'], 'Twist limit', '9')],
};

async function backToBands(app) {
  while (await app.control('Go back').count()) await app.tap('Go back');
  await app.tap('Bands');
}

for (const [kind, [write, see, start = contents]] of Object.entries(WRITES)) {
  test(`${kind} that fails to save is kept until Retry saves it`, async ({ app, page }) => {
    const storage = await watchStorage(page);
    await app.openWith(start);
    await storage.setFailing(true);
    await write(app);
    await expect(app.text('Could not save')).toBeVisible();
    await backToBands(app);
    await see(app);
    await app.tap('Retry');
    await expect(app.text('Could not save')).toBeVisible();
    expect(await app.stored()).toEqual(start);

    await storage.setFailing(false);
    await app.tap('Retry');
    await expect(app.text('Could not save')).toHaveCount(0);
    await app.open();
    await see(app);
  });
}
