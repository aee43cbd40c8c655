import { findUprightRotation } from '../domain/card/findUprightRotation.js';
import { mergeReadings, needsSecondReading } from '../domain/card/mergeReadings.js';
import { EMPTY_READING, parseCard } from '../domain/card/parseCard.js';
import { createScanImages } from './scanImages.js';
import { withTimeout } from './withTimeout.js';

const SCAN_TIMEOUT_MS = 20_000;
const PREVIOUS_CALL_TIMEOUT_MS = 3_000;

/** Clockwise degrees. A sideways photo is more common than an upside-down one. */
const ROTATIONS = [0, 90, 270, 180];
/** Two certain or three uncertain fields prove the orientation, so no further one is tried. */
const SUFFICIENT_SCORE = 1.5;

const EMPTY_SCAN = { outcome: 'unread', imageUri: null, reading: EMPTY_READING };

const lastCallByRecognizer = new WeakMap();

const ignoreError = () => {};

function scoreReading({ fields, unreadReasons }) {
  const confidenceSum = Object.values(fields).reduce(
    (sum, field) => sum + (field?.confidence ?? 0),
    0,
  );
  return confidenceSum + Object.keys(unreadReasons).length;
}

/** Resolves the recognizer's result, or null when it fails. */
async function recognizeImage(uri, recognizer, images) {
  // Recognition cannot be cancelled, so the call of an abandoned scan may still be running.
  const previousCall = lastCallByRecognizer.get(recognizer);
  if (previousCall) await withTimeout(previousCall, PREVIOUS_CALL_TIMEOUT_MS).catch(ignoreError);
  images.assertOpen();

  try {
    const call = recognizer.recognize(uri);
    lastCallByRecognizer.set(recognizer, call);
    return await call;
  } catch {
    return null;
  }
}

/** Resolves the best scan among the rotations, and passes each improvement to `onProgress`. */
async function readRotations(sourceUri, recognizer, images, onProgress) {
  const baseUri = await images.encodeForRecognition(sourceUri, 0);
  const unreadUri = await images.encodeForStorage(baseUri, 0);
  let scan = { outcome: 'unread', imageUri: unreadUri, reading: EMPTY_READING };
  onProgress(scan);

  for (const rotation of ROTATIONS) {
    const uri = rotation === 0 ? baseUri : await images.encodeForRecognition(baseUri, rotation);
    const result = await recognizeImage(uri, recognizer, images);
    const reading = parseCard(result);
    if (scoreReading(reading) <= scoreReading(scan.reading)) continue;

    const uprightRotation = (rotation + findUprightRotation(result)) % 360;
    const imageUri =
      uprightRotation === 0 ? unreadUri : await images.encodeForStorage(baseUri, uprightRotation);
    scan = { outcome: 'read', imageUri, reading };
    onProgress(scan);
    if (scoreReading(reading) >= SUFFICIENT_SCORE) break;
  }
  return scan;
}

/** The stored image has another size and quality, so its recognition makes other mistakes. */
async function readAndVerify(sourceUri, recognizer, images, onProgress) {
  const scan = await readRotations(sourceUri, recognizer, images, onProgress);
  if (scan.outcome !== 'read' || !needsSecondReading(scan.reading)) return;

  const secondReading = parseCard(await recognizeImage(scan.imageUri, recognizer, images));
  onProgress({ ...scan, reading: mergeReadings(scan.reading, secondReading) });
}

function waitForAbort(signal) {
  return new Promise((resolve) => signal?.addEventListener('abort', resolve, { once: true }));
}

/**
 * Reads the soil card at `sourceUri`. Resolves `{ outcome, imageUri, reading }` and never rejects.
 * `outcome` is 'read', 'unread' or 'undecodable'. The caller deletes `sourceUri` and `imageUri`,
 * a temporary JPEG in the orientation that was read.
 */
export async function scanCard(sourceUri, { recognizer, imageProcessor, files }, signal) {
  if (signal?.aborted) return EMPTY_SCAN;

  const images = createScanImages({ imageProcessor, files });
  let bestScan = EMPTY_SCAN;
  const scanPromise = readAndVerify(sourceUri, recognizer, images, (scan) => {
    bestScan = scan;
  }).catch(() => {
    if (bestScan === EMPTY_SCAN) bestScan = { ...EMPTY_SCAN, outcome: 'undecodable' };
  });
  // After a timeout or a failed transform, the best result so far is the outcome.
  await withTimeout(Promise.race([scanPromise, waitForAbort(signal)]), SCAN_TIMEOUT_MS).catch(
    ignoreError,
  );

  const finalScan = bestScan;
  await images.close(finalScan.imageUri);
  if (!signal?.aborted) return finalScan;

  if (finalScan.imageUri) await files.deleteTemporaryFile(finalScan.imageUri);
  return EMPTY_SCAN;
}
