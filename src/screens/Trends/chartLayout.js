import { SOIL_PARAMETERS } from '../../data/soilParameters.js';
import { getLast } from '../../domain/collections.js';

/** Top to bottom. Each band has the same height, so an extreme value flattens no other band. */
export const BAND_RATINGS = ['high', 'medium', 'low'];
export const BAND_HEIGHT = 64;
export const CHART_HEIGHT = BAND_HEIGHT * BAND_RATINGS.length;

const SIDE_MARGIN = 24;
const MIN_POINT_GAP = 12;
/** The fraction of the high band above the largest value, which its label needs. */
const HEADROOM_FRACTION = 0.45;
const EDGE_INSET = 6;
const LABEL_GAP = 6;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Positions `times` in proportion, then moves near or equal ones apart so that each is visible. */
export function getXPositions(times, width) {
  const lastIndex = times.length - 1;
  const usableWidth = width - 2 * SIDE_MARGIN;
  const duration = times[lastIndex] - times[0];
  const gap = Math.min(MIN_POINT_GAP, usableWidth / lastIndex);
  let previousX = -Infinity;
  return times.map((time, index) => {
    const fraction = duration === 0 ? index / lastIndex : (time - times[0]) / duration;
    previousX = clamp(
      fraction * usableWidth,
      previousX + gap,
      usableWidth - (lastIndex - index) * gap,
    );
    return SIDE_MARGIN + previousX;
  });
}

/** Returns the function from a value to its y. It is linear within each band. */
function createYScale(nutrientId, points) {
  const { mediumMin, mediumMax } = SOIL_PARAMETERS[nutrientId];
  const values = points.flatMap(({ value, range }) => [
    value ?? 0,
    range?.min ?? 0,
    range?.max ?? 0,
  ]);
  const highSpan =
    Math.max(mediumMax - mediumMin, Math.max(...values) - mediumMax) / (1 - HEADROOM_FRACTION);
  return function getY(value) {
    if (value > mediumMax) return BAND_HEIGHT * (1 - (value - mediumMax) / highSpan);
    if (value >= mediumMin)
      return BAND_HEIGHT * (2 - (value - mediumMin) / (mediumMax - mediumMin));
    return BAND_HEIGHT * (3 - value / mediumMin);
  };
}

function getMarkExtent({ value, range, rating }, getY) {
  if (value !== null) return { kind: 'measurement', top: getY(value), bottom: getY(value) };
  if (range !== null) {
    return {
      kind: 'range',
      top: range.max === null ? 0 : getY(range.max),
      bottom: getY(range.min ?? 0),
    };
  }
  const bandTop = BAND_RATINGS.indexOf(rating) * BAND_HEIGHT;
  return { kind: 'rating', top: bandTop, bottom: bandTop + BAND_HEIGHT };
}

/** Returns a mark for each rated point: the point with its `kind`, `x`, `y`, `top` and `bottom`. */
export function layOutMarks(nutrientId, points, width) {
  const xPositions = getXPositions(
    points.map((point) => point.time),
    width,
  );
  const getY = createYScale(nutrientId, points);
  const clampY = (y) => clamp(y, EDGE_INSET, CHART_HEIGHT - EDGE_INSET);
  return points.flatMap((point, index) => {
    if (point.rating === null) return [];
    const { kind, top, bottom } = getMarkExtent(point, getY);
    const y = clampY((top + bottom) / 2);
    return { ...point, kind, x: xPositions[index], y, top: clampY(top), bottom: clampY(bottom) };
  });
}

function isOverlapping(a, b) {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

/**
 * Centres each `{ x, top, width, height }` label on its `x` within `maxRight`, and drops those that
 * would overlap. The last label has priority, then the first. No other label may cover a mark.
 */
export function layOutLabels(labels, maxRight, marks = []) {
  const markBoxes = marks.map(({ x, top, bottom }) => ({
    left: x,
    top,
    width: 0,
    height: bottom - top,
  }));
  const visibleLabels = [];
  for (const label of [...labels.slice(-1), ...labels.slice(0, -1)]) {
    const box = { ...label, left: clamp(label.x - label.width / 2, 0, maxRight - label.width) };
    const isEndLabel = label === labels[0] || label === getLast(labels);
    const obstacles = isEndLabel ? visibleLabels : [...visibleLabels, ...markBoxes];
    if (!obstacles.some((other) => isOverlapping(box, other))) visibleLabels.push(box);
  }
  return visibleLabels;
}

/** Returns the top of a mark's label: above the mark, or below it where that leaves the chart. */
export function getLabelTop(mark, labelHeight) {
  const topAbove = mark.top - LABEL_GAP - labelHeight;
  return topAbove >= 0 ? topAbove : mark.bottom + LABEL_GAP;
}
