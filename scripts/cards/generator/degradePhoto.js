import sharp from 'sharp';
import { createRandom } from './random.js';

const NOISE_TILE = { width: 61, height: 61, channels: 3 };
/** The level at which a hard-light blend leaves a pixel unchanged. */
const NEUTRAL_LEVEL = 128;

function createNoiseLayer(amplitude) {
  const random = createRandom(amplitude);
  const length = NOISE_TILE.width * NOISE_TILE.height * NOISE_TILE.channels;
  const levels = Array.from(
    { length },
    () => NEUTRAL_LEVEL + random.drawInteger(-amplitude, amplitude),
  );
  return { input: Buffer.from(levels), raw: NOISE_TILE, tile: true, blend: 'hard-light' };
}

/** Resolves to `image` as a JPEG buffer with a camera's rotation, blur and sensor noise. */
export function degradePhoto(
  image,
  { orientationDegrees, blurSigma, noiseAmplitude, jpegQuality },
) {
  return sharp(image)
    .rotate(orientationDegrees)
    .blur(blurSigma)
    .composite([createNoiseLayer(noiseAmplitude)])
    .jpeg({ quality: jpegQuality })
    .toBuffer();
}
