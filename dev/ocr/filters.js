// Filters over grey pixels in row order. An offset of 1 is one column, and of the width one row.

/** Branch-free, because `Math.max` mispredicts on noisy pixels. */
function getMaxByte(first, second) {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

function dilateByOffset(source, offset) {
  const target = source.slice();
  for (let index = offset; index < source.length - offset; index += 1) {
    const outerMax = getMaxByte(source[index - offset], source[index + offset]);
    target[index] = getMaxByte(outerMax, source[index]);
  }
  return target;
}

function blurByOffset(source, offset) {
  const target = source.slice();
  for (let index = offset; index < source.length - offset; index += 1) {
    target[index] = (source[index - offset] + 2 * source[index] + source[index + offset]) >> 2;
  }
  return target;
}

export function blurPixels(pixels, offsets) {
  return offsets.reduce(blurByOffset, pixels);
}

/** Applies `mapLevel` to each grey level, and clamps the result to 0..255. */
export function mapLevels(pixels, mapLevel) {
  const table = Uint8ClampedArray.from({ length: 256 }, (_, level) => mapLevel(level));
  const mapped = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) mapped[index] = table[pixels[index]];
  return mapped;
}

/** Morphological closing: removes whatever is dark and smaller than twice the sum of `offsets`. */
export function closePixels(pixels, offsets) {
  const dilateAndInvert = (source) =>
    mapLevels(offsets.reduce(dilateByOffset, source), (level) => 255 - level);
  return dilateAndInvert(dilateAndInvert(pixels));
}

/** Turns white whatever is as light as `background`. */
export function dividePixels(pixels, background) {
  const quotients = new Uint8ClampedArray(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    quotients[index] = (255 * (pixels[index] + 1)) / (background[index] + 1);
  }
  return new Uint8Array(quotients.buffer);
}

/** Unsharp mask. */
export function sharpenPixels(pixels, offsets, amount) {
  const blurred = blurPixels(pixels, offsets);
  const sharpened = new Uint8ClampedArray(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    sharpened[index] = pixels[index] + amount * (pixels[index] - blurred[index]);
  }
  return new Uint8Array(sharpened.buffer);
}
