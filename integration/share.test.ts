import { bandTurning } from '../testing/bands';
import { phone } from './phone';

const FAILED = 'Could not create file';
const PAST_THE_TIME_LIMIT_MS = 31_000;

beforeEach(async () => {
  await phone.launchWith({ bands: [{ ...bandTurning('FFBB'), name: 'Belt 100%' }] });
  await phone.tap('Belt 100%', 'Preview', 'Share');
});

test('a PDF reaches the share sheet under the name of its band', async () => {
  await phone.tap('PDF');
  await phone.until(() => phone.shareSheet.offered);
  const { name, type, bytes } = phone.shareSheet.offered;
  expect({ name, type }).toEqual({ name: 'Belt 100%.pdf', type: 'application/pdf' });
  expect(bytes.toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
  // iOS can freeze if its sheet opens over a modal that is closing.
  expect(phone.modals).toHaveLength(1);

  await phone.shareSheet.send();
  expect(phone.modals).toHaveLength(0);
  expect(phone.says(FAILED)).toBe(false);
});

test('a picture has 60 pixels a card on either platform, and Cancel is no failure', async () => {
  await phone.tap('Picture');
  const { name, type, bytes } = phone.shareSheet.offered;
  expect({ name, type }).toEqual({ name: 'Belt 100%.png', type: 'image/png' });
  expect(JSON.parse(bytes).width).toBe(120);

  await phone.shareSheet.cancel();
  expect(phone.says(FAILED)).toBe(false);
  expect(phone.shows('Share')).toBe(true);
});

test('a share sheet that fails is reported, and the next try works', async () => {
  await phone.tap('Picture');
  await phone.shareSheet.fail();
  expect(phone.says(FAILED)).toBe(true);
  await phone.tap('Share', 'Picture');
  expect(phone.shareSheet.offered).not.toBeNull();
});

test('a file that cannot be written is reported', async () => {
  phone.storage.full = true;
  await phone.tap('Picture');
  expect(phone.says(FAILED)).toBe(true);
  expect(phone.shareSheet.offered).toBeNull();
});

test('a picture that is never drawn is reported', async () => {
  phone.svg.fails = true;
  await phone.tap('Picture');
  await phone.until(() => phone.says(FAILED), PAST_THE_TIME_LIMIT_MS);
  expect(phone.shareSheet.offered).toBeNull();
});
