/** Offsets that compose a 27 px filter window, which is wider than any printed stroke. */
const WINDOW_OFFSETS = [1, 3, 9];

function filterAlongAxis(pixels, stride, selectValue) {
  let source = pixels;
  for (const windowOffset of WINDOW_OFFSETS) {
    const offset = windowOffset * stride;
    const target = source.slice();
    for (let index = offset; index < source.length - offset; index += 1) {
      target[index] = selectValue(source[index - offset], source[index], source[index + offset]);
    }
    source = target;
  }
  return source;
}

function filterWindow(pixels, width, selectValue) {
  return filterAlongAxis(filterAlongAxis(pixels, 1, selectValue), width, selectValue);
}

/** Divides a grey image by its morphological closing, so shadows and cell colours become white. */
export function flattenLighting({ pixels, width, height }) {
  const background = filterWindow(filterWindow(pixels, width, Math.max), width, Math.min);
  const flattened = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    flattened[index] = (255 * (pixels[index] + 1)) / (background[index] + 1);
  }
  return { pixels: flattened, width, height };
}
