/** Keeps the characters of a whole A4 spread above the 16 px that ML Kit needs. */
const RECOGNITION_ENCODING = { maxSide: 2400, quality: 0.92 };

const MAX_STORED_BYTES = 400_000;
/** Tried in order until the file fits `MAX_STORED_BYTES`. */
const STORED_ENCODINGS = [
  { maxSide: 1800, quality: 0.7 },
  { maxSide: 1600, quality: 0.5 },
  { maxSide: 1280, quality: 0.4 },
  { maxSide: 1024, quality: 0.3 },
];

/** Creates the temporary images of one scan and deletes them on `close`. */
export function createScanImages({ imageProcessor, files }) {
  const uris = [];
  let isClosed = false;

  function assertOpen() {
    if (isClosed) throw new Error('The scan is closed');
  }

  async function encodeImage(sourceUri, options) {
    assertOpen();
    const { uri } = await imageProcessor.transformImage(sourceUri, options);
    // A transform cannot be cancelled, so it can finish after `close`.
    if (isClosed) await files.deleteTemporaryFile(uri);
    assertOpen();
    uris.push(uri);
    return uri;
  }

  return {
    assertOpen,

    encodeForRecognition(sourceUri, rotation) {
      return encodeImage(sourceUri, { ...RECOGNITION_ENCODING, rotation });
    },

    async encodeForStorage(sourceUri, rotation) {
      let uri;
      for (const encoding of STORED_ENCODINGS) {
        uri = await encodeImage(sourceUri, { ...encoding, rotation });
        if ((await files.getFileSize(uri)) <= MAX_STORED_BYTES) break;
      }
      return uri;
    },

    /** Deletes every image except `keptUri`. The other methods throw afterwards. */
    async close(keptUri) {
      isClosed = true;
      const unusedUris = uris.filter((uri) => uri !== keptUri);
      await Promise.all(unusedUris.map((uri) => files.deleteTemporaryFile(uri)));
    },
  };
}
