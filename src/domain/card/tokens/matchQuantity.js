import { parseNumber } from '../../numbers.js';
import { matchAt } from './matchAt.js';
import { LETTERS, UNIT_TERMS } from './vocabulary.js';

const DIGIT_BY_LOOKALIKE = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };
const LOOKALIKE = /[OoIlSB]/g;
const DIGIT = /\d/;
const SPACE = / /g;

const DIGITS = '[\\dOoIlSB]+';
const NUMBER = `\\.?${DIGITS}(?:(?:[.,]| \\. ?|\\. (?=\\d))${DIGITS})*`;
const BELOW = '[<≤«‹]=?|[Bb]elow|[Ll]ess than';
const ABOVE = '[>≥»›]=?|[Aa]bove|[Mm]ore than';
const QUANTITY = new RegExp(
  `(?:(${BELOW}) ?|(${ABOVE}) ?)?(${NUMBER})(?: ?(?:-{1,2}|to) ?(${NUMBER}))?`,
  'y',
);

const WORD_CONTINUATION = new RegExp(`\\.?[${LETTERS}/]`, 'iy');
const CLEAN_PREFIX = /^[ :=()-]?$/;
const CLEAN_SUFFIX = /[.,;)*|]*(?: |$)|[(,;]/y;

function parseDigits(text) {
  if (!DIGIT.test(text)) return null;
  const digits = text.replace(SPACE, '').replace(LOOKALIKE, (letter) => DIGIT_BY_LOOKALIKE[letter]);
  return parseNumber(digits);
}

function createRange([first, second], isBelow, isAbove) {
  if (second !== undefined) return { min: first, max: second };
  if (isBelow) return { min: null, max: first };
  return isAbove ? { min: first, max: null } : null;
}

/**
 * Returns the token of the number or range at `index` of `text`, or null. It has either a `value`
 * or a `range`. `isRepaired` marks a letter read as a digit, a stray space or an attached mark.
 */
export function matchQuantity(text, index) {
  const match = matchAt(QUANTITY, text, index);
  if (!match) return null;

  const [matchedText, belowSign, aboveSign, ...groups] = match;
  const numberTexts = groups.filter(Boolean);
  const numbers = numberTexts.map(parseDigits);
  if (numbers.includes(null)) return null;

  const end = index + matchedText.length;
  const hasUnit = UNIT_TERMS.some(({ pattern }) => matchAt(pattern, text, end));
  if (!hasUnit && matchAt(WORD_CONTINUATION, text, end)) return null;

  const isRepaired =
    numberTexts.some((numberText) => parseNumber(numberText) === null) ||
    !CLEAN_PREFIX.test(text.charAt(index - 1)) ||
    !(hasUnit || matchAt(CLEAN_SUFFIX, text, end));
  const range = createRange(numbers, Boolean(belowSign), Boolean(aboveSign));
  return {
    type: 'quantity',
    text: matchedText,
    value: range ? null : numbers[0],
    range,
    isRepaired,
  };
}
