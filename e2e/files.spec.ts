import { readFileSync } from 'node:fs';
import { bandTurning } from '../testing/bands';
import { reversePack, weaveAt } from '../testing/weaves';
import { expect, test } from './app';

const DRAFT = 'testing/tdd/made-up-five-packs.tdd';
const band = { ...bandTurning('FFFF'), name: '<b>Åse</b>' };

test('a draft opens whatever its file is called, and only once', async ({ app }) => {
  await app.open();
  await app.openFile({ name: 'BELT.TXT', mimeType: 'text/plain', buffer: readFileSync(DRAFT) });
  await expect(app.text('Added 1 band.')).toBeVisible();
  await app.openFile(DRAFT);
  await expect(app.text('1 band is already here, unchanged.')).toBeVisible();
  await app.tap('Five packs', 'Preview');
  await expect(app.find('Band, 14 cards, 13 picks')).toBeVisible();
});

test('a refusal names its cause, and cancelling says nothing', async ({ app }) => {
  await app.open();
  await app.openFile('testing/tdd/idling-cards.tdd');
  await expect(app.text('Cards 3–4 idle')).toBeVisible();
  await app.tap('Dismiss');
  await app.openFile([]);
  await expect(app.control('Open a file')).toBeEnabled();
  await expect(app.control('Dismiss')).toHaveCount(0);
  expect((await app.stored()).bands).toEqual([]);
});

test('a band file takes the band to another phone, without the weave', async ({ app }) => {
  await app.edit(band, 'Preview', [weaveAt(band, 12)]);
  const { name, path } = await app.download('Share', 'Band file');
  expect(name).toBe('_b_Åse__b_.json');
  await app.openWith({});
  await app.openFile(path);
  await app.tap(band.name, 'Preview');
  await expect(app.control('Start weaving')).toBeVisible();
  expect((await app.stored()).bands[0].design).toEqual(band.design);
});

test('a backup brings back the weave, and asks before it replaces settings', async ({ app }) => {
  const sessions = [reversePack(weaveAt(band, 12), band, 'pack0', 9)];
  await app.openWith({ bands: [band], sessions });
  await app.tap('Settings', 'Inches');
  const { path } = await app.download('Back up everything');
  await expect(app.text('The backup holds 1 band and 1 weave')).toBeVisible();
  await app.tap('Centimetres');

  await app.openWith({ bands: [bandTurning('FB')] });
  await app.openFile(path);
  await app.tap('Use the backup’s settings', 'Settings');
  await expect(app.control('Inches')).toBeChecked();
  await app.tap('Weave', 'Continue pick 12');
  await expect(app.find('Pack 1, back')).toBeVisible();
});
