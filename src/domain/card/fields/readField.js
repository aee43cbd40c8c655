import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { convertUnits, rateMeasurement } from './convertUnits.js';
import { assessDoubts } from './doubts.js';
import { findPrintedRating } from './ratingWord.js';
import { readMeasurement } from './readMeasurement.js';

/** Returns whether the entry's unit is absent, the parameter's own, or convertible to it. */
export function hasUsableUnit({ label, unit }) {
  const expectedUnit = SOIL_PARAMETERS[label.parameterId].unit;
  return unit === null || unit === expectedUnit || (unit === 'kg/acre' && expectedUnit === 'kg/ha');
}

function createField(entry, { value, range, doubts }, rating) {
  const printedRating = findPrintedRating(entry);
  const conflicts = printedRating && printedRating !== rating ? ['ratingConflict'] : [];
  const isConfirmed = range !== null || printedRating !== null;
  const { confidence, reason } = assessDoubts(
    [...entry.doubts, ...doubts, ...conflicts],
    isConfirmed,
  );
  const printedText = entry.quantity?.text ?? null;
  return {
    value,
    range,
    rating,
    confidence,
    uncertainty: reason && { reason, printedText, printedRating },
  };
}

/** Returns the field of pH or of a main nutrient, or null when its entry gives none. */
export function readField(entry) {
  const { parameterId } = entry.label;
  const printed = hasUsableUnit(entry) ? readMeasurement(entry) : null;
  if (printed) {
    const measurement = convertUnits(entry, printed);
    const rating = parameterId === 'ph' ? null : rateMeasurement(parameterId, measurement);
    return createField(entry, measurement, rating);
  }

  // A unit such as mg/dL shows that the row is not about soil.
  const printedRating = entry.unit === 'other' ? null : findPrintedRating(entry);
  if (!printedRating) return null;
  return createField(entry, { value: null, range: null, doubts: ['ratingOnly'] }, printedRating);
}
