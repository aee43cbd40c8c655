import { chooseFile } from './chooseFile.js';

export const imagePicker = {
  getPendingImage: async () => null,

  async pickImage() {
    const file = await chooseFile('image/*');
    if (!file) return null;
    // Like the phone's picker, this reports 0 × 0 for an image that it cannot decode.
    const image = new Image();
    await new Promise((resolve) =>
      Object.assign(image, { onload: resolve, onerror: resolve, src: URL.createObjectURL(file) }),
    );
    return {
      uri: image.src,
      mimeType: file.type,
      width: image.naturalWidth,
      height: image.naturalHeight,
    };
  },
};
