import Tesseract from 'tesseract.js';

import { mapRecognitionResult } from './mapRecognitionResult.js';
import { prepareImage } from './prepareImage.js';

/** `assetPaths` holds tesseract.js path options. Any that is needed but absent defaults to a CDN. */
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
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const bytes = new Uint8Array(header.length + pixels.length);
  bytes.set(header);
  bytes.set(pixels, header.length);
  return bytes;
}

/** Recognizes `{ data, width, height }` RGBA pixels and returns a result in ML Kit's shape. */
export async function recognizeImage(worker, rgbaImage) {
  const image = prepareImage(rgbaImage);
  if (!image) return { text: '', blocks: [] };

  const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true });
  return mapRecognitionResult(data);
}
