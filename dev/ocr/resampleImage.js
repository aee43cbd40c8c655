/** Tesseract drops fewer decimal points from slightly widened text. */
const HORIZONTAL_STRETCH = 1.1;
const MARGIN = 60;
/** Bounds the time of one recognition. */
const MAX_PIXEL_COUNT = 5_000_000;

function interpolatePixel({ pixels, width, height }, x, y) {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 255;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const upperIndex = row * width + column;
  const lowerIndex = upperIndex + width;
  const upper = pixels[upperIndex] + (x - column) * (pixels[upperIndex + 1] - pixels[upperIndex]);
  const lower = pixels[lowerIndex] + (x - column) * (pixels[lowerIndex + 1] - pixels[lowerIndex]);
  return upper + (y - row) * (lower - upper);
}

/** Returns the rectangle around `glyphs` in the frontal view. */
function findTextArea(image, glyphs, { shearX, shearY, tiltX, tiltY }) {
  const points = glyphs.map((glyph) => {
    const x = glyph.x - image.width / 2;
    const y = glyph.y - image.height / 2;
    const depth = (1 + tiltX * x + tiltY * y) * (1 - shearX * shearY);
    return { x: (x - shearX * y) / depth, y: (y - shearY * x) / depth };
  });
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const left = Math.min(...xs) - MARGIN;
  const top = Math.min(...ys) - MARGIN;
  return {
    left,
    top,
    width: Math.max(...xs) + MARGIN - left,
    height: Math.max(...ys) + MARGIN - top,
  };
}

/** Returns the frontal view of the text of a grey image, and its `scale` of at most `maxScale`. */
export function resampleImage(image, glyphs, homography, maxScale) {
  const { shearX, shearY, tiltX, tiltY } = homography;
  const area = findTextArea(image, glyphs, homography);
  const scale = Math.min(maxScale, Math.sqrt(MAX_PIXEL_COUNT / (area.width * area.height)));
  const width = Math.round(HORIZONTAL_STRETCH * scale * area.width);
  const height = Math.round(scale * area.height);

  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row += 1) {
    const frontalY = area.top + row / scale;
    for (let column = 0; column < width; column += 1) {
      const frontalX = area.left + column / (HORIZONTAL_STRETCH * scale);
      const x = frontalX + shearX * frontalY;
      const y = frontalY + shearY * frontalX;
      const depth = 1 - tiltX * x - tiltY * y;
      const sourceX = image.width / 2 + x / depth;
      const sourceY = image.height / 2 + y / depth;
      pixels[row * width + column] = interpolatePixel(image, sourceX, sourceY);
    }
  }
  return { pixels, width, height, scale };
}
