/** An in-memory file system of two sets: `temporaryUris` and the `imageNames` in app storage. */
export function createFakeFiles() {
  const temporaryUris = new Set();
  const imageNames = new Set();
  let fileCount = 0;

  function createTemporaryFile() {
    fileCount += 1;
    const uri = `file:///cache/${fileCount}.jpg`;
    temporaryUris.add(uri);
    return uri;
  }

  return {
    temporaryUris,
    imageNames,
    createTemporaryFile,
    getFileSize: async () => 200_000,
    getImageUri: (fileName) => `file:///documents/${fileName}`,
    listImages: async () => [...imageNames],
    deleteImage: async (fileName) => imageNames.delete(fileName),
    deleteTemporaryFile: async (uri) => temporaryUris.delete(uri),
    writeExport: async () => createTemporaryFile(),
    pickFile: async () => null,

    async storeImage(uri, fileName) {
      if (!temporaryUris.has(uri)) throw new Error(`No file at ${uri}`);
      imageNames.add(fileName);
    },

    async deleteAllFiles() {
      temporaryUris.clear();
      imageNames.clear();
    },
  };
}
