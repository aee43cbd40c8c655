import { findComponents } from './findComponents.js';

/** Lengths are in glyph heights. */
const MIN_RULE_LENGTH = 2.5;
const MAX_GLYPH_WIDTH = 12;
const MAX_GLYPH_HEIGHT = 4;
const MIN_GLYPH_SIDE = 0.3;

/** Pixels around a rule that its blurred edge covers. */
const RULE_MARGIN = 2;

function clearLongRuns(source, target, indexes, stride, minLength) {
  for (const start of indexes) {
    if (source[start - stride]) continue;
    let end = start;
    while (source[end]) end += stride;
    if (end - start < minLength * stride) continue;
    for (let index = start; index < end; index += stride) target[index] = 0;
  }
}

function createMask(length, components) {
  const mask = new Uint8Array(length);
  for (const { indexes } of components) {
    for (const index of indexes) mask[index] = 1;
  }
  return mask;
}

function isLargerThanGlyph({ width, height }, glyphHeight) {
  return width > MAX_GLYPH_WIDTH * glyphHeight || height > MAX_GLYPH_HEIGHT * glyphHeight;
}

/** Returns the glyph-sized parts that remain of `grids` once their straight runs are removed. */
function findTouchingGlyphs({ pixels, width }, grids, glyphHeight) {
  const gridMask = createMask(pixels.length, grids);
  const remainder = gridMask.slice();
  for (const { indexes } of grids) {
    clearLongRuns(gridMask, remainder, indexes, 1, MIN_RULE_LENGTH * glyphHeight);
    clearLongRuns(gridMask, remainder, indexes, width, MIN_RULE_LENGTH * glyphHeight);
  }
  return findComponents(remainder, width)
    .filter((part) => Math.min(part.width, part.height) >= MIN_GLYPH_SIDE * glyphHeight)
    .filter((part) => !isLargerThanGlyph(part, glyphHeight));
}

/** Whitens the table rules among `components`, on which Tesseract's segmentation fails. */
export function eraseRules(image, components, glyphHeight) {
  const grids = components.filter((component) => isLargerThanGlyph(component, glyphHeight));
  const glyphMask = createMask(image.pixels.length, findTouchingGlyphs(image, grids, glyphHeight));
  const offsets = [];
  for (let distance = -RULE_MARGIN; distance <= RULE_MARGIN; distance += 1) {
    offsets.push(distance, distance * image.width);
  }

  const pixels = image.pixels.slice();
  for (const index of grids.flatMap((grid) => grid.indexes)) {
    if (glyphMask[index]) continue;
    for (const offset of offsets) {
      if (!glyphMask[index + offset]) pixels[index + offset] = 255;
    }
  }
  return { ...image, pixels };
}
