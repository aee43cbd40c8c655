/** Grid searches, coarse to fine. `binSize` is in pixels and `divergenceStep` is per pixel. */
const SEARCH_PASSES = [
  { slopeStep: 0.01, slopeCount: 24, divergenceStep: 2e-5, divergenceCount: 10, binSize: 10 },
  { slopeStep: 0.002, slopeCount: 5, divergenceStep: 4e-6, divergenceCount: 5, binSize: 4 },
];
const MAX_POINT_COUNT = 12_000;
const BIN_MASK = 2047;

function countAlignedPairs(points, { slope, divergence }, binSize) {
  const profile = new Uint16Array(BIN_MASK + 1);
  let pairCount = 0;
  for (const { x, y } of points) {
    const bin = Math.floor((y - slope * x) / (1 + divergence * x) / binSize) & BIN_MASK;
    pairCount += profile[bin];
    profile[bin] += 1;
  }
  return pairCount;
}

/** Fits the lines `y = slope * x + offset * (1 + divergence * x)` on which most `points` lie. */
function fitLines(points) {
  let best = { slope: 0, divergence: 0 };
  for (const { slopeStep, slopeCount, divergenceStep, divergenceCount, binSize } of SEARCH_PASSES) {
    const centre = best;
    let bestCount = countAlignedPairs(points, centre, binSize);
    for (let row = -slopeCount; row <= slopeCount; row += 1) {
      for (let column = -divergenceCount; column <= divergenceCount; column += 1) {
        const slope = centre.slope + row * slopeStep;
        const divergence = centre.divergence + column * divergenceStep;
        const pairCount = countAlignedPairs(points, { slope, divergence }, binSize);
        if (pairCount > bestCount) [best, bestCount] = [{ slope, divergence }, pairCount];
      }
    }
  }
  return best;
}

/**
 * Finds the directions of the rows and columns that `components` form. Returns the homography
 * from a frontal view to the photo, both with the origin at their centre.
 */
export function fitPerspective(components, { width, height }) {
  const indexes = components.flatMap((component) => component.indexes);
  const sampleStep = Math.ceil(indexes.length / MAX_POINT_COUNT);
  const points = indexes
    .filter((_, position) => position % sampleStep === 0)
    .map((index) => ({ x: (index % width) - width / 2, y: index / width - height / 2 }));

  const rows = fitLines(points);
  const columns = fitLines(points.map(({ x, y }) => ({ x: y, y: x })));
  return {
    shearX: columns.slope,
    shearY: rows.slope,
    tiltX: rows.divergence - columns.divergence * rows.slope,
    tiltY: columns.divergence - rows.divergence * columns.slope,
  };
}
