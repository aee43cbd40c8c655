import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import Screen from '../../components/frame/Screen.jsx';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useImageUpload } from '../../hooks/useImageUpload.js';
import { useTemporaryFileCleanup } from '../../hooks/useTemporaryFileCleanup.js';
import CameraUnavailable from './CameraUnavailable.jsx';
import PhotoConfirmation from './PhotoConfirmation.jsx';
import { useCameraPermission } from './useCameraPermission.js';
import Viewfinder from './Viewfinder.jsx';

export default function CaptureScreen({ navigation }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const { imageError, uploadImage } = useImageUpload(navigation.goBack);
  const [hasFailed, setHasFailed] = useState(false);
  const [photoUri, setPhotoUri] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  useTemporaryFileCleanup(photoUri);

  function showPhoto(uri) {
    setPhotoUri(uri);
    setIsConfirming(true);
  }

  function confirmPhoto() {
    setIsConfirming(false);
    navigation.navigate('Processing', { uri: photoUri, source: 'camera' });
  }

  if (isConfirming) {
    return (
      <PhotoConfirmation
        uri={photoUri}
        onConfirm={confirmPhoto}
        onRetake={() => setIsConfirming(false)}
      />
    );
  }

  const actionsByReason = {
    undetermined: requestPermission,
    denied: () =>
      system.openSettings().catch(() => showToast('error', t('capture.settingsFailed'))),
    failed: () => setHasFailed(false),
  };
  const reason = hasFailed ? 'failed' : permission;
  if (actionsByReason[reason]) {
    return (
      <CameraUnavailable
        reason={reason}
        imageError={imageError}
        onAction={actionsByReason[reason]}
        onUpload={uploadImage}
      />
    );
  }

  // Android keeps the camera running under other screens unless the view is unmounted.
  return (
    <Screen
      isDark
      title={t('capture.title')}
      promptClipIds={[imageError ? 'prompt_image_rejected' : 'prompt_capture']}
    >
      {permission === 'granted' && isFocused && (
        <Viewfinder
          errorText={imageError && t(imageError)}
          onCapture={showPhoto}
          onFailure={() => setHasFailed(true)}
          onUpload={uploadImage}
        />
      )}
    </Screen>
  );
}
