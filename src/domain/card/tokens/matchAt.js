/** Returns the match of the sticky regular expression `pattern` at `index` of `text`, or null. */
export function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}
