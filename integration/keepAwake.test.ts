import { atLoom } from './atLoom';
import { phone } from './phone';

test('the screen stays on only while the loom is in front', async () => {
  await atLoom(2);
  expect(phone.keepAwake.screenStaysOn).toBe(true);
  await phone.tap('Jump to pick');
  expect(phone.keepAwake.screenStaysOn).toBe(true);
  await phone.tap('Cancel', 'Go back');
  expect(phone.keepAwake.screenStaysOn).toBe(false);
});

test('the screen stays on while the cards are threaded', async () => {
  await atLoom(2);
  await phone.tap('Go back', 'Bands', 'Test', 'Tools', 'Thread the cards', 'Next');
  expect(phone.keepAwake.screenStaysOn).toBe(true);
  await phone.tap('Go back');
  expect(phone.keepAwake.screenStaysOn).toBe(false);
});

test('the screen follows focus through a stack in which two screens keep it on', async () => {
  await phone.launch();
  await phone.destroyActivity();
  const { createElement } = require('react');
  const navigators = require('@react-navigation/native');
  const { createNativeStackNavigator } = require('@react-navigation/native-stack');
  const { KeepAwake } = require('@/routes/KeepAwake');
  const screens = { Awake: KeepAwake, AlsoAwake: KeepAwake, Asleep: () => null };
  const Stack = navigators.createStaticNavigation(createNativeStackNavigator({ screens }));
  const navigation = navigators.createNavigationContainerRef();
  await phone.createActivity(() => createElement(Stack, { ref: navigation }));

  const staysOnAfter = async (move) => {
    await phone.happen(move);
    return phone.keepAwake.screenStaysOn;
  };
  expect(await staysOnAfter(() => navigation.navigate('AlsoAwake'))).toBe(true);
  expect(await staysOnAfter(() => navigation.navigate('Asleep'))).toBe(false);
  expect(await staysOnAfter(navigation.goBack)).toBe(true);
  expect(await staysOnAfter(navigation.goBack)).toBe(true);
});
