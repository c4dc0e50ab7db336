import { bandTurning } from '../testing/bands';
import { atLoom, resume } from './atLoom';
import { phone } from './phone';

test('the loom keeps the screen on after the activity is remade', async () => {
  await atLoom(2);
  await phone.remakeActivity();
  expect(phone.keepAwake.screenStaysOn).toBe(false);
  await resume(2);
  expect(phone.keepAwake.screenStaysOn).toBe(true);
  await phone.back();
  expect(phone.keepAwake.screenStaysOn).toBe(false);
});

test('a save that awaits Retry outlives the activity', async () => {
  await atLoom(2);
  phone.storage.full = true;
  await phone.tap('Next');
  await phone.remakeActivity();
  expect(phone.says('Could not save')).toBe(true);

  phone.storage.full = false;
  await phone.tap('Retry');
  expect(phone.says('Could not save')).toBe(false);
  await phone.forceQuit();
  await phone.launch();
  await resume(3);
  expect(phone.shows('Pick 3')).toBe(true);
});

test('the back button closes a sheet, then the screen, then the app', async () => {
  await phone.launchWith({ bands: [bandTurning('FB')] });
  const exit = jest.spyOn(phone.reactNative.BackHandler, 'exitApp');
  await phone.tap('Test', 'Card 1 pack');
  expect(phone.shows('New pack')).toBe(true);

  await phone.back();
  expect(phone.shows('New pack')).toBe(false);
  expect(phone.shows('Threading')).toBe(true);
  await phone.back();
  expect(phone.shows('New band')).toBe(true);
  expect(exit).not.toHaveBeenCalled();
  await phone.back();
  expect(exit).toHaveBeenCalledTimes(1);
});

test('the back button leaves Jump to pick without jumping', async () => {
  await atLoom(2);
  await phone.tap('Jump to pick');
  await phone.fill('Pick number', '9');
  await phone.back();
  expect(phone.shows('Pick 2')).toBe(true);
});

test('the back button cancels a file that is being made', async () => {
  await phone.launchWith({ bands: [bandTurning('FB')] });
  await phone.tap('Test', 'Preview', 'Share');
  await phone.press('PDF');
  await phone.back();
  await phone.wait(5000);
  expect(phone.shareSheet.offered).toBeNull();
  expect(phone.says('Could not')).toBe(false);
});
