import { randomBand } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { Driver } from '../testing/driver';
import { expect, test } from './app';
import { watchStorage } from './watchStorage';

const band = { ...randomBand(1, { cards: 24, packs: 6, picks: 40 }), name: 'Test' };

/** Runs in SQLite's worker. Files may grow so many more times; then it throws as Chromium does. */
function leaveRoomFor(writes) {
  const { prototype } = FileSystemSyncAccessHandle;
  const write = (self.realWrite ??= prototype.write);
  prototype.write = function (bytes, { at }) {
    const grows = at + bytes.byteLength > this.getSize();
    if (grows && writes-- <= 0) throw new DOMException('No space', 'QuotaExceededError');
    return write.call(this, bytes, { at });
  };
}

const SAVES = {
  Next: {
    reach: ['Weave', /^Continue/],
    taps: () => ['Next'],
    count: ({ sessions }) => sessions[0].currentPick,
  },
  'an edit': {
    reach: ['Test', 'Turning'],
    taps: () => ['Insert pick'],
    count: ({ bands }) => bands[0].design.packs[0].turns.length,
  },
  'a duplicate': {
    reach: [],
    // Of the newest copy, since the older rows leave the screen.
    taps: (done) => [
      `Options for ${['Test', 'Test copy'][done] ?? `Test copy ${done}`}`,
      'Duplicate',
    ],
    count: ({ bands }) => bands.length,
  },
};

for (const [kind, { reach, taps, count }] of Object.entries(SAVES)) {
  test(`Retry saves ${kind}, wherever in its writing the disk filled`, async ({ page }) => {
    // Not the fixture, since expo-sqlite's worker reports some of the refusals as errors.
    const app = new Driver(page);
    const storage = await watchStorage(page);
    const contents = { bands: [band], sessions: [weaveAt(band)] };
    await app.openWith(contents);
    await app.tap(...reach);
    let room = 0;
    for (; ; room++) {
      await page.workers()[0].evaluate(leaveRoomFor, room);
      await app.tap(...taps(room));
      await storage.settled();
      if (!(await app.text('Could not save').count())) break;
      await page.workers()[0].evaluate(leaveRoomFor, Infinity);
      await app.tap('Retry');
      await expect(app.text('Could not save'), `room for ${room}`).toHaveCount(0);
      expect(count(await app.stored()), `room for ${room}`).toBe(count(contents) + room + 1);
    }
    expect(room).toBeGreaterThan(5);
    await app.open();
    expect(count(await app.stored())).toBe(count(contents) + room + 1);
  });
}
