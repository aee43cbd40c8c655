import { registerRootComponent } from 'expo';
import '../../index.js';
import { createFakeAdapters } from '../fakes/adapters.jsx';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('the phone entry point hands App the same adapters as the tests do', () => {
  const [renderRoot] = registerRootComponent.mock.calls[0];

  expect(Object.keys(renderRoot().props.adapters).sort()).toEqual(
    Object.keys(createFakeAdapters()).sort(),
  );
});
