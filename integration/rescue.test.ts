import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as damage from '../testing/damage';
import { phone } from './phone';

const pathOf = (name) => path.join(phone.storage.folder, name);
const keptAs = (name, bytes) => readFileSync(pathOf(name)).equals(bytes);

async function launchDamaged(harm) {
  const file = harm((await damage.library()).bytes);
  writeFileSync(pathOf('bands.db'), file);
  await phone.launch();
  return file;
}

const lostBands = (bytes) => damage.lastPageZeroed(bytes, 'cards');

test('lost weaves are told until the weaver has seen it, and the last pick in the log is kept', async () => {
  const { bytes } = await damage.library();
  const sql = "UPDATE sessions SET current_pick = 13 WHERE band_id = 'band1'";
  const { file, log } = damage.killedAfter(bytes, sql);
  writeFileSync(pathOf('bands.db-wal'), log);
  const harmed = await launchDamaged(() => damage.cutShort(file));
  expect(keptAs('damaged-1.db', harmed)).toBe(true);
  expect(keptAs('damaged-1.db-wal', log)).toBe(true);

  await phone.forceQuit();
  await phone.launch();
  expect(phone.says('1 weave could not be read: “Band 6”.')).toBe(true);
  await phone.tap('Done');
  await phone.forceQuit();
  await phone.launch();
  await phone.tap('Weave', 'Continue pick 13');
  expect(phone.shows('Pick 13')).toBe(true);
});

test('a copy can be shared, cancelled or fail, and a rescue follows', async () => {
  const file = await launchDamaged(lostBands);
  for (const [answer, failed] of [
    ['cancel', false],
    ['fail', true],
    ['send', false],
  ]) {
    await phone.tap('Share a copy of the file');
    expect(phone.shareSheet.offered.name).toBe('Damaged bands.db');
    expect(phone.shareSheet.offered.bytes.equals(file)).toBe(true);
    await phone.shareSheet[answer]();
    expect(phone.says('Could not create file')).toBe(failed);
  }
  await phone.remakeActivity();
  expect(phone.storage.connections.size).toBe(1);
  await phone.tap('Rescue what can be read');
  expect(phone.says('35 bands and 4 weaves came back.')).toBe(true);
  expect(keptAs('damaged-1.db', file)).toBe(true);
});

test('a rescue on a full phone says so, and Retry finishes it', async () => {
  await launchDamaged(lostBands);
  phone.storage.full = true;
  await phone.tap('Rescue what can be read');
  expect(phone.says('If the phone is full')).toBe(true);
  phone.storage.full = false;
  await phone.tap('Retry');
  expect(phone.says('35 bands and 4 weaves came back.')).toBe(true);
});

test('starting afresh asks first, and keeps the file', async () => {
  const file = await launchDamaged(() => damage.NO_DATABASE);
  await phone.tap('Start afresh');
  await phone.back();
  expect(keptAs('bands.db', file)).toBe(true);
  await phone.tap('Start afresh', 'Start afresh');
  expect(phone.says('No bands yet')).toBe(true);
  expect(keptAs('damaged-1.db', file)).toBe(true);
});
