const SPACED_DASH = / *[-–—] */g;
const SPACED_SIGN = /([<>]) +/g;
/** A number, an open range or a closed range. */
const VALUE_TOKEN = /[<>]?\d+(\.\d+)?(-\d+(\.\d+)?)?/g;

function getValueTokens(text) {
  return text.replace(SPACED_DASH, '-').replace(SPACED_SIGN, '$1').match(VALUE_TOKEN) ?? [];
}

/**
 * Returns whether the printed value of an expected field is anywhere in `recognizedText`, or null
 * if the field does not tell what was printed. The same value elsewhere on the page also matches,
 * so true does not prove that the value cell was recognized.
 */
export function isValueRecognized({ printed, value, isUncertain }, recognizedText) {
  const tokens = getValueTokens(recognizedText);
  if (printed) return tokens.includes(getValueTokens(printed)[0]);
  // An uncertain `value` may be a conversion, which the card does not print.
  if (typeof value !== 'number' || isUncertain) return null;
  return tokens.map(Number).includes(value);
}
