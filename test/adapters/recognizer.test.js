import TextRecognition from '@react-native-ml-kit/text-recognition';
import { recognizer } from '../../src/adapters/recognizer.js';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

test('resolves the result of ML Kit for a file URI', async () => {
  TextRecognition.recognize.mockResolvedValue({ text: 'N', blocks: [] });

  expect(await recognizer.recognize('file:///card.jpg')).toEqual({ text: 'N', blocks: [] });
});

test.each(['/card.jpg', 'https://example.com/card.jpg'])('refuses the URI %s', async (uri) => {
  await expect(recognizer.recognize(uri)).rejects.toThrow('uri must start with file://');
});

test('turns the synchronous error of an unlinked module into a rejection', async () => {
  TextRecognition.recognize.mockImplementation(() => {
    throw new Error('Not linked');
  });

  await expect(recognizer.recognize('file:///card.jpg')).rejects.toThrow('Not linked');
});
