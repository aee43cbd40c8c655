import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { roundToDecimals } from '../../numbers.js';
import { getRangeRating, getRating } from '../../soil/rating.js';
import { findPrintedRating } from './ratingWord.js';

const ACRES_PER_HECTARE = 2.471;
const CONVERTED_DECIMAL_COUNT = 1;

export function rateMeasurement(nutrientId, { value, range }) {
  return range ? getRangeRating(nutrientId, range) : getRating(nutrientId, value);
}

function scaleMeasurement({ value, range }, factor) {
  const scale = (number) =>
    number === null ? null : roundToDecimals(number * factor, CONVERTED_DECIMAL_COUNT);
  return { value: scale(value), range: range && { min: scale(range.min), max: scale(range.max) } };
}

function hasElementalReference({ label, tokens, quantity }) {
  const { elementalRanges } = SOIL_PARAMETERS[label.parameterId];
  return tokens
    .filter((token) => token.range && token !== quantity)
    .some(({ range }) => elementalRanges.includes(`${range.min}-${range.max}`));
}

/** Returns whether the card shows that it reports P or K as the element. */
function isElemental(entry, measurement, areaFactor) {
  const { parameterId, isElement, isOxide } = entry.label;
  const { oxideFactor } = SOIL_PARAMETERS[parameterId];
  if (!oxideFactor) return false;
  if (isElement || hasElementalReference(entry)) return true;

  const agreesWithWord = (factor) =>
    rateMeasurement(parameterId, scaleMeasurement(measurement, factor)) ===
    findPrintedRating(entry);
  return !isOxide && !agreesWithWord(areaFactor) && agreesWithWord(areaFactor * oxideFactor);
}

/** Converts a measurement of N, P or K to kg/ha of N, P₂O₅ or K₂O, on printed evidence only. */
export function convertUnits(entry, measurement) {
  const doubts = [...measurement.doubts];
  let factor = 1;
  if (entry.unit === 'kg/acre') {
    factor = ACRES_PER_HECTARE;
    doubts.push('convertedFromAcre');
  }
  if (isElemental(entry, measurement, factor)) {
    factor *= SOIL_PARAMETERS[entry.label.parameterId].oxideFactor;
    doubts.push('convertedFromElement');
  }
  return factor === 1 ? measurement : { ...scaleMeasurement(measurement, factor), doubts };
}
