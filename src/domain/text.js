import { convertKannadaDigits } from './numbers.js';

/** Kannada keyboards insert these to select a letter form; the word stays the same. */
const ZERO_WIDTH_CHARACTER = /[\u200B-\u200D]/g;
const WHITESPACE_RUN = /\s+/g;

export function collapseWhitespace(text) {
  return text.replace(WHITESPACE_RUN, ' ').trim();
}

/** Returns the form in which names are compared: case, spacing and Unicode form are removed. */
export function normalizeText(text) {
  const visibleText = text.normalize('NFKC').replace(ZERO_WIDTH_CHARACTER, '');
  return convertKannadaDigits(collapseWhitespace(visibleText)).toLowerCase();
}
