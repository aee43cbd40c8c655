import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import {
  findClassOwners,
  hasKnownBounds,
  isPrintedClass,
  PRINTED_CLASSES,
} from '../printedClasses.js';
import { getDigits, isWithinEditDistance } from '../strings.js';

/** With fewer digits, one wrong digit leaves too little to identify a class. */
const MIN_DIGIT_COUNT_FOR_EDIT = 5;
const PRINTED_DECIMAL_COUNTS = [0, 1, 2];
/** Larger bounds are printed without trailing zeros. */
const MAX_PADDED_BOUND = 10;
/** Cards round the rating limits differently: 56 or 57, 141 or 145. */
const LIMIT_TOLERANCE = 0.05;

/** Returns the digits with which a card can print `bound`: 1 is `1`, `1.0` or `1.00`. */
function listSpellings(bound) {
  if (bound === null) return [''];
  return PRINTED_DECIMAL_COUNTS.map((count) => bound.toFixed(count))
    .filter(
      (text) => Number(text) === bound && (bound < MAX_PADDED_BOUND || text === String(bound)),
    )
    .map(getDigits);
}

function hasDigits({ min, max }, digits, maxDistance) {
  return listSpellings(min).some((minDigits) =>
    listSpellings(max).some((maxDigits) =>
      isWithinEditDistance(digits, minDigits + maxDigits, maxDistance),
    ),
  );
}

function hasSameSign(printedClass, range) {
  if (range?.min === null) return printedClass.min === null;
  if (range?.max === null) return printedClass.max === null;
  return true;
}

/** Returns the only class that has the digits of `quantity`, as `2357` has those of 23-57. */
export function repairClass(parameterId, { text, range }) {
  const digits = getDigits(text);
  const classes = PRINTED_CLASSES[parameterId].filter((candidate) => hasSameSign(candidate, range));
  const maxDistances = digits.length < MIN_DIGIT_COUNT_FOR_EDIT ? [0] : [0, 1];
  for (const maxDistance of maxDistances) {
    const matches = classes.filter((candidate) => hasDigits(candidate, digits, maxDistance));
    if (matches.length === 1)
      return { value: null, range: matches[0], uncertainties: ['repairedValue'] };
  }
  return null;
}

function isValidRange(parameterId, range) {
  const { min = 0, max, typicalMax } = SOIL_PARAMETERS[parameterId];
  const bounds = [range.min, range.max].filter((bound) => bound !== null);
  const isAscending = (range.min ?? 0) < (range.max ?? Infinity);
  return isAscending && bounds.every((bound) => bound >= min && bound <= (max ?? typicalMax));
}

/** Returns whether `range` has values on both sides of a limit, as `>140` has for nitrogen. */
function spansRatings(parameterId, { min, max }) {
  const { mediumMin, mediumMax, criticalLimit } = SOIL_PARAMETERS[parameterId];
  return [mediumMin, mediumMax, criticalLimit]
    .filter(Boolean)
    .some(
      (limit) =>
        (min ?? 0) < limit * (1 - LIMIT_TOLERANCE) &&
        (max ?? Infinity) > limit * (1 + LIMIT_TOLERANCE),
    );
}

/** Returns `{ value: null, range, uncertainties }` for a printed range, or null when it is unusable. */
export function readRange(parameterId, quantity) {
  const { range } = quantity;
  const isValid = isValidRange(parameterId, range);
  const isRatingBand =
    isValid && hasKnownBounds(parameterId, range) && !spansRatings(parameterId, range);
  if (isRatingBand || isPrintedClass(parameterId, range)) {
    return { value: null, range, uncertainties: quantity.isRepaired ? ['repairedValue'] : [] };
  }

  const belongsToOtherRow = findClassOwners(range).length > 0;
  if (belongsToOtherRow) return null;
  const unknownRange = isValid ? { value: null, range, uncertainties: ['repairedValue'] } : null;
  return repairClass(parameterId, quantity) ?? unknownRange;
}
