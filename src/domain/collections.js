/** Returns a sorted copy of `items`, in ascending order of the number that `getKey` returns. */
export function sortBy(items, getKey) {
  return [...items].sort((first, second) => getKey(first) - getKey(second));
}

/** Returns the first item with the lowest key, or null when `items` is empty. */
export function findMinBy(items, getKey) {
  let best = null;
  for (const item of items) {
    const key = getKey(item);
    if (best === null || key < best.key) best = { item, key };
  }
  return best && best.item;
}

export function getMedian(numbers) {
  if (numbers.length === 1) return numbers[0];
  return new Float64Array(numbers).sort()[Math.floor(numbers.length / 2)];
}

/** Returns whether more than half of `items` satisfy `predicate`. */
export function isMajority(items, predicate) {
  return items.filter(predicate).length > items.length / 2;
}

export function getLast(items) {
  return items[items.length - 1];
}

/** Returns an object with `getValue(id)` under each of `ids`. */
export function mapIds(ids, getValue) {
  return Object.fromEntries(ids.map((id) => [id, getValue(id)]));
}
