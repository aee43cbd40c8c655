import { getWorkingSize } from './prepareImage.js';
import { createOcrWorker, recognizeImage } from './recognizeImage.js';

/** The URL path at which the preview serves the output of `copyOcrAssets`. */
const ASSET_PATH = '/ocr';

let workerPromise = null;

function getWorker() {
  workerPromise ??= createOcrWorker({
    workerPath: `${ASSET_PATH}/worker.min.js`,
    corePath: ASSET_PATH,
    langPath: ASSET_PATH,
    workerBlobURL: false,
  });
  return workerPromise;
}

async function decodeImage(uri) {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const { width, height } = getWorkingSize(image.naturalWidth, image.naturalHeight);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}

export const recognizer = {
  async recognize(uri) {
    const [worker, rgbaImage] = await Promise.all([getWorker(), decodeImage(uri)]);
    return recognizeImage(worker, rgbaImage);
  },
};
