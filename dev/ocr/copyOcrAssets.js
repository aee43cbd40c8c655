import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const LANGUAGE_DATA_PATH =
  require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz');

/** The worker loads one of the three cores, by the browser's SIMD support. */
const ASSET_PATHS = [
  LANGUAGE_DATA_PATH,
  require.resolve('tesseract.js/dist/worker.min.js'),
  require.resolve('tesseract.js-core/tesseract-core-lstm.wasm.js'),
  require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
  require.resolve('tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js'),
];

/** Copies the files that tesseract.js would otherwise download into `outputDirectory`. */
export function copyOcrAssets(outputDirectory) {
  mkdirSync(outputDirectory, { recursive: true });
  for (const assetPath of ASSET_PATHS) {
    copyFileSync(assetPath, path.join(outputDirectory, path.basename(assetPath)));
  }
}
