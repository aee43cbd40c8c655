import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';

// The receiving app can read a capture after `shareAsync` resolves, so it is kept until the next.
let lastCapturePath = null;

function deleteLastCapture() {
  if (lastCapturePath) releaseCapture(lastCapturePath);
  lastCapturePath = null;
}

export const sharing = {
  deleteLastCapture,
  isAvailable: isAvailableAsync,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  /** Resolves the `file://` URI of a PNG of the view. */
  async captureView(viewRef) {
    deleteLastCapture();
    // `useRenderInContext` lets iOS draw a view that is covered, or taller than the screen.
    lastCapturePath = await captureRef(viewRef, { format: 'png', useRenderInContext: true });
    // iOS returns a bare path.
    return lastCapturePath.startsWith('/') ? `file://${lastCapturePath}` : lastCapturePath;
  },
};
