import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext.js';
import { useVoicePlayer } from '../context/VoiceContext.jsx';
import { getImageError } from '../services/getImageError.js';
import { useExclusiveAction } from './useExclusiveAction.js';

/**
 * Sends an image from the gallery to Processing. `imageError` is the string key of the last
 * refusal. It is a route parameter, because Processing also sets it when it returns here.
 */
export function useImageUpload(onCancel) {
  const navigation = useNavigation();
  const imageError = useRoute().params?.imageError;
  const { files, imagePicker } = useAdapters();
  const player = useVoicePlayer();

  useEffect(() => {
    if (!imageError) return undefined;
    return navigation.addListener('blur', () => navigation.setParams({ imageError: undefined }));
  }, [imageError, navigation]);

  async function processImage(image) {
    const error = await getImageError(image, files);
    if (error) {
      navigation.setParams({ imageError: error });
      await files.deleteTemporaryFile(image.uri);
    } else {
      navigation.navigate('Processing', { uri: image.uri, source: 'gallery' });
    }
  }

  const [uploadImage] = useExclusiveAction(async () => {
    player.stopAll();
    navigation.setParams({ imageError: undefined });
    try {
      const image = await imagePicker.pickImage();
      if (image) await processImage(image);
      else onCancel?.();
    } catch {
      navigation.setParams({ imageError: 'upload.undecodable' });
    }
  });

  return { imageError, uploadImage, processImage };
}
