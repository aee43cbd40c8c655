import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const getImage = (result) => result?.assets?.[0] ?? null;

/** Both functions resolve `{ uri, mimeType, width, height }` of a temporary copy, or null. */
export const imagePicker = {
  async pickImage() {
    // Without 'compatible', iOS returns ordinary photos as HEIC.
    const options = { mediaTypes: ['images'], preferredAssetRepresentationMode: 'compatible' };
    return getImage(await launchImageLibraryAsync(options));
  },

  /** Returns, once, the image that was picked while Android destroyed the activity. */
  getPendingImage: async () => getImage(await getPendingResultAsync()),
};
