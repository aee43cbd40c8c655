import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { LANGUAGE_DATA_PATH } from '../../dev/ocr/copyOcrAssets.js';
import { getWorkingSize } from '../../dev/ocr/prepareImage.js';
import { createOcrWorker, recognizeImage } from '../../dev/ocr/recognizeImage.js';

async function recognizeFile(worker, uri) {
  const metadata = await sharp(uri).metadata();
  const size = getWorkingSize(metadata.width, metadata.height);
  const data = await sharp(uri).resize(size).ensureAlpha().raw().toBuffer();
  return recognizeImage(worker, { data, ...size });
}

function createRecognizer(worker) {
  let lastCall = null;
  return {
    recognize(uri) {
      lastCall = recognizeFile(worker, uri);
      return lastCall;
    },
    /** A call that outlives its scan would otherwise use up the time of the next scan. */
    waitUntilIdle: () => Promise.allSettled([lastCall]),
  };
}

function createImageProcessor(outputDirectory) {
  return {
    async transformImage(sourceUri, { maxSide, rotation, quality }) {
      const uri = path.join(outputDirectory, `${randomUUID()}.jpg`);
      const { width, height } = await sharp(sourceUri)
        .autoOrient()
        .rotate(rotation)
        .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: Math.round(quality * 100) })
        .toFile(uri);
      return { uri, width, height };
    },
  };
}

const files = {
  getFileSize: async (uri) => (await stat(uri)).size,
  deleteTemporaryFile: (uri) => rm(uri, { force: true }),
};

/** Returns the adapters of `scanCard` for Node, where a URI is a file path. */
export async function createNodeAdapters() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bogase-scan-'));
  const worker = await createOcrWorker({ langPath: path.dirname(LANGUAGE_DATA_PATH) });
  return {
    recognizer: createRecognizer(worker),
    imageProcessor: createImageProcessor(outputDirectory),
    files,
    async dispose() {
      await worker.terminate();
      await rm(outputDirectory, { recursive: true, force: true });
    },
  };
}
