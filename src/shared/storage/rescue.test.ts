import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { seeded } from '../../../testing/bands';
import { contentsOf, databaseOf } from '../../../testing/browserDatabase';
import * as damage from '../../../testing/damage';
import { expoDatabase, openNodeRepository } from '../../../testing/nodeDatabase';
import { weaveAt } from '../../../testing/weaves';
import { databaseFiles } from '../platform/databaseFiles';
import { range } from '../weaving/lists';
import { NewerFormat } from './migrations';
import { connectSound, DamagedFile, RESCUE_NOTE } from './rescue';

const phone = vi.hoisted(() => ({ folder: '', steps: Infinity, open: [], values: new Map() }));

/** Each call counts as a step, and the process is dead once they run out. */
function mortal(calls) {
  const step =
    (call) =>
    async (...what) => {
      if (phone.steps-- <= 0) throw new Error('Killed');
      return call(...what);
    };
  return Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, name === 'sqlite' ? call : step(call)]),
  );
}

function connectTo(name) {
  const database = expoDatabase(path.join(phone.folder, name));
  phone.open.push(database);
  return Object.assign(database, mortal(database));
}

vi.mock('@dr.pogodin/react-native-fs', async () =>
  mortal((await import('../../../testing/nodeFiles')).nodeFiles),
);
vi.mock('expo-sqlite', () => ({
  get defaultDatabaseDirectory() {
    return phone.folder;
  },
  openDatabaseAsync: async (name) => connectTo(name),
}));

const device = {
  connect: async () => connectTo('bands.db'),
  openInMemory: async (bytes) => expoDatabase(':memory:', bytes),
  files: databaseFiles,
  values: phone.values,
};

const root = fs.mkdtempSync(path.join(tmpdir(), 'quarter-turn-'));
afterAll(() => fs.rmSync(root, { recursive: true }));
const fileAt = (name) => fs.readFileSync(path.join(phone.folder, name));
const kept = () => fs.readdirSync(phone.folder).filter((name) => /^damaged.*db$/.test(name));

/** The next start finds the files as they are now, with nothing written on the way out. */
function kill() {
  const folder = fs.mkdtempSync(path.join(root, 'phone-'));
  if (phone.folder) fs.cpSync(phone.folder, folder, { recursive: true });
  for (const { sqlite } of phone.open.splice(0)) if (sqlite.isOpen) sqlite.close();
  if (phone.folder) fs.rmSync(phone.folder, { recursive: true });
  Object.assign(phone, { folder, steps: Infinity });
}

function install(file, log?) {
  kill();
  for (const name of fs.readdirSync(phone.folder)) fs.rmSync(path.join(phone.folder, name));
  phone.values.clear();
  fs.writeFileSync(path.join(phone.folder, 'bands.db'), file);
  if (log) fs.writeFileSync(path.join(phone.folder, 'bands.db-wal'), log);
}

/** Starts the app, and makes this choice if it asks. */
async function start(choice = 'rescue') {
  let asked = false;
  const database = await connectSound(device).catch(async (error) => {
    if (!(error instanceof DamagedFile)) throw error;
    asked = true;
    await error.choices[choice]();
    return connectSound(device);
  });
  const repository = await openNodeRepository(database);
  const ids = (await repository.listBands()).map(({ id }) => id);
  const bands = await Promise.all(ids.map(repository.getBand));
  const sessions = (await Promise.all(ids.map(repository.getSession))).filter(Boolean);
  return { asked, repository, bands, sessions, note: phone.values.get(RESCUE_NOTE) };
}

const byId = (list) => Object.fromEntries(list.map((each) => [each.bandId ?? each.id, each]));
const library = await damage.library();
const format1 = damage.format1Library();
const TABLES = ['bands', 'cards', 'packs', 'picks', 'sessions'];

describe.each([
  [1, format1, await contentsOf(format1)],
  [2, library.bytes, library],
])('format %d', (_, bytes, before) => {
  /** What comes back is as it was, what does not is told, and the file is kept as it was. */
  async function rescued(file) {
    install(file);
    const after = await start();
    for (const [kind, noun] of [
      ['bands', 'band'],
      ['sessions', 'weave'],
    ]) {
      const was = byId(before[kind]);
      for (const [id, now] of Object.entries(byId(after[kind]))) expect(now).toEqual(was[id]);
      const lost = before[kind].length - after[kind].length;
      const told = new RegExp(`\n(${lost} |At least \\d+ |Any other )${noun}s? could not be read`);
      if (lost > 0) expect(after.note).toMatch(told);
    }
    expect(after.asked).toBe(after.bands.length < before.bands.length);
    if (after.note) expect(fileAt('damaged-1.db').equals(file)).toBe(true);
    return after;
  }

  it('leaves a sound file where it is', async () => {
    expect((await rescued(bytes)).note).toBeUndefined();
    expect(kept()).toEqual([]);
  });

  it.each([
    ['its header destroyed', damage.headerDestroyed(bytes)],
    ['its first page zeroed', damage.zeroed(bytes, 1)],
    ['the index of bands zeroed', damage.rootZeroed(bytes, 'sqlite_autoindex_bands_1')],
    ['the index of weaves zeroed', damage.rootZeroed(bytes, 'sqlite_autoindex_sessions_1')],
    [
      'a column misspelt',
      Buffer.from(bytes.toString('latin1').replace('holes T', 'hole5 T'), 'latin1'),
    ],
    ['a version of 0', Buffer.from(bytes).fill(0, 60, 64)],
    ['a senseless version', Buffer.from(bytes).fill(77, 60, 64)],
  ])('loses nothing with %s', async (_, file) => {
    expect((await rescued(file)).note).toBe(
      `${before.bands.length} bands and ${before.sessions.length} weaves came back.\nNothing was lost.`,
    );
  });

  it('opens every band without its weaves, to edit, weave and delete', async () => {
    const { repository, bands, note } = await rescued(damage.tableZeroed(bytes, 'sessions'));
    expect(bands).toHaveLength(before.bands.length);
    expect(note).toContain(`${before.sessions.length} weaves could not be read: “`);
    const band = { ...byId(bands)[before.sessions[0].bandId], name: 'Edited' };
    await repository.saveBand(band);
    await repository.saveSession(weaveAt(band, 3));
    await repository.deleteBand(before.sessions[1].bandId);
    kill();
    const later = await start();
    expect(later.bands).toHaveLength(bands.length - 1);
    expect(later.bands).toContainEqual(band);
    expect(later.sessions).toEqual([weaveAt(band, 3)]);
    expect(kept()).toEqual(['damaged-1.db']);
  });

  it.each(TABLES)('loses only what a zeroed page of %s held', async (table) => {
    const pages = damage.pagesOf(bytes, table);
    const { bands, sessions } = await rescued(damage.zeroed(bytes, pages[1] ?? pages[0]));
    const left = (table === 'sessions' ? sessions : bands).length;
    expect(left).toBeLessThan(before[table === 'sessions' ? 'sessions' : 'bands'].length);
    expect(left > 0).toBe(pages.length > 1);
  });

  it.each(['bands', 'sessions'])('finds the rows of %s without its root page', async (table) => {
    const { note } = await rescued(damage.rootZeroed(bytes, table));
    expect(note).toContain('Nothing was lost.');
  });

  // These keep a row in the root page between each two of their other pages.
  it.each(['cards', 'picks'])('loses only the bands in the root page of %s', async (table) => {
    const { bands } = await rescued(damage.rootZeroed(bytes, table));
    const rowsInRoot = damage.pagesOf(bytes, table).length - 2;
    expect(before.bands.length - bands.length).toBeLessThanOrEqual(rowsInRoot);
  });

  it('keeps most with a page cut off the end', async () => {
    const { bands } = await rescued(damage.cutShort(bytes));
    expect(bands.length).toBeGreaterThan(before.bands.length / 2);
  });

  it.each(range(1, 15))('gives whole bands and named losses after damage %d', async (seed) => {
    const random = seeded(seed);
    const below = (limit) => Math.floor(random() * limit);
    let file = Buffer.from(bytes);
    for (let left = 1 + below(3); left > 0; left--) {
      const at = below(file.length / damage.PAGE) * damage.PAGE;
      const page = file.subarray(at, at + damage.PAGE);
      const kind = below(3);
      if (kind === 0) page.fill(0);
      else if (kind === 1) page.set(page.map(() => below(256)));
      else file = file.subarray(0, file.length - below(file.length / 2));
    }
    await rescued(file);
  });
});

it.each(fs.readdirSync('testing/formats').filter((name) => name.endsWith('.db')))(
  'rescues all of %s from under a destroyed header',
  async (name) => {
    const file = fs.readFileSync(`testing/formats/${name}`);
    install(damage.headerDestroyed(file));
    expect(await start()).toMatchObject(await contentsOf(file));
  },
);

it('keeps every band when the page cut off held only weaves', async () => {
  install(damage.cutShort(library.bytes));
  expect(await start()).toMatchObject({
    asked: false,
    note: '40 bands and 5 weaves came back.\n1 weave could not be read: “Band 6”.',
  });
});

it.each([
  ['are known', (file) => file, 20],
  ['have lost their list', (file) => damage.zeroed(file, file.readUInt32BE(32)), 0],
  ['have lost their header', damage.headerDestroyed, 0],
])('brings no deleted weave back from free pages that %s', async (_, harm, weaves) => {
  const { bands } = library;
  const sql = 'DELETE FROM sessions WHERE rowid > 20';
  const file = await databaseOf({ bands, sessions: bands.map((band) => weaveAt(band, 12)), sql });
  install(harm(damage.rootZeroed(file, 'sessions')));
  const { sessions } = await start();
  expect(sessions).toHaveLength(weaves);
});

it('writes nothing until the weaver chooses, and never keeps one file over another', async () => {
  const first = damage.lastPageZeroed(library.bytes, 'cards');
  install(first);
  await expect(connectSound(device)).rejects.toThrow(DamagedFile);
  kill();
  expect(fileAt('bands.db').equals(first)).toBe(true);
  expect(await start('startAfresh')).toMatchObject({ asked: true, bands: [], note: '' });
  kill();
  expect(await start()).toMatchObject({ asked: false, bands: [] });

  await phone.open.at(-1).closeAsync();
  fs.writeFileSync(path.join(phone.folder, 'bands.db'), damage.NO_DATABASE);
  expect(await start('startAfresh')).toMatchObject({ asked: true, bands: [] });
  expect(kept().map((name) => fileAt(name).toString('hex'))).toEqual(
    [first, damage.NO_DATABASE].map((file) => file.toString('hex')),
  );
});

it('does not touch a damaged file from a newer version', async () => {
  const file = damage.cutShort(await databaseOf({ ...library, sql: 'PRAGMA user_version = 99' }));
  install(file);
  await expect(start()).rejects.toThrow(NewerFormat);
  expect(fileAt('bands.db').equals(file)).toBe(true);
  expect(kept()).toEqual([]);
});

const MOVE_ON = 'UPDATE sessions SET current_pick = 13';

it.each([
  ['the header destroyed', damage.headerDestroyed],
  ['a page zeroed', (file) => damage.zeroed(file, 3)],
  ['the end cut off', damage.cutShort],
])('takes the last picks from the log, and keeps it, with %s', async (_, harm) => {
  const { file, log } = damage.killedAfter(library.bytes, MOVE_ON);
  // The log holds the weaves' pages, so the index is what makes the last case a rescue.
  const harmed = damage.zeroed(harm(file), 8);
  install(harmed, log);
  const { sessions } = await start();
  expect(sessions.map(({ currentPick }) => currentPick)).toEqual(Array(6).fill(13));
  expect(fileAt('damaged-1.db').equals(harmed)).toBe(true);
  expect(fileAt('damaged-1.db-wal').equals(log)).toBe(true);
});

it.each(['rescue', 'startAfresh'])(
  'loses nothing to a kill at any step of %s',
  async (choice) => {
    const bands = library.bands.slice(0, 2);
    const sql = "UPDATE bands SET palette = '[]' WHERE id = 'band2'";
    const sound = await databaseOf({ bands, sessions: library.sessions.slice(0, 1), sql });
    const { file, log } = damage.killedAfter(sound, MOVE_ON);
    const harmed = damage.zeroed(file, 3);
    let steps = 0;
    for (let finished = false; !finished; steps++) {
      install(harmed, log);
      phone.steps = steps;
      finished = await start(choice).then(Boolean, () => false);
      kill();
      const after = await start(choice);
      if (choice === 'rescue' || after.bands.length > 0) {
        expect(after).toMatchObject({ bands: [bands[0]], sessions: [{ currentPick: 13 }] });
        expect(after.note).toContain('1 band could not be read: “Band 2”.');
      }
      expect(kept()).toHaveLength(1);
      expect(fileAt(kept()[0]).equals(harmed)).toBe(true);
      expect(fileAt(`${kept()[0]}-wal`).equals(log)).toBe(true);
    }
    expect(steps).toBeGreaterThan(20);
  },
  60_000,
);
