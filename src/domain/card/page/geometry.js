/** A box is `{ left, right, y }`, where `y` is its vertical centre and grows downwards. */

/** Boxes whose `y` differ by less than this many text heights are on one line. */
export const MAX_LINE_OFFSET = 0.6;

/** Returns the horizontal distance between two boxes, which is 0 when they overlap. */
export function getHorizontalGap(first, second) {
  return Math.max(0, first.left - second.right, second.left - first.right);
}

export function getBounds(boxes) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.top = Math.min(bounds.top, box.y);
    bounds.bottom = Math.max(bounds.bottom, box.y);
  }
  return bounds;
}

function countBoxesAbove(sortedBoxes, y) {
  let low = 0;
  let high = sortedBoxes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedBoxes[middle].y < y) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the boxes with `top <= y < bottom`. `sortedBoxes` is in ascending order of `y`. */
export function findInBand(sortedBoxes, top, bottom) {
  return sortedBoxes.slice(countBoxesAbove(sortedBoxes, top), countBoxesAbove(sortedBoxes, bottom));
}

/** Returns the boxes whose `y` is within `distance` of that of `box`. */
export function findNearLine(sortedBoxes, box, distance) {
  return findInBand(sortedBoxes, box.y - distance, box.y + distance);
}
