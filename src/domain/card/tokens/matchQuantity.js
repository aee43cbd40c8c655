import { parseNumber } from '../../numbers.js';
import { matchAt } from '../strings.js';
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

/** `0.50.75`: a range without its dash. */
const JOINED_RANGE = /(\d\.\d\d?)(\d\.\d\d?)(?![\w.])/y;
/** `326 91`, with no other number after it: a decimal without its point. */
const SPLIT_DECIMAL = /(\d{1,4}) (\d{1,3})(?= ?[a-z%][^\d]*$|$)/iy;
const ENDS_WITH_NUMBER = /\d $/;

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

function matchBrokenQuantity(text, index) {
  const joined = matchAt(JOINED_RANGE, text, index);
  const range = joined && { min: Number(joined[1]), max: Number(joined[2]) };
  if (range && range.min < range.max)
    return { text: joined[0], value: null, range, isRepaired: true };

  const split = matchAt(SPLIT_DECIMAL, text, index);
  if (!split || ENDS_WITH_NUMBER.test(text.slice(0, index))) return null;
  return {
    text: split[0],
    value: Number(`${split[1]}.${split[2]}`),
    range: null,
    isRepaired: true,
  };
}

function matchWholeQuantity(text, index) {
  const match = matchAt(QUANTITY, text, index);
  if (!match) return null;

  const [matchedText, belowSign, aboveSign, ...groups] = match;
  const numberTexts = groups.filter(Boolean);
  const numbers = numberTexts.map(parseDigits);
  if (numbers.includes(null)) return null;

  const end = index + matchedText.length;
  const hasCleanEnd =
    matchAt(CLEAN_SUFFIX, text, end) ||
    UNIT_TERMS.some(({ pattern }) => matchAt(pattern, text, end));
  if (!hasCleanEnd && matchAt(WORD_CONTINUATION, text, end)) return null;

  const isRepaired =
    numberTexts.some((numberText) => parseNumber(numberText) === null) ||
    !CLEAN_PREFIX.test(text.charAt(index - 1)) ||
    !hasCleanEnd;
  const range = createRange(numbers, Boolean(belowSign), Boolean(aboveSign));
  return { text: matchedText, value: range ? null : numbers[0], range, isRepaired };
}

/**
 * Returns the token of the number or range at `index` of `text`, or null. It has either a `value`
 * or a `range`. `isRepaired` marks a letter read as a digit, a lost mark or an attached one.
 */
export function matchQuantity(text, index) {
  if (!DIGIT.test(text)) return null;
  const quantity = matchBrokenQuantity(text, index) ?? matchWholeQuantity(text, index);
  return quantity && { type: 'quantity', ...quantity };
}
