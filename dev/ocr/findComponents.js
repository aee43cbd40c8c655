function fillComponent(unvisited, width, startIndex) {
  const indexes = [startIndex];
  const offsets = [-1, 1, -width, width];
  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0];
  unvisited[startIndex] = 0;
  for (let cursor = 0; cursor < indexes.length; cursor += 1) {
    const index = indexes[cursor];
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    for (const offset of offsets) {
      if (!unvisited[index + offset]) continue;
      unvisited[index + offset] = 0;
      indexes.push(index + offset);
    }
  }
  const centre = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return { ...centre, width: right - left + 1, height: bottom - top + 1, indexes };
}

/** Returns the centre, size and pixel indexes of each 4-connected region of `mask`. */
export function findComponents(mask, width) {
  const unvisited = mask.slice();
  const components = [];
  for (let index = 0; index < unvisited.length; index += 1) {
    if (unvisited[index]) components.push(fillComponent(unvisited, width, index));
  }
  return components;
}
