function getEditDistance(source, target) {
  let previousRow = [...Array(target.length + 1).keys()];
  for (let sourceIndex = 0; sourceIndex < source.length; sourceIndex += 1) {
    const row = [sourceIndex + 1];
    for (let index = 0; index < target.length; index += 1) {
      const substitution = previousRow[index] + Number(source[sourceIndex] !== target[index]);
      row.push(Math.min(substitution, previousRow[index + 1] + 1, row[index] + 1));
    }
    previousRow = row;
  }
  return previousRow[target.length];
}

/** Returns whether the Levenshtein distance of two strings is at most `maxDistance`. */
export function isWithinEditDistance(source, target, maxDistance) {
  if (Math.abs(source.length - target.length) > maxDistance) return false;
  return getEditDistance(source, target) <= maxDistance;
}
