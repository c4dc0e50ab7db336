import { resume } from './atLoom';
import { phone } from './phone';

test('a new band is threaded, turned, woven and resumed after a force-quit', async () => {
  await phone.launch();
  await phone.tap('New band');
  await phone.fill('Name', 'Belt');
  await phone.fill('Cards', '4');
  await phone.tap('Create', 'Colour 2', 'Card 3 hole B', 'Card 1 slant, S');
  await phone.tap('Turning', 'Add pick', 'Add pick', 'Pick 3, Pack 1, forward', 'Preview');
  expect(phone.shows('Band, 4 cards, 3 picks')).toBe(true);
  await phone.tap('Start weaving', 'Next');
  expect(phone.shows('Pack 1, forward')).toBe(true);
  await phone.tap('Next');

  await phone.forceQuit();
  await phone.launch();
  await resume(3);
  expect(phone.shows('Pick 3')).toBe(true);
  expect(phone.shows('Pack 1, back')).toBe(true);
  await phone.tap('Go back', 'Bands', 'Belt');
  expect(phone.shows('Card 3 hole B, colour 2')).toBe(true);
  expect(phone.shows('Card 1 slant, Z')).toBe(true);
});
