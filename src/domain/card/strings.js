const NON_DIGIT = /\D/g;

export function getDigits(text) {
  return text.replace(NON_DIGIT, '');
}

/** Returns the match of the sticky regular expression `pattern` at `index` of `text`, or null. */
export function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Returns whether the Levenshtein distance of two strings is at most `maxDistance`. */
export function isWithinEditDistance(source, target, maxDistance) {
  if (source === target) return true;
  if (maxDistance === 0 || Math.abs(source.length - target.length) > maxDistance) return false;

  let index = 0;
  while (source[index] === target[index]) index += 1;
  const matchesAfter = (sourceIndex, targetIndex) =>
    isWithinEditDistance(source.slice(sourceIndex), target.slice(targetIndex), maxDistance - 1);
  return (
    matchesAfter(index + 1, index + 1) ||
    matchesAfter(index + 1, index) ||
    matchesAfter(index, index + 1)
  );
}
