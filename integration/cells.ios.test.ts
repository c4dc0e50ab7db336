import { phone } from './phone';

// VoiceOver keeps the name and the place that a Text had when its words last changed.
test('VoiceOver meets turns and pick numbers as views that it presses without a touch', async () => {
  await phone.launch();
  await phone.tap('New band');
  await phone.fill('Name', 'Belt');
  await phone.tap('Create', 'Turning', 'By card');
  expect(phone.front.getByLabelText(/^Select pick 1\b/).type).toBe('View');

  const cell = phone.front.getByLabelText('Pick 1, card 3, forward');
  expect(cell.type).toBe('View');
  await phone.happen(() => cell.props.onAccessibilityTap());
  expect(phone.shows('Pick 1, card 3, back')).toBe(true);
});
