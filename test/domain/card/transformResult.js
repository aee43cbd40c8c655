/** Applies `mapLine` to each line of an ML Kit result. */
export function mapLines(result, mapLine) {
  const blocks = result.blocks.map((block) => ({ ...block, lines: block.lines.flatMap(mapLine) }));
  return { ...result, blocks };
}

export function mapWords(result, mapWord) {
  return mapLines(result, (line) => ({ ...line, elements: line.elements.map(mapWord) }));
}

/** Moves the corner points of each word by `mapPoint`, and fits its frame around them. */
export function mapPoints(result, mapPoint) {
  return mapWords(result, (word) => {
    const cornerPoints = word.cornerPoints.map((point) => mapPoint(point, word));
    const xs = cornerPoints.map((point) => point.x);
    const ys = cornerPoints.map((point) => point.y);
    const [left, top] = [Math.min(...xs), Math.min(...ys)];
    const frame = { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
    return { ...word, frame, cornerPoints };
  });
}

export function rotateResult(result, clockwiseDegrees) {
  const cosine = Math.cos((clockwiseDegrees * Math.PI) / 180);
  const sine = Math.sin((clockwiseDegrees * Math.PI) / 180);
  return mapPoints(result, ({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }));
}

/** Views the page at an angle. A tilt of 0.2 is 20% farther from the camera 1,000 px on. */
export function tiltResult(result, tiltX, tiltY) {
  return mapPoints(result, ({ x, y }) => {
    const depth = 1 + (tiltX * x + tiltY * y) / 1000;
    return { x: x / depth, y: y / depth };
  });
}
