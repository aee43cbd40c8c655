import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createFakeAudio } from './audio.js';
import { createFakeFiles } from './files.js';
import { CLEAR_CARD_RESULT } from './recognizer.js';
import { createFakeStorage } from './storage.js';

function createFakeCamera(files) {
  const getPermission = jest.fn(async () => 'granted');
  const takePhoto = jest.fn(async () => files.createTemporaryFile());

  function CameraPreview({ ref, ...previewProps }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    return <View testID="camera" {...previewProps} />;
  }

  return {
    CameraPreview,
    takePhoto,
    getPermission,
    requestPermission: jest.fn(() => getPermission()),
  };
}

/** Returns adapters on which everything succeeds and every image is the clear card. */
export function createFakeAdapters() {
  const files = createFakeFiles();
  const createImage = async () => ({
    uri: files.createTemporaryFile(),
    mimeType: 'image/jpeg',
    width: 1600,
    height: 1200,
  });
  return {
    files,
    audio: createFakeAudio(),
    storage: createFakeStorage(),
    camera: createFakeCamera(files),
    datePicker: { openDialog: jest.fn(async () => null) },
    imagePicker: { pickImage: jest.fn(createImage), getPendingImage: jest.fn(async () => null) },
    imageProcessor: { transformImage: jest.fn(createImage) },
    recognizer: { recognize: jest.fn(async () => CLEAR_CARD_RESULT) },
    sharing: {
      isAvailable: jest.fn(async () => true),
      captureView: jest.fn(async () => 'file:///cache/slip.png'),
      shareFile: jest.fn(async () => {}),
      deleteLastCapture: jest.fn(),
    },
    system: {
      appVersion: '1.2.3',
      hideSplash: jest.fn(),
      setScreenAwake: jest.fn(),
      openSettings: jest.fn(async () => {}),
    },
  };
}
