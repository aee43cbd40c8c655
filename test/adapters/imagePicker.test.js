import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { imagePicker } from '../../src/adapters/imagePicker.js';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

test('asks for a compatible representation instead of HEIC', async () => {
  await imagePicker.pickImage();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: 'compatible',
  });
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///a.jpg' }] }, { uri: 'file:///a.jpg' }],
  [{ canceled: true, assets: null }, null],
])('resolves the result %j as %j', async (result, expected) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  expect(await imagePicker.pickImage()).toEqual(expected);
});

test.each([null, { code: 'ERR_FAILED' }])(
  'finds no image in the pending result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.getPendingImage()).toBeNull();
  },
);
