import { screen } from '@testing-library/react-native';
import { CLEAR_CARD_RESULT, createRecognitionResult, EMPTY_RESULT } from '../fakes/recognizer.js';
import { advanceTime, launchApp, phone, pressButton, typeText } from '../support/appDriver.jsx';
import { uploadCard } from '../support/flows.js';

const IMAGE = { uri: 'file:///cache/picked.jpg', mimeType: 'image/png', width: 800, height: 600 };
const UNREAD_MESSAGE = 'Could not read card, enter values';

function recognizeAfter(delayMs) {
  phone.recognizer.recognize.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, CLEAR_CARD_RESULT)),
  );
}

test.each([
  [{ mimeType: 'image/heic' }, /not a JPG or PNG/],
  [{ width: 12000, height: 9000 }, /more than 52 megapixels/],
])('refuses an image with %j', async (properties, expected) => {
  phone.imagePicker.pickImage.mockResolvedValue({ ...IMAGE, ...properties });

  await uploadCard();

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('refuses an image over 15 MB', async () => {
  phone.files.getFileSize = async () => 15 * 1024 * 1024 + 1;

  await uploadCard();

  expect(screen.getByRole('alert')).toHaveTextContent(/larger than 15 MB/);
});

test('refuses an undecodable image', async () => {
  phone.imageProcessor.transformImage.mockRejectedValue(new Error('Decoding failed'));

  await uploadCard();

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
});

test('returns from Capture to Home when the picker is cancelled', async () => {
  phone.imagePicker.pickImage.mockResolvedValue(null);
  await launchApp();
  await pressButton('Scan card');

  await pressButton('Upload image');

  expect(screen.getByText('Enter values manually')).toBeOnTheScreen();
});

test('reads an image that was picked while the app was closed', async () => {
  phone.imagePicker.getPendingImage.mockResolvedValueOnce(IMAGE);

  await launchApp();

  expect(screen.getByLabelText('Nitrogen')).toHaveDisplayValue('250');
});

test('shows "Reading card…" until the 20 s limit', async () => {
  recognizeAfter(60_000);
  await uploadCard();

  await advanceTime(19_900);

  expect(screen.getByText('Reading card…')).toBeOnTheScreen();
});

test.each([
  ['returns an empty result', async () => EMPTY_RESULT],
  ['throws', () => Promise.reject(new Error('Recognition failed'))],
  ['never settles', () => new Promise(() => {})],
])('opens Review with the unread message when the recognizer %s', async (_, recognize) => {
  phone.recognizer.recognize = recognize;
  await uploadCard();

  await advanceTime(20_000);

  expect(screen.getByText(UNREAD_MESSAGE)).toBeOnTheScreen();
});

test('opens Review with the unread message when decoding never ends', async () => {
  phone.imageProcessor.transformImage.mockReturnValue(new Promise(() => {}));
  await uploadCard();

  await advanceTime(20_000);

  expect(screen.getByText(UNREAD_MESSAGE)).toBeOnTheScreen();
});

test('discards a result that arrives after the timeout', async () => {
  recognizeAfter(21_000);
  await uploadCard();

  await advanceTime(22_000);

  expect(screen.getByLabelText('Nitrogen')).toHaveDisplayValue('');
});

test('discards a result that arrives after Back', async () => {
  recognizeAfter(1000);
  await uploadCard();

  await pressButton('Back');
  await advanceTime(2000);

  expect(screen.getByText('Enter values manually')).toBeOnTheScreen();
});

test('keeps Settings open when a scan ends underneath it', async () => {
  recognizeAfter(1000);
  await uploadCard();

  await pressButton('Settings');
  await advanceTime(2000);

  expect(screen.getByText('Language')).toBeOnTheScreen();
});

test('keeps typed details through a retake', async () => {
  phone.recognizer.recognize.mockResolvedValue(EMPTY_RESULT);
  await uploadCard();
  await pressButton(/plot name/);
  await typeText('Plot name', 'Canal plot');
  phone.recognizer.recognize.mockResolvedValue(CLEAR_CARD_RESULT);

  await pressButton('Retake photo');
  await pressButton('Upload image');

  expect(screen.getByLabelText('Nitrogen')).toHaveDisplayValue('250');
  expect(screen.getByText('Canal plot')).toBeOnTheScreen();
});

test('leaves no temporary file after a scan is abandoned', async () => {
  await uploadCard();

  await pressButton('Back');
  await pressButton('Leave');

  expect(phone.files.temporaryUris.size).toBe(0);
});

describe('a retake of a partly read card', () => {
  async function retakeWith(result) {
    phone.recognizer.recognize.mockResolvedValue(result);
    await pressButton('Retake photo');
    await pressButton('Upload image');
  }

  beforeEach(() => {
    const rows = [
      ['Soil Health Card'],
      ['Organic Carbon (OC)', '0.42', '%'],
      ['Available Nitrogen (N)', '250', 'kg/ha'],
      ['Available Phosphorus (P)', '30', 'kg/ha'],
    ];
    phone.recognizer.recognize.mockResolvedValue(createRecognitionResult(rows));
    return uploadCard();
  });

  test('keeps a corrected value', async () => {
    await typeText('Nitrogen', '350');

    await retakeWith(CLEAR_CARD_RESULT);

    expect(screen.getByLabelText('Nitrogen')).toHaveDisplayValue('350');
  });

  test('keeps the earlier values when the new photo is unread', async () => {
    await retakeWith(EMPTY_RESULT);

    expect(screen.getByLabelText('Nitrogen')).toHaveDisplayValue('250');
  });
});
