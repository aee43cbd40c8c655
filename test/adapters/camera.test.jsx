import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { camera } from '../../src/adapters/camera.jsx';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
  },
}));

function takePhoto(picture) {
  const ref = createRef();
  render(<camera.CameraPreview ref={ref} />, {
    createNodeMock: () => ({ takePictureAsync: async () => picture }),
  });
  return ref.current.takePhoto();
}

test.each([
  ['getPermission', 'undetermined'],
  ['requestPermission', 'denied'],
])('%s resolves the status', async (methodName, expected) => {
  expect(await camera[methodName]()).toBe(expected);
});

test('passes the torch state as enableTorch', () => {
  render(<camera.CameraPreview isTorchOn />);

  expect(screen.root).toHaveProp('enableTorch', true);
});

test('resolves the URI of a photo', async () => {
  expect(await takePhoto({ uri: 'file:///photo.jpg' })).toBe('file:///photo.jpg');
});

test('rejects when the native view returns no photo', async () => {
  await expect(takePhoto(undefined)).rejects.toThrow(TypeError);
});
