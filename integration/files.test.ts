import { readFileSync } from 'node:fs';
import { bandTurning } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { phone } from './phone';

const DRAFT = readFileSync('testing/tdd/made-up-five-packs.tdd');
const band = { ...bandTurning('FFBB'), name: 'Åse’s 帯' };

describe('opening a file', () => {
  beforeEach(async () => {
    await phone.launch();
    await phone.tap('Open a file');
  });

  test('any type can be picked, and the band outlasts a force-quit', async () => {
    expect(phone.filePicker.asked).toEqual({ mimeTypes: ['*/*'] });
    // iOS cannot open a modal while its picker closes.
    await phone.filePicker.choose(DRAFT);
    expect(phone.modals).toHaveLength(0);
    expect(phone.says('Added 1 band.')).toBe(true);
    await phone.forceQuit();
    await phone.launch();
    expect(phone.shows('Five packs')).toBe(true);
  });

  test('Cancel changes nothing', async () => {
    await phone.filePicker.cancel();
    expect([phone.says('No bands yet'), phone.shows('Dismiss')]).toEqual([true, false]);
  });

  test('a file over 50 MB is not read', async () => {
    await phone.filePicker.choose(DRAFT, 50_000_001);
    expect([phone.says('over 50 MB'), phone.filePicker.reads]).toEqual([true, 0]);
  });

  test('a failure to read or to save is reported, and the next try works', async () => {
    await phone.filePicker.choose(new Error('java.io.FileNotFoundException'));
    expect(phone.says('could not be read')).toBe(true);
    phone.storage.full = true;
    await phone.tap('Open a file');
    await phone.filePicker.choose(DRAFT);
    expect([phone.says('could not be saved'), phone.says('No bands yet')]).toEqual([true, true]);
    phone.storage.full = false;
    await phone.tap('Open a file');
    await phone.filePicker.choose(DRAFT, 0);
    expect(phone.shows('Five packs')).toBe(true);
  });
});

describe('sharing', () => {
  beforeEach(() => phone.launchWith({ bands: [band], sessions: [weaveAt(band, 12)] }));

  test('a band file has the band and not its weave', async () => {
    await phone.tap(band.name, 'Preview', 'Share', 'Band file');
    const { name, type, bytes } = phone.shareSheet.offered;
    expect([name, type]).toEqual([`${band.name}.json`, 'application/json']);
    expect(JSON.parse(bytes).bands).toEqual([band]);
  });

  test('a backup brings back a deleted band at its pick', async () => {
    await phone.tap('Settings', 'Back up everything');
    const { name, bytes } = phone.shareSheet.offered;
    expect(name).toMatch(/^Quarter Turn backup \d{4}-\d\d-\d\d\.json$/);
    await phone.shareSheet.send();
    expect(phone.says('The backup holds 1 band and 1 weave')).toBe(true);

    await phone.tap('Bands', `Options for ${band.name}`, 'Delete', 'Delete', 'Open a file');
    await phone.filePicker.choose(bytes);
    await phone.tap('Weave');
    expect(phone.shows('Continue pick 12')).toBe(true);
  });

  test('a backup that is cancelled or fails does not say that it was made', async () => {
    await phone.tap('Settings', 'Back up everything');
    await phone.shareSheet.cancel();
    expect([phone.says('Could not create'), phone.says('backup holds')]).toEqual([false, false]);
    await phone.tap('Back up everything');
    await phone.shareSheet.fail();
    expect([phone.says('Could not create'), phone.says('backup holds')]).toEqual([true, false]);
  });
});
