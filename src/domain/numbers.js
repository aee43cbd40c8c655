const KANNADA_DIGIT = /[೦-೯]/g;
const KANNADA_ZERO_CODE = '೦'.charCodeAt(0);

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
/** `1,200`, `100,000` and the Indian `1,00,000`. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
/** `0,42`, `12,5` and `0,425`. Three decimals after a non-zero integer are a digit group. */
const DECIMAL_COMMA_NUMBER = /^(\d+,\d{0,2}|0?,\d+)$/;

export function convertKannadaDigits(text) {
  return text.replace(KANNADA_DIGIT, (digit) => String(digit.charCodeAt(0) - KANNADA_ZERO_CODE));
}

/** Returns `text` with ASCII digits, a decimal point and no grouping, or null for a non-number. */
function normalizeNumberText(text) {
  const digits = convertKannadaDigits(text).trim();
  if (PLAIN_NUMBER.test(digits)) return digits;
  if (GROUPED_NUMBER.test(digits)) return digits.replace(/,/g, '');
  if (DECIMAL_COMMA_NUMBER.test(digits)) return digits.replace(',', '.');
  return null;
}

/** Returns the non-negative number that the whole of `text` spells, or null. */
export function parseNumber(text) {
  const normalizedText = normalizeNumberText(text);
  return normalizedText === null ? null : Number(normalizedText);
}

/** Returns the number of decimals as typed: `2.10` has two. */
export function countDecimals(text) {
  return normalizeNumberText(text)?.split('.')[1]?.length ?? 0;
}

export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
