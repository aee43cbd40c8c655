import { findMinBy, getMedian } from '../../collections.js';

/** Returns the multiples of `step` up to ±`limit`, smallest magnitude first. */
function listCandidates(step, limit) {
  const candidates = [0];
  for (let count = 1; count * step <= limit; count += 1) {
    candidates.push(count * step, -count * step);
  }
  return candidates;
}

/** Corner points fix the slope to 2°. A wider search could align each row with the next one. */
const RESIDUAL_SLOPES = listCandidates(0.005, 0.03);
const UNKNOWN_SLOPES = listCandidates(0.005, 0.18);
/** Perspective: the fraction by which the row pitch grows from the centre to the right edge. */
const DIVERGENCES = listCandidates(0.01, 0.16);

const BINS_PER_TEXT_HEIGHT = 6;
/** The profile wraps around, so that its size does not depend on the coordinates. */
const BIN_MASK = 4095;

/** Returns the median clockwise angle of the wider words in radians, or null if none has one. */
export function findTextAngle(words) {
  const angledWords = words.filter((word) => word.angle !== null);
  if (angledWords.length === 0) return null;

  const medianWidth = getMedian(angledWords.map((word) => word.width));
  const angles = angledWords.filter((word) => word.width >= medianWidth).map((word) => word.angle);
  return Math.atan2(getMedian(angles.map(Math.sin)), getMedian(angles.map(Math.cos)));
}

/** Returns the word centres in text heights from the page centre, rotated back by `angle`. */
function normalizeCentres(words, angle, textHeight) {
  const centreX = getMedian(words.map((word) => word.x));
  const centreY = getMedian(words.map((word) => word.y));
  const cosine = Math.cos(angle) / textHeight;
  const sine = Math.sin(angle) / textHeight;
  const centres = words.map(({ x, y }) => ({
    x: (x - centreX) * cosine + (y - centreY) * sine,
    y: (y - centreY) * cosine - (x - centreX) * sine,
  }));
  const halfWidth = centres.reduce((max, { x }) => Math.max(max, Math.abs(x)), 1);
  return centres.map(({ x, y }) => ({ x, y, relativeX: x / halfWidth }));
}

function getRowY({ x, y, relativeX }, slope, divergence) {
  return (y - slope * x) / (1 + divergence * relativeX);
}

/** Counts the pairs of words that share a row, with more weight for a closer pair. */
function scoreAlignment(centres, slope, divergence, profile) {
  profile.fill(0);
  let score = 0;
  for (const centre of centres) {
    const bin = Math.floor(getRowY(centre, slope, divergence) * BINS_PER_TEXT_HEIGHT) & BIN_MASK;
    for (let index = bin - 1; index <= bin + 1; index += 1) {
      score += profile[index & BIN_MASK];
      profile[index & BIN_MASK] += 1;
    }
  }
  return score;
}

function fitRows(centres, slopes) {
  const profile = new Uint16Array(BIN_MASK + 1);
  const getCost = (slope, divergence) => -scoreAlignment(centres, slope, divergence, profile);
  const fitSlope = (divergence) => findMinBy(slopes, (slope) => getCost(slope, divergence));
  const fitDivergence = (slope) =>
    findMinBy(DIVERGENCES, (divergence) => getCost(slope, divergence));

  const firstSlope = fitSlope(0);
  const firstDivergence = fitDivergence(firstSlope);
  const slope = fitSlope(firstDivergence);
  return { slope, divergence: slope === firstSlope ? firstDivergence : fitDivergence(slope) };
}

function fitPage(centres, angle) {
  if (angle === null) return fitRows(centres, UNKNOWN_SLOPES);

  const fit = fitRows(centres, RESIDUAL_SLOPES);
  // Exactly level words on sloping rows mean that the corner points only repeat the frames.
  return angle === 0 && fit.slope !== 0 ? fitRows(centres, UNKNOWN_SLOPES) : fit;
}

/**
 * Removes rotation and perspective, so that the words of a printed row share one `y`. Returns
 * `{ text, left, right, y, height }` in units of the median word height.
 */
export function deskewWords(words) {
  const textHeight = getMedian(words.map((word) => word.height));
  const angle = findTextAngle(words);
  const centres = normalizeCentres(words, angle ?? 0, textHeight);
  const { slope, divergence } = fitPage(centres, angle);

  return words.map(({ text, width, height }, index) => ({
    text,
    left: centres[index].x - width / textHeight / 2,
    right: centres[index].x + width / textHeight / 2,
    y: getRowY(centres[index], slope, divergence),
    height: height / textHeight,
  }));
}
