import { SOIL_PARAMETERS } from '../../data/soilParameters.js';
import { parseNumber } from '../numbers.js';
import { formatSoilValue } from '../soil/formatSoilValue.js';
import { getRating } from '../soil/rating.js';

const RANGE_NOTATION = /[<>]|\S\s*[-–]/;

/**
 * An entry is the state of one numeric field of the soil form. `range` is set only while `text`
 * still shows a range that was read from the card.
 */
export const EMPTY_ENTRY = { text: '', range: null, rating: null };

/** Returns the entry for a scanned or saved `{ value, range, rating }`. */
export function createEntry(result) {
  if (result === null) return EMPTY_ENTRY;
  return { text: formatSoilValue(result) ?? '', range: result.range, rating: result.rating };
}

export function isEntryEmpty({ text, rating }) {
  return text.trim() === '' && rating === null;
}

/** Returns the string key of the error in typed `text`, or null when it is valid or blank. */
export function getTextError(parameterId, text) {
  if (text.trim() === '') return null;
  const value = parseNumber(text);
  if (value === null) return RANGE_NOTATION.test(text) ? 'error.typedRange' : 'error.notNumber';
  const { min, max } = SOIL_PARAMETERS[parameterId];
  return value < min || value > max ? 'error.outOfRange' : null;
}

export function createTypedEntry(parameterId, text) {
  const value = parseNumber(text);
  const hasRating = parameterId !== 'ph' && value !== null && !getTextError(parameterId, text);
  return { text, range: null, rating: hasRating ? getRating(parameterId, value) : null };
}

/** A rating other than the current one contradicts the number, so it clears the number. */
export function selectRating(entry, rating) {
  return rating === entry.rating ? entry : { ...EMPTY_ENTRY, rating };
}
