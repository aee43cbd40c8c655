import { getMedian } from '../../src/domain/collections.js';
import { eraseRules } from './eraseRules.js';
import { blurPixels, closePixels, dividePixels, mapLevels, sharpenPixels } from './filters.js';
import { findComponents } from './findComponents.js';
import { findGlyphs } from './findGlyphs.js';
import { fitPerspective } from './fitPerspective.js';
import { resampleImage } from './resampleImage.js';

/** The longer side of the image that `prepareImage` expects, in pixels. */
const MIN_WORKING_SIDE = 1600;
const MAX_WORKING_SIDE = 2400;

/** Grey levels of an evenly lit image. */
const MAX_INK_LEVEL = 195;
const MAX_RULE_LEVEL = 185;
const MIN_PAPER_LEVEL = 235;

/** Compose a 27 px window, which is wider than any printed stroke. */
const BACKGROUND_DISTANCES = [1, 3, 9];
const MIN_COMPONENT_AREA = 30;

/** Text is scaled to this many pixels. Larger text is slower and no more accurate. */
const TARGET_GLYPH_HEIGHT = 24;
const SHARPEN_AMOUNT = 1;
const GAMMA = 1.3;

const getOffsets = (distances, width) => distances.flatMap((step) => [step, step * width]);

/** Returns the size to which the caller resizes an image for `prepareImage`. */
export function getWorkingSize(width, height) {
  const longerSide = Math.max(width, height);
  const scale = Math.min(Math.max(longerSide, MIN_WORKING_SIDE), MAX_WORKING_SIDE) / longerSide;
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

function convertToGrey({ data, width, height }) {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    // Without the blue channel, red, yellow and green cells stay lighter than their text.
    pixels[index] = (data[4 * index] + data[4 * index + 1]) >> 1;
  }
  return { pixels, width, height };
}

/** Turns shadows and cell colours white. */
function flattenLighting({ pixels, width, height }) {
  const denoised = blurPixels(pixels, getOffsets([1], width));
  const background = closePixels(denoised, getOffsets(BACKGROUND_DISTANCES, width));
  return { pixels: dividePixels(pixels, background), width, height };
}

function findDarkComponents({ pixels, width }, maxLevel) {
  return findComponents(
    mapLevels(pixels, (level) => Number(level <= maxLevel)),
    width,
  );
}

/** Darkens thin strokes and decimal points, and whitens the paper's noise. */
function enhanceStrokes({ pixels, width, height }) {
  const sharpened = sharpenPixels(pixels, getOffsets([1, 2, 3], width), SHARPEN_AMOUNT);
  return {
    pixels: mapLevels(sharpened, (level) => 255 * (level / MIN_PAPER_LEVEL) ** GAMMA),
    width,
    height,
  };
}

/**
 * Returns an evenly lit, frontal grey image without table rules, or null when `rgbaImage` has no
 * horizontal text.
 */
export function prepareImage(rgbaImage) {
  const photo = flattenLighting(convertToGrey(rgbaImage));
  const components = findDarkComponents(photo, MAX_INK_LEVEL).filter(
    ({ indexes }) => indexes.length >= MIN_COMPONENT_AREA,
  );
  const glyphs = findGlyphs(components);
  if (!glyphs) return null;

  const glyphHeight = getMedian(glyphs.map((glyph) => glyph.height));
  const homography = fitPerspective(components, photo);
  const page = resampleImage(photo, glyphs, homography, TARGET_GLYPH_HEIGHT / glyphHeight);
  const pageComponents = findDarkComponents(page, MAX_RULE_LEVEL);
  return enhanceStrokes(eraseRules(page, pageComponents, page.scale * glyphHeight));
}
