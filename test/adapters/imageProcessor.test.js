import { ImageManipulator } from 'expo-image-manipulator';
import { imageProcessor } from '../../src/adapters/imageProcessor.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const release = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: 'file:///out.jpg' }));
  const renderAsync = async () => ({ width, height, saveAsync, release });
  const context = { resize: jest.fn(), rotate: jest.fn(), renderAsync, release };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { ...context, saveAsync };
}

const transformImage = () =>
  imageProcessor.transformImage('file:///in.jpg', { maxSide: 2000, rotation: 90, quality: 0.8 });

test.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [800, 600, []],
])('resizes %d × %d with the calls %j', async (width, height, expected) => {
  const { resize } = mockImage(width, height);

  await transformImage();

  expect(resize.mock.calls).toEqual(expected);
});

test('saves a JPEG of the given quality', async () => {
  const { saveAsync } = mockImage(800, 600);

  await transformImage();

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the context and both images when saving fails', async () => {
  const { release, saveAsync } = mockImage(800, 600);
  saveAsync.mockRejectedValue(new Error('disk is full'));

  await Promise.allSettled([transformImage()]);

  expect(release).toHaveBeenCalledTimes(3);
});
