import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const IMAGE_DIRECTORY_NAME = 'cards';
const EXPORT_DIRECTORY_NAME = 'exports';

/** The cache also holds the fonts in use, so only these entries of it are deleted. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', EXPORT_DIRECTORY_NAME];
const IMAGE_FILE_NAME = /\.(jpe?g|png|heic)$/i;

// The document path changes between iOS app updates, so it is resolved on each use.
const getImageDirectory = () => new Directory(Paths.document, IMAGE_DIRECTORY_NAME);
const getImageFile = (fileName) => new File(getImageDirectory(), fileName);

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

async function deleteTemporaryFile(uri) {
  try {
    deleteIfExists(new File(uri));
  } catch {
    // The system reclaims a temporary file that cannot be deleted now.
  }
}

export const files = {
  deleteTemporaryFile,
  getFileSize: async (uri) => new File(uri).size ?? 0,
  getImageUri: (fileName) => getImageFile(fileName).uri,
  deleteImage: async (fileName) => deleteIfExists(getImageFile(fileName)),

  async storeImage(temporaryUri, fileName) {
    getImageDirectory().create({ idempotent: true });
    await new File(temporaryUri).copy(getImageFile(fileName), { overwrite: true });
  },

  async listImages() {
    const directory = getImageDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  /** Resolves the URI of a cache file that holds `text`. */
  async writeExport(fileName, text) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    deleteIfExists(directory);
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    return file.uri;
  },

  /** Resolves `{ size, readText }`, or null on cancel. Chat apps rename files, so any type is shown. */
  async pickFile() {
    const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (canceled) return null;
    async function readText() {
      const text = await file.text();
      // iOS hands over a copy. Android hands over the user's own file.
      if (Platform.OS === 'ios') await deleteTemporaryFile(file.uri);
      return text;
    }
    return { size: file.size, readText };
  },

  async deleteAllFiles() {
    deleteIfExists(getImageDirectory());
    for (const entry of Paths.cache.list()) {
      if (CACHE_DIRECTORY_NAMES.includes(entry.name) || IMAGE_FILE_NAME.test(entry.name)) {
        entry.delete();
      }
    }
  },
};
