import TextRecognition from '@react-native-ml-kit/text-recognition';

export const recognizer = {
  /** ML Kit terminates the iOS app for a bare path and downloads an http URI on Android. */
  async recognize(uri) {
    if (!uri.startsWith('file://')) throw new TypeError(`uri must start with file://, got ${uri}`);
    return TextRecognition.recognize(uri);
  },
};
