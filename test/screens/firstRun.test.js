import { screen } from '@testing-library/react-native';
import {
  launchApp,
  phone,
  pressButton,
  pressSwitch,
  renderApp,
  restartApp,
} from '../support/appDriver.jsx';

const getStoredSettings = () => JSON.parse(phone.storage.entries.get('settings'));

test.each([
  ['ಕನ್ನಡ', 0, { language: 'kn', voiceOn: true }],
  ['English', 0, { language: 'en', voiceOn: false }],
  ['ಕನ್ನಡ', 1, { language: 'kn', voiceOn: false }],
  ['English', 2, { language: 'en', voiceOn: true }],
])('choosing %s after %d taps on the voice switch stores %j', async (name, tapCount, expected) => {
  await renderApp();
  for (let index = 0; index < tapCount; index += 1) await pressSwitch();

  await pressButton(name);

  expect(getStoredSettings()).toEqual({ ...expected, voiceRate: 1, onboarded: true });
});

test('is skipped after a restart', async () => {
  await renderApp();
  await pressButton('English');

  await restartApp();

  expect(screen.getByText('Start with a photo of your soil card.')).toBeOnTheScreen();
});

test('is shown again when the stored settings are damaged', async () => {
  await launchApp({ settings: { language: 'xx' } });

  expect(screen.getByText('Choose your language')).toBeOnTheScreen();
});

test('keeps the splash while the settings load', async () => {
  phone.storage.getItem = () => new Promise(() => {});

  await renderApp();

  expect(phone.system.hideSplash).not.toHaveBeenCalled();
});

test('hides the splash once the settings are loaded', async () => {
  await renderApp();

  expect(phone.system.hideSplash).toHaveBeenCalledTimes(1);
});
