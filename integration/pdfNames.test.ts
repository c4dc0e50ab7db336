import { bandTurning } from '../testing/bands';
import { phone } from './phone';

beforeEach(async () => {
  await phone.launchWith({ bands: [{ ...bandTurning('FFBB'), name: '龍の帯' }] });
  await phone.tap('龍の帯', 'Preview', 'Share');
});

test('a name that the font lacks reaches the PDF as a picture of its view', async () => {
  await phone.tap('PDF');
  await phone.until(() => phone.shareSheet.offered);
  expect(phone.shareSheet.offered.bytes.toString('latin1')).toMatch(/Width 123\s+\/Height 45/);
});

test('a name that cannot be pictured is reported', async () => {
  phone.viewShot.fails = true;
  await phone.tap('PDF');
  await phone.until(() => phone.says('Could not create file'));
  expect(phone.shareSheet.offered).toBeNull();
});
