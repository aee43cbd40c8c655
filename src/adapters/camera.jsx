import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

const PHOTO_QUALITY = 0.9;

/** The live view. `ref.takePhoto()` resolves the URI of a temporary file. */
function CameraPreview({ ref, isTorchOn, onReady, onError, style }) {
  const viewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    // `exif` and `skipProcessing` stay unset: either leaves the pixels unrotated on Android.
    takePhoto: async () => (await viewRef.current.takePictureAsync({ quality: PHOTO_QUALITY })).uri,
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

/** A permission is 'undetermined', 'granted' or 'denied'. */
export const camera = {
  CameraPreview,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
