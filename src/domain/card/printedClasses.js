import { NUTRIENT_IDS, SOIL_PARAMETERS } from '../../data/soilParameters.js';
import { mapIds } from '../collections.js';
import { getRangeRating } from '../soil/rating.js';

/** Parameter ids in card order. */
export const PARAMETER_IDS = Object.keys(SOIL_PARAMETERS);

function createClasses({ classLimits }) {
  const limits = [null, ...classLimits, null];
  return limits.slice(1).map((max, index) => ({ min: limits[index], max }));
}

/** The ranges that an LRI card can print, by parameter id, lowest first. */
export const PRINTED_CLASSES = mapIds(PARAMETER_IDS, (id) => createClasses(SOIL_PARAMETERS[id]));

export function isPrintedClass(parameterId, range) {
  if (!range) return false;
  return PRINTED_CLASSES[parameterId].some(
    ({ min, max }) => min === range.min && max === range.max,
  );
}

export function findClassOwners(range) {
  return PARAMETER_IDS.filter((parameterId) => isPrintedClass(parameterId, range));
}

/** Returns whether each bound of `range` is a class or rating limit of the parameter. */
export function hasKnownBounds(parameterId, range) {
  const { classLimits, mediumMin, mediumMax, criticalLimit } = SOIL_PARAMETERS[parameterId];
  const limits = [null, ...classLimits, mediumMin, mediumMax, criticalLimit];
  return limits.includes(range.min) && limits.includes(range.max);
}

/** Returns whether `range` is a low or high class, which no card prints as its normal range. */
export function isAbnormalClass(parameterId, range) {
  return (
    NUTRIENT_IDS.includes(parameterId) &&
    range !== null &&
    hasKnownBounds(parameterId, range) &&
    getRangeRating(parameterId, range) !== 'medium'
  );
}
