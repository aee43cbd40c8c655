import { NUTRIENT_IDS, SOIL_PARAMETERS } from '../../../src/data/soilParameters.js';
import { roundToDecimals } from '../../../src/domain/numbers.js';
import { getRating } from '../../../src/domain/soil/rating.js';

// These limits and factors are independent of the parser's, so that an error there is measured.
const ACRES_PER_HECTARE = 2.471;
const OXIDE_FACTORS = { p: 2.29, k: 1.2 };
const NEUTRAL_PH_LIMITS = [6.5, 7.5];
const OXIDE_LIMITS = { oc: [0.5, 0.75], n: [280, 560], p: [23, 57], k: [145, 337] };
const ELEMENTAL_LIMITS = { ...OXIDE_LIMITS, p: [10, 25], k: [120, 280] };

/** The mg/kg figure only makes the printed numbers plausible: that unit is never converted. */
const UNIT_FACTORS = { '%': 1, 'kg/ha': 1, 'kg/acre': ACRES_PER_HECTARE, 'mg/kg': 2.24 };

/** `below` and `above` are the drawn intervals. They omit values on which real cards disagree. */
const EXTRA_LEVELS = {
  ec: { limit: 1, below: [0.04, 0.95], above: [2.1, 4.5] },
  s: { limit: 10, below: [2, 9.5], above: [10.5, 45] },
  zn: { limit: 0.6, below: [0.1, 0.55], above: [0.65, 4] },
  b: { limit: 0.5, below: [0.1, 0.45], above: [0.55, 2] },
  fe: { limit: 4.5, below: [0.7, 4.3], above: [4.7, 35] },
  mn: { limit: 2, below: [0.3, 0.95], above: [2.1, 25] },
  cu: { limit: 0.2, below: [0.05, 0.18], above: [0.25, 4] },
};

const DRAWN_PH_INTERVAL = [4.6, 9.1];
/** A nutrient is drawn between these multiples of its lower and upper medium limits. */
const DRAWN_NUTRIENT_SCALES = { min: 0.3, max: 1.5 };

function getRemark(value, [lowerLimit, upperLimit], [below, within, above]) {
  if (value < lowerLimit) return below;
  if (value > upperLimit) return above;
  return within;
}

/** Returns the printed unit, the medium limits in that unit, and the factor to the app's unit. */
function getNutrientScale(id, { nutrientUnit = 'kg/ha', isElemental = false }) {
  const unit = id === 'oc' ? '%' : nutrientUnit;
  const limits = isElemental ? ELEMENTAL_LIMITS[id] : OXIDE_LIMITS[id];
  const oxideFactor = isElemental ? (OXIDE_FACTORS[id] ?? 1) : 1;
  return {
    unit,
    limits: id === 'oc' ? limits : limits.map((limit) => Math.round(limit / UNIT_FACTORS[unit])),
    factor: UNIT_FACTORS[unit] * oxideFactor,
  };
}

function describeNutrient(id, printedValue, format) {
  const { hasRemarks = true } = format;
  const { unit, limits, factor } = getNutrientScale(id, format);
  const remark = getRemark(printedValue, limits, ['Low', 'Medium', 'High']);
  const printedRating = hasRemarks ? remark.toLowerCase() : null;
  const cells = { unit, remark, reference: limits.join(' - ') };
  if (unit === 'mg/kg') {
    return { ...cells, expected: hasRemarks ? { value: null, rating: printedRating } : null };
  }

  const value = roundToDecimals(printedValue * factor, 2);
  const rating = getRating(id, value);
  const isUncertain = factor !== 1 || (hasRemarks && printedRating !== rating);
  return { ...cells, expected: { value, rating, ...(isUncertain && { isUncertain }) } };
}

function describePh(value) {
  return {
    unit: '',
    remark: getRemark(value, NEUTRAL_PH_LIMITS, ['Acidic', 'Neutral', 'Alkaline']),
    reference: NEUTRAL_PH_LIMITS.join(' - '),
    expected: { value },
  };
}

function describeExtra(id, value) {
  const { limit } = EXTRA_LEVELS[id];
  const [below, above] = id === 'ec' ? ['Normal', 'Saline'] : ['Deficient', 'Sufficient'];
  const remark = value < limit ? below : above;
  return {
    unit: SOIL_PARAMETERS[id].unit,
    remark,
    reference: id === 'ec' ? `0 - ${limit}` : `> ${limit}`,
    expected: { status: remark.toLowerCase() },
  };
}

function describeValue(id, value, format) {
  if (id === 'ph') return describePh(value);
  if (NUTRIENT_IDS.includes(id)) return describeNutrient(id, value, format);
  return describeExtra(id, value);
}

/**
 * Returns the rows of `printedValues`, which maps parameter ids to decimal strings. `format` is
 * `{ nutrientUnit, isElemental, hasRemarks }`, by default oxides in kg/ha with rating words.
 */
export function createMeasuredRows(printedValues, format = {}) {
  return Object.entries(printedValues).map(([id, printed]) => ({
    id,
    printed,
    ...describeValue(id, Number(printed), format),
  }));
}

function drawValue(random, id, format) {
  if (id === 'ph') return random.drawNumber(...DRAWN_PH_INTERVAL);
  if (NUTRIENT_IDS.includes(id)) {
    const [lowerLimit, upperLimit] = getNutrientScale(id, format).limits;
    const { min, max } = DRAWN_NUTRIENT_SCALES;
    return random.drawNumber(lowerLimit * min, upperLimit * max);
  }
  const { below, above } = EXTRA_LEVELS[id];
  return random.drawNumber(...random.drawItem([below, above]));
}

/** Draws the rows of all 12 parameters. `format` is that of `createMeasuredRows`. */
export function drawMeasuredRows(random, format = {}) {
  const nutrientDecimalCount = random.drawInteger(0, 2);
  const decimalCounts = {
    ph: random.drawInteger(1, 2),
    n: nutrientDecimalCount,
    p: nutrientDecimalCount,
    k: nutrientDecimalCount,
  };
  const printedValues = {};
  for (const id of Object.keys(SOIL_PARAMETERS)) {
    printedValues[id] = drawValue(random, id, format).toFixed(decimalCounts[id] ?? 2);
  }
  return createMeasuredRows(printedValues, format);
}
