import { chooseFile } from './chooseFile.js';

const readBlob = async (uri) => (await fetch(uri)).blob();

/** A temporary file is a blob URL. Stored images live in the Cache API, so they survive a reload. */
export async function createFiles() {
  const cache = await caches.open('card-images');
  const urisByName = new Map();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request)).blob();
    urisByName.set(request.url.split('/').pop(), URL.createObjectURL(blob));
  }

  async function deleteImage(fileName) {
    await cache.delete(fileName);
    urisByName.delete(fileName);
  }

  return {
    deleteImage,
    deleteAllFiles: () => Promise.all([...urisByName.keys()].map(deleteImage)),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    getFileSize: async (uri) => (await readBlob(uri)).size,
    getImageUri: (fileName) => urisByName.get(fileName),
    listImages: async () => [...urisByName.keys()],
    writeExport: async (_, text) => URL.createObjectURL(new Blob([text])),

    async storeImage(temporaryUri, fileName) {
      const blob = await readBlob(temporaryUri);
      await cache.put(fileName, new Response(blob));
      urisByName.set(fileName, URL.createObjectURL(blob));
    },

    async pickFile() {
      const file = await chooseFile('');
      return file && { size: file.size, readText: () => file.text() };
    },
  };
}
