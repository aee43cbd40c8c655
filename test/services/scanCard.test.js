import { EMPTY_READING } from '../../src/domain/card/parseCard.js';
import { scanCard } from '../../src/services/scanCard.js';
import { LRI_ROWS } from '../domain/card/cardRows.js';
import { rotateResult } from '../domain/card/transformResult.js';
import { CLEAR_CARD_RESULT, createRecognitionResult, EMPTY_RESULT } from '../fakes/recognizer.js';

const SOURCE_URI = 'file:///photo.jpg';

const neverSettle = () => new Promise(() => {});
const waitMs = (duration) => new Promise((resolve) => setTimeout(resolve, duration));

/** `{ rotation, maxSide }` by URI, for each image that exists. */
let images;
let adapters;
let recognize;

beforeEach(() => {
  jest.useFakeTimers();
  images = new Map([[SOURCE_URI, { rotation: 0 }]]);
  recognize = jest.fn(async () => CLEAR_CARD_RESULT);
  const transformImage = jest.fn(async (sourceUri, { maxSide, rotation }) => {
    const uri = `file:///cache/${transformImage.mock.calls.length}.jpg`;
    const image = { rotation: images.get(sourceUri).rotation + rotation, maxSide };
    await waitMs(10);
    images.set(uri, image);
    return { uri, width: maxSide, height: maxSide };
  });
  adapters = {
    recognizer: { recognize },
    imageProcessor: { transformImage },
    files: {
      getFileSize: async () => 200_000,
      deleteTemporaryFile: async (uri) => images.delete(uri),
    },
  };
});

afterEach(() => jest.useRealTimers());

async function runScan(signal) {
  const scan = scanCard(SOURCE_URI, adapters, signal);
  await jest.runAllTimersAsync();
  return scan;
}

function abortAfter(delayMs) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), delayMs);
  return controller.signal;
}

describe('reading', () => {
  test('returns the values of a clear card', async () => {
    expect(await runScan()).toMatchObject({
      outcome: 'read',
      reading: { fields: { n: { value: 250 } } },
    });
  });

  test('never passes the source to the recognizer', async () => {
    await runScan();

    expect(recognize).not.toHaveBeenCalledWith(SOURCE_URI);
  });

  test('recognizes a card of printed classes once', async () => {
    recognize.mockResolvedValue(createRecognitionResult(LRI_ROWS));

    await runScan();

    expect(recognize).toHaveBeenCalledTimes(1);
  });

  test('flags a number that a second recognition contradicts', async () => {
    recognize.mockResolvedValueOnce(CLEAR_CARD_RESULT);
    recognize.mockResolvedValueOnce(createRecognitionResult([['Available Nitrogen', '290']]));

    const { reading } = await runScan();

    expect(reading.fields.n.uncertainty.reason).toBe('repairedValue');
  });

  test('prefers a rotation that gives more values', async () => {
    recognize.mockResolvedValueOnce(createRecognitionResult([['Available Nitrogen', '290']]));

    const { reading } = await runScan();

    expect(reading.fields.n.value).toBe(250);
  });
});

describe('the returned image', () => {
  test.each([0, 90, 180, 270])('has the rotation of %d° that was read', async (rotation) => {
    recognize.mockImplementation(async (uri) =>
      images.get(uri).rotation === rotation ? CLEAR_CARD_RESULT : EMPTY_RESULT,
    );

    const { imageUri } = await runScan();

    expect(images.get(imageUri).rotation).toBe(rotation);
  });

  test('is upright when the recognizer reads sideways text', async () => {
    recognize.mockResolvedValue(rotateResult(CLEAR_CARD_RESULT, 90));

    const { imageUri } = await runScan();

    expect(images.get(imageUri).rotation).toBe(270);
  });

  test('shrinks until it fits 400 KB', async () => {
    adapters.files.getFileSize = async (uri) => images.get(uri).maxSide * 300;

    const { imageUri } = await runScan();

    expect(images.get(imageUri).maxSide).toBe(1280);
  });

  test('is the only temporary file that remains', async () => {
    recognize.mockResolvedValueOnce(EMPTY_RESULT);

    const { imageUri } = await runScan();

    expect([...images.keys()]).toEqual([SOURCE_URI, imageUri]);
  });
});

describe('failure', () => {
  test.each([
    ['finds no text', async () => EMPTY_RESULT],
    ['rejects', () => Promise.reject(new Error('Recognition failed'))],
    ['never settles', neverSettle],
  ])('is unread, with an image, when the recognizer %s', async (_, implementation) => {
    recognize.mockImplementation(implementation);

    expect(await runScan()).toEqual({
      outcome: 'unread',
      imageUri: 'file:///cache/2.jpg',
      reading: EMPTY_READING,
    });
  });

  test('is undecodable when the source cannot be opened', async () => {
    adapters.imageProcessor.transformImage.mockRejectedValue(new Error('Decoding failed'));

    expect(await runScan()).toEqual({
      outcome: 'undecodable',
      imageUri: null,
      reading: EMPTY_READING,
    });
  });

  test('times out after 20 s in all', async () => {
    recognize.mockImplementation(() => waitMs(8_000));
    const startTime = Date.now();

    const duration = scanCard(SOURCE_URI, adapters).then(() => Date.now() - startTime);
    await jest.runAllTimersAsync();

    expect(await duration).toBe(20_000);
  });

  test('keeps the first reading when the second times out', async () => {
    recognize.mockResolvedValueOnce(CLEAR_CARD_RESULT).mockImplementation(neverSettle);

    expect((await runScan()).outcome).toBe('read');
  });

  test('does not block the next scan after a call that never settles', async () => {
    recognize.mockImplementationOnce(neverSettle);
    await runScan();

    expect((await runScan()).outcome).toBe('read');
  });
});

describe('abort', () => {
  test.each([
    ['a transform', 15],
    ['recognition', 500],
  ])('during %s leaves no temporary file', async (_, delayMs) => {
    recognize.mockImplementation(() => waitMs(1_000));

    await runScan(abortAfter(delayMs));

    expect([...images.keys()]).toEqual([SOURCE_URI]);
  });

  test('stops the remaining rotations', async () => {
    recognize.mockImplementation(() => waitMs(1_000));

    await runScan(abortAfter(500));

    expect(recognize).toHaveBeenCalledTimes(1);
  });

  test('before the start does no work', async () => {
    await runScan(AbortSignal.abort());

    expect(adapters.imageProcessor.transformImage).not.toHaveBeenCalled();
  });
});
