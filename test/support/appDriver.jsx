import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../src/App.jsx';
import { createFakeAdapters } from '../fakes/adapters.jsx';
import { storeReports } from '../fakes/storage.js';

const ENGLISH_SETTINGS = { language: 'en', voiceOn: false, voiceRate: 1, onboarded: true };

/** The fake adapters of the current test. Change them before `launchApp`, and assert on them after. */
export const phone = {};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 10) });
  AppState.addEventListener.mockClear();
  Object.assign(phone, createFakeAdapters());
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on whatever the fake storage holds. */
export async function renderApp() {
  render(<App adapters={{ ...phone }} />);
  await advanceTime(0);
}

/** Starts the app after first run: in English and without guidance, unless `settings` differ. */
export async function launchApp({ settings, reports = [] } = {}) {
  phone.storage.entries.set('settings', JSON.stringify({ ...ENGLISH_SETTINGS, ...settings }));
  storeReports(phone, reports);
  await renderApp();
}

export async function restartApp() {
  screen.unmount();
  await renderApp();
}

export async function sendEvent(element, eventName, payload) {
  fireEvent(element, eventName, payload);
  await advanceTime(0);
}

export const pressButton = (name) =>
  sendEvent(screen.getAllByRole('button', { name }).at(-1), 'press');
export const pressOption = (name) => sendEvent(screen.getByRole('radio', { name }), 'press');
export const pressCheckbox = (name) => sendEvent(screen.getByRole('checkbox', { name }), 'press');
export const pressSwitch = () => sendEvent(screen.getByRole('switch'), 'press');
export const typeText = (label, text) =>
  sendEvent(screen.getByLabelText(label), 'changeText', text);

export function getSelectedOptions() {
  return screen
    .queryAllByRole('radio', { checked: true })
    .map((option) => option.props.accessibilityLabel);
}

export async function changeAppState(appState) {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}

export const finishClip = () => act(async () => phone.audio.clips.at(-1).finish());
export const failClip = () => act(async () => phone.audio.clips.at(-1).fail());
