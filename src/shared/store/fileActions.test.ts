import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { installWith, randomLibrary, withoutIds } from '../../../testing/libraries';
import { nodeDatabase } from '../../../testing/nodeDatabase';
import { settled } from '../../../testing/openedStore';
import { seeds } from '../../../testing/randomWeaves';
import { weaveAt } from '../../../testing/weaves';
import { backupText, bandFileText } from '../files/libraryFile';
import { DEFAULT_SETTINGS } from '../storage/settings';
import { flipTurn } from '../weaving/pickEdits';
import { moveBy } from '../weaving/session';
import { changeBand, loadBand } from './bandActions';
import { changeSettings } from './settingsSlice';
import { moveOnLoom } from './weaveActions';

const band = bandTurning('FFB', 'BFF');
const edited = { ...band, design: flipTurn(band.design, 0, 0) };
const DRAFT = readFileSync('testing/tdd/made-up-five-packs.tdd');
const SETTINGS = { ...DEFAULT_SETTINGS, twistLimit: 7, units: 'in', newestPick: 'top' };
const namesIn = async (app) => (await app.stored()).map(({ band }) => band.name);

it('brings any library back whole into a fresh install, and only once', async () => {
  for (const seed of seeds(60)) {
    const library = randomLibrary(seed);
    const old = await installWith(library);
    old.dispatch(changeSettings(SETTINGS));
    const { text } = await old.backUp();

    const fresh = await installWith();
    expect((await fresh.open(text)).caution).toBe(false);
    expect((await fresh.open(text)).headline).toBe('Nothing new to add.');
    expect(withoutIds(await fresh.stored())).toEqual(withoutIds(library));
    expect(fresh.repository.getSettings()).toEqual(SETTINGS);
  }
});

it.each(['1', '1-weaves', '2'])('brings back all that %s.db holds', async (name) => {
  const database = nodeDatabase();
  const file = readFileSync(`testing/formats/${name}.db`);
  database.sqlite.deserialize(file);
  const [old, fresh] = [await installWith([], database), await installWith()];
  expect((await fresh.open((await old.backUp()).text)).caution).toBe(false);
  expect(withoutIds(await fresh.stored())).toEqual(withoutIds(await old.stored()));
});

it('changes nothing that is there, and adds nothing the second time', async () => {
  for (const seed of seeds(60)) {
    const own = randomLibrary(seed);
    const other = [...randomLibrary(seed + 1), ...own.slice(1), { band: own[0].band }];
    const text = backupText(other, DEFAULT_SETTINGS, []);
    const app = await installWith(own);
    await app.open(text);
    const once = await app.stored();
    expect(once.slice(0, own.length)).toEqual(own);
    await app.open(text);
    expect(await app.stored()).toEqual(once);
  }
});

it('knows a weave that has never been read back from storage', async () => {
  for (const seed of seeds(30)) {
    const app = await installWith(randomLibrary(seed));
    for (const id in app.getState().library.summaries) {
      await app.dispatch(loadBand(id));
      app.dispatch(moveOnLoom(id, (weave) => moveBy(weave, 2)));
    }
    expect((await app.open((await app.backUp()).text)).headline).toBe('Nothing new to add.');
  }
});

it('adds a band that differs as a copy, and skips one that differs only by its weave here', async () => {
  const app = await installWith([{ band, weave: weaveAt(band, 9) }]);
  expect((await app.open(bandFileText(band))).detail).toBe('1 band is already here, unchanged.');
  expect((await app.open(bandFileText(edited))).detail).toContain('“Test copy” is a copy');
  await app.open(bandFileText({ ...band, warp: { ...band.warp, lengthCm: 90 } }));
  expect(await namesIn(app)).toEqual(['Test', 'Test copy', 'Test copy 2']);
});

it('keeps both places when the same band is on another pick', async () => {
  const app = await installWith([{ band, weave: weaveAt(band, 9) }]);
  await app.open(backupText([{ band, weave: weaveAt(band, 5) }], DEFAULT_SETTINGS, []));
  const places = (await app.stored()).map(({ band, weave }) => [band.name, weave.currentPick]);
  expect(places).toEqual([
    ['Test', 9],
    ['Test copy', 5],
  ]);
});

it('knows a draft again after it is given a length, but not after an edit', async () => {
  const app = await installWith();
  await app.open(DRAFT);
  const [id] = Object.keys(app.getState().library.summaries);
  const { design, warp } = await app.dispatch(loadBand(id));
  app.dispatch(changeBand(id, { warp: { ...warp, lengthCm: 90 } }));
  expect((await app.open(DRAFT)).headline).toBe('Nothing new to add.');
  app.dispatch(changeBand(id, { design: flipTurn(design, 0, 0) }));
  await app.open(DRAFT);
  await app.open(DRAFT);
  expect(await namesIn(app)).toEqual(['Five packs', 'Five packs copy']);
});

it.each([
  ['has a band', [{ band: edited }], {}],
  ['has chosen a setting', [], { defaultTakeUp: 20 }],
])('only offers a backup’s settings to a weaver who %s', async (_, entries, change) => {
  const app = await installWith(entries);
  app.dispatch(changeSettings(change));
  const report = await app.open(backupText([{ band }], SETTINGS, []));
  expect(report.settingsOnOffer).toEqual(SETTINGS);
  expect(app.getState().settings).toEqual({ ...DEFAULT_SETTINGS, ...change });
});

it('backs up a change that could not be saved', async () => {
  const database = nodeDatabase();
  const app = await installWith([{ band }], database);
  await app.dispatch(loadBand('band'));
  database.sqlite.exec('PRAGMA query_only = ON');
  app.dispatch(changeBand('band', { name: 'Unsaved' }));
  await settled();
  expect(app.getState().notices.saveFailed).toBe(true);
  expect(JSON.parse((await app.backUp()).text).bands[0].name).toBe('Unsaved');
});

it('names what a backup could not read, when it is made and when it is opened', async () => {
  const database = nodeDatabase();
  const lost = { ...band, id: 'lost', name: 'Lost' };
  const app = await installWith([{ band, weave: weaveAt(band) }, { band: lost }], database);
  database.sqlite.exec(
    `UPDATE sessions SET history = '{'; DELETE FROM cards WHERE band_id = 'lost'`,
  );
  const { text, report } = await app.backUp();
  for (const { detail, caution } of [report, await (await installWith()).open(text)]) {
    expect(caution).toBe(true);
    expect(detail).toContain('The weave of “Test” could not be read');
    expect(detail).toContain('“Lost” could not be read');
  }
});

it('adds nothing if any one write fails', async () => {
  const entries = [{ band, weave: weaveAt(band) }, { band: edited }];
  const text = backupText(entries, SETTINGS, []);
  for (let failing = 1; ; failing++) {
    const database = nodeDatabase();
    const app = await installWith([], database);
    const { runAsync } = database;
    let writes = 0;
    database.runAsync = (...call) =>
      ++writes === failing ? Promise.reject(new Error('Disk full')) : runAsync(...call);
    const { headline } = await app.open(text);
    if (writes < failing)
      return expect([headline, failing > 10]).toEqual(['Added 2 bands and 1 weave.', true]);
    expect([headline, await app.stored()]).toEqual(['Nothing was added.', []]);
    expect(app.getState()).toMatchObject({ settings: DEFAULT_SETTINGS });
    expect(app.getState().library.summaries).toEqual({});
  }
});
