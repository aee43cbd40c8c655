import { captureRef } from 'react-native-view-shot';

/** Sharing a file downloads it. */
export const sharing = {
  isAvailable: async () => true,
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
  deleteLastCapture() {},

  async shareFile(uri, mimeType) {
    const download = `bogase.${mimeType.split('/')[1]}`;
    Object.assign(document.createElement('a'), { href: uri, download }).click();
  },
};
