import { atLoom } from './atLoom';
import { phone } from './phone';

const LONG_ENOUGH_TO_SAY_MS = 20_000;

async function heardAfter(act) {
  await phone.wait(LONG_ENOUGH_TO_SAY_MS);
  const before = phone.screenReader.heard.length;
  await act();
  await phone.wait(LONG_ENOUGH_TO_SAY_MS);
  return phone.screenReader.heard.slice(before).join(' ');
}

test('Jump to pick raises the keyboard, and says what is wrong with a number', async () => {
  await atLoom(2);
  await phone.tap('Jump to pick');
  expect(phone.views.keyboardFor).toBe('Pick number');
  await phone.fill('Pick number', '0');
  expect(await heardAfter(() => phone.tap('Go'))).toMatch(/\b1 to\b/);
  await phone.fill('Pick number', '9');
  await phone.tap('Go');
  expect(phone.shows('Pick 9')).toBe(true);
});

// At the limit of 4 turns, the twist is flagged on pick 17.
test('the twist warning and its pick are both heard', async () => {
  await atLoom(16);
  const heard = await heardAfter(() => phone.tap('Next'));
  expect(heard).toMatch(/twist/i);
  expect(heard).toContain('Pick 17');
});

test('fast taps on Next leave the last pick and the warning to be heard, and no other', async () => {
  await atLoom(15);
  const heard = await heardAfter(() => phone.tap('Next', 'Next', 'Next', 'Next'));
  expect(heard.match(/Pick \d+/g)).toEqual(['Pick 19']);
  expect(heard).toMatch(/twist/i);
});

test('a failed save is heard along with the pick', async () => {
  await atLoom(2);
  phone.storage.full = true;
  const heard = await heardAfter(() => phone.tap('Next'));
  expect(heard).toContain('Pick 3');
  expect(heard).toContain('Could not save');
});
