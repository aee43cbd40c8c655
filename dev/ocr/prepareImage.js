import { findComponents } from './findComponents.js';
import { flattenLighting } from './flattenLighting.js';

/** The longer side, in pixels, to which an image is resized. All pixel sizes assume it. */
export const WORKING_SIDE = 2400;

const INK_THRESHOLD = 190;
const MAX_GLYPH_WIDTH = 240;
const MAX_GLYPH_HEIGHT = 90;

function convertToGrey({ data, width, height }) {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = (data[4 * index] + data[4 * index + 1]) / 2;
  }
  return { pixels, width, height };
}

/** Returns an evenly lit grey image without table rules. */
export function prepareImage(rgbaImage) {
  const image = flattenLighting(convertToGrey(rgbaImage));
  const inkMask = image.pixels.map((value) => value < INK_THRESHOLD);
  for (const component of findComponents(inkMask, image.width)) {
    if (component.width <= MAX_GLYPH_WIDTH && component.height <= MAX_GLYPH_HEIGHT) continue;
    for (const index of component.indexes) image.pixels[index] = 255;
  }
  return image;
}
