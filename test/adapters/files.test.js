import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from '../../src/adapters/files.js';

function createCacheFile(...pathParts) {
  const file = new File(Paths.cache, ...pathParts);
  file.write('content');
  return file;
}

beforeEach(() => files.deleteAllFiles());

test('stores an image under its file name, also a second time', async () => {
  const { uri } = createCacheFile('photo.jpg');

  await files.storeImage(uri, 'a.jpg');
  await files.storeImage(uri, 'a.jpg');

  expect(await files.listImages()).toEqual(['a.jpg']);
});

test('deletes an image, also a second time', async () => {
  await files.storeImage(createCacheFile('photo.jpg').uri, 'a.jpg');

  await files.deleteImage('a.jpg');
  await files.deleteImage('a.jpg');

  expect(await files.listImages()).toEqual([]);
});

test('an export replaces the previous one', async () => {
  const firstUri = await files.writeExport('first.json', '1');

  await files.writeExport('second.json', '2');

  expect(new File(firstUri).exists).toBe(false);
});

test('deleting all files leaves only the fonts in the cache', async () => {
  new Directory(Paths.cache, 'Camera').create();
  createCacheFile('Camera', 'photo.jpg');
  createCacheFile('picked.png');
  createCacheFile('font.ttf');

  await files.deleteAllFiles();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['font.ttf']);
});

test('keeps a picked file on Android, where it is the original', async () => {
  const file = new File(Paths.document, 'backup.json');
  file.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });

  await (await files.pickFile()).readText();

  expect(file.exists).toBe(Platform.OS === 'android');
});
