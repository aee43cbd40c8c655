import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { getComparisonValue } from '../../soil/rating.js';
import { isPrintedClass } from '../printedClasses.js';
import { assessConfidence } from './uncertainty.js';
import { findPrintedStatus } from './ratingWord.js';
import { readMeasurement } from './readMeasurement.js';

function getStatus(parameterId, { value, range }) {
  const { criticalLimit, classLimits, statuses } = SOIL_PARAMETERS[parameterId];
  // The LRI card's own limit for manganese is below the national one.
  const limit = isPrintedClass(parameterId, range) ? classLimits[0] : criticalLimit;
  const isBelowLimit = (range ? getComparisonValue(range) : value) < limit;
  const isAdverse = parameterId === 'ec' ? !isBelowLimit : isBelowLimit;
  return isAdverse ? statuses.adverse : statuses.favourable;
}

/**
 * Returns `{ status, confidence }` for an extra parameter, or null. Laboratories use different
 * limits and no number is kept, so the card's own word wins a conflict.
 */
export function readExtra(entry) {
  const createExtra = (status, uncertainties, isConfirmed) => {
    const { confidence } = assessConfidence(
      [...entry.uncertainties, ...uncertainties],
      isConfirmed,
    );
    return { status, confidence };
  };
  const printedStatus = findPrintedStatus(entry);
  const measurement = readMeasurement(entry);
  if (!measurement) return printedStatus && createExtra(printedStatus, ['ratingOnly'], false);

  const status = getStatus(entry.label.parameterId, measurement);
  if (!printedStatus)
    return createExtra(status, measurement.uncertainties, measurement.range !== null);
  return createExtra(printedStatus, status === printedStatus ? [] : ['ratingConflict'], true);
}
