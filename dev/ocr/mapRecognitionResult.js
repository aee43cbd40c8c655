/** Tesseract's boxes are axis-aligned, so the corner points take their slope from the baseline. */
function mapGeometry({ x0, y0, x1, y1 }, baseline) {
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  const halfRise = (slope * (x1 - x0)) / 2;
  return {
    frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
    cornerPoints: [
      { x: x0, y: y0 - halfRise },
      { x: x1, y: y0 + halfRise },
      { x: x1, y: y1 + halfRise },
      { x: x0, y: y1 - halfRise },
    ],
  };
}

function mapLineToBlock({ text, bbox, baseline, words }) {
  const line = { text: text.trim(), ...mapGeometry(bbox, baseline), recognizedLanguages: [] };
  const elements = words.map((word) => ({ text: word.text, ...mapGeometry(word.bbox, baseline) }));
  return { ...line, lines: [{ ...line, elements }] };
}

/**
 * Converts a tesseract.js page to ML Kit's result shape, which has no confidence. Coordinates are
 * pixels of the prepared image.
 */
export function mapRecognitionResult(page) {
  const blocks = (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(mapLineToBlock);
  return { text: blocks.map((block) => block.text).join('\n'), blocks };
}
