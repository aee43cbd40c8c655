import { isDeepStrictEqual } from 'node:util';
import { EXTRA_PARAMETER_IDS, SOIL_PARAMETERS } from '../../../src/data/soilParameters.js';
import { CONFIDENCE_THRESHOLD } from '../../../src/domain/soil/confidence.js';
import { isValueRecognized } from './isValueRecognized.js';

/** A converted value may be rounded to one decimal. A printed value must match exactly. */
const CONVERSION_TOLERANCE = 0.06;
const EXACT_PROPERTIES = ['range', 'rating', 'status'];

function isValueEqual({ value, isUncertain }, actualValue) {
  if (value === undefined || value === actualValue) return true;
  return Boolean(isUncertain) && Math.abs(value - actualValue) <= CONVERSION_TOLERANCE;
}

/** Compares only the properties that `expected` has. */
function isFieldEqual(expected, actual) {
  const properties = EXACT_PROPERTIES.filter((property) => property in expected);
  return (
    isValueEqual(expected, actual.value) &&
    properties.every((property) => isDeepStrictEqual(expected[property], actual[property]))
  );
}

/** Returns the outcome of reading `actual` where `expected` is right. Either may be null. */
export function getFieldOutcome(expected, actual) {
  if (expected === null) return actual === null ? 'correctlyEmpty' : 'falsePositive';
  if (actual === null) return 'empty';

  const isAmber = actual.confidence < CONFIDENCE_THRESHOLD;
  if (!isFieldEqual(expected, actual)) return isAmber ? 'wrongAmber' : 'wrongWithoutAmber';
  if (expected.isUncertain) return isAmber ? 'correctRequiredAmber' : 'missingAmber';
  return isAmber ? 'correctAmber' : 'correct';
}

/** Returns a score for each parameter that `expected`, from an expected.json entry, lists. */
export function scoreCard(expected, reading, recognizedText) {
  const scores = [];
  for (const id of Object.keys(SOIL_PARAMETERS)) {
    const isExtra = EXTRA_PARAMETER_IDS.includes(id);
    const expectedField = isExtra ? expected.extras?.[id] : expected[id];
    if (expectedField === undefined) continue;

    const actualField = isExtra ? reading.extras[id] : reading.fields[id];
    scores.push({
      id,
      expected: expectedField,
      actual: actualField,
      outcome: getFieldOutcome(expectedField, actualField),
      isRecognized: expectedField && isValueRecognized(expectedField, recognizedText),
    });
  }
  return scores;
}
