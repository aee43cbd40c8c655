import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { isName } from '../tables/labels.js';
import { isMacronutrient } from '../tables/units.js';
import { hasToken } from '../tokens/tokenize.js';
import { convertUnits, rateMeasurement } from './convertUnits.js';
import { assessConfidence } from './uncertainty.js';
import { findPrintedRating } from './ratingWord.js';
import { readMeasurement } from './readMeasurement.js';

function createField(entry, { value, range, uncertainties }, rating) {
  const printedRating = findPrintedRating(entry);
  const conflicts = printedRating && printedRating !== rating ? ['ratingConflict'] : [];
  const isConfirmed = range !== null || printedRating !== null;
  const { confidence, reason } = assessConfidence(
    [...entry.uncertainties, ...uncertainties, ...conflicts],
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

/** Beside a lone symbol, the name and the unit are unread Kannada, and the unit may be kg/acre. */
function hasUnreadUnit(entry) {
  const { style, cell } = entry.label;
  return (
    style === 'bracketed' &&
    !hasToken(cell, 'qualifier') &&
    isMacronutrient(entry) &&
    entry.unit === null
  );
}

/** An uncertain value needs a sure position, and a printed name or other rows to confirm it. */
function supportsUncertainValue({ label, uncertainties, peers }, measurement) {
  return (
    uncertainties.length === 0 && (isName(label) || peers.length > 0 || measurement.range !== null)
  );
}

function readConvertedMeasurement(entry) {
  const printed = readMeasurement(entry);
  if (!printed) return null;

  const isUnitUnread = !printed.range && hasUnreadUnit(entry);
  const isUncertain = printed.uncertainties.length > 0;
  if (isUncertain && (isUnitUnread || !supportsUncertainValue(entry, printed))) return null;

  const uncertainties = isUnitUnread ? ['weakLabel'] : printed.uncertainties;
  const measurement = convertUnits(entry, { ...printed, uncertainties });
  const highestValue = measurement.value ?? measurement.range.max ?? measurement.range.min;
  return highestValue <= SOIL_PARAMETERS[entry.label.parameterId].max ? measurement : null;
}

/** Returns the field of pH or of a main nutrient, or null when its entry gives none. */
export function readField(entry) {
  const { parameterId } = entry.label;
  const measurement = readConvertedMeasurement(entry);
  if (measurement) {
    const rating = parameterId === 'ph' ? null : rateMeasurement(parameterId, measurement);
    return createField(entry, measurement, rating);
  }

  // A unit such as mg/dL shows that the row is not about soil.
  const printedRating = entry.unit === 'other' ? null : findPrintedRating(entry);
  if (!printedRating) return null;
  return createField(
    entry,
    { value: null, range: null, uncertainties: ['ratingOnly'] },
    printedRating,
  );
}
