import Tesseract from 'tesseract.js';

import { mapRecognitionResult } from './mapRecognitionResult.js';
import { prepareImage } from './prepareImage.js';

/** White pixels around the image. Tesseract prints errors for marks at the very edge. */
const BORDER_WIDTH = 80;

/** `assetPaths` holds the path options of tesseract.js, which otherwise default to a CDN. */
export async function createOcrWorker(assetPaths) {
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    ...assetPaths,
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler it also throws an uncaught error.
    errorHandler: () => {},
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SPARSE_TEXT,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

function encodePgm({ pixels, width, height }) {
  const paddedWidth = width + 2 * BORDER_WIDTH;
  const paddedHeight = height + 2 * BORDER_WIDTH;
  const header = new TextEncoder().encode(`P5\n${paddedWidth} ${paddedHeight}\n255\n`);
  const bytes = new Uint8Array(header.length + paddedWidth * paddedHeight).fill(255);
  bytes.set(header);
  for (let row = 0; row < height; row += 1) {
    const offset = header.length + (row + BORDER_WIDTH) * paddedWidth + BORDER_WIDTH;
    bytes.set(pixels.subarray(row * width, (row + 1) * width), offset);
  }
  return bytes;
}

/** Recognizes `{ data, width, height }` RGBA pixels and returns a result in ML Kit's shape. */
export async function recognizeImage(worker, rgbaImage) {
  const image = prepareImage(rgbaImage);
  if (!image) return { text: '', blocks: [] };

  const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true });
  return mapRecognitionResult(data);
}
