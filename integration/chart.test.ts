import { phone } from './phone';

test('a band is charted by card, and its picks are mirrored', async () => {
  await phone.launch();
  await phone.tap('New band');
  await phone.fill('Name', 'Belt');
  await phone.fill('Cards', '4');
  await phone.tap('Create', 'Turning', 'By card', 'Pick 1, card 3, forward');
  expect(phone.shows('Pack 2 twist')).toBe(true);
  await phone.tap('Picks in the repeat', 'Select picks', 'Mirror pick 1', 'Zoom out', 'Zoom in');
  expect(phone.shows('Pick 2, card 3, forward')).toBe(true);
  expect(phone.shows('Pick 2, card 4, back')).toBe(true);
});
