import { NUTRIENT_IDS } from '../../data/soilParameters.js';
import { splitIntoAcres } from '../dose/area.js';
import { getApplications, getPurchases } from '../dose/purchases.js';
import { getGramFigure, getLineFigure, getWeightFigure } from '../dose/quantity.js';
import { getAgeClipIds, getCropClipIds } from './cropClips.js';
import { getNumberClipIds } from './getNumberClipIds.js';

// A readout is a list of segments, `{ rowId, clipIds }`. The player pauses between segments, and
// the screen highlights the row that the current one names.

export function getPurchaseRowId(recommendation, { fertilizerId }) {
  return `${recommendation.id}:${fertilizerId}`;
}

export function getLineRowId(recommendation, { fertilizerId, timing }) {
  return `${recommendation.id}:${fertilizerId}:${timing}`;
}

export function getApplicationRowId(recommendation, { timing }) {
  return `${recommendation.id}:${timing}`;
}

function getFigureClipIds({ numberText, unit }) {
  return [...getNumberClipIds(numberText), `unit_${unit}`];
}

function getCountClipIds(count, unit) {
  return count === 0 ? [] : getFigureClipIds({ numberText: String(count), unit });
}

function getSizeClipIds({ mode, areaGuntas, plantCount }) {
  if (mode === 'plants') return getCountClipIds(plantCount, 'plant');
  const { acres, guntas } = splitIntoAcres(areaGuntas);
  return [...getCountClipIds(acres, 'acre'), ...getCountClipIds(guntas, 'gunta')];
}

function getPurchaseClipIds({ fertilizerId, quantityKg, perPlantG, bags, isLoose }) {
  if (quantityKg === 0) return [`fertilizer_${fertilizerId}`, 'not_needed'];
  return [
    `fertilizer_${fertilizerId}`,
    ...getFigureClipIds(getWeightFigure(quantityKg)),
    ...(isLoose ? ['buy_loose'] : getCountClipIds(bags, 'bag')),
    ...(perPlantG === null ? [] : ['per_plant', ...getFigureClipIds(getGramFigure(perPlantG))]),
  ];
}

function getRangeClipIds([from, to], getClipIds) {
  return from === to ? getClipIds(from) : [...getClipIds(from), 'range_to', ...getClipIds(to)];
}

function getTimingClipIds({ dayRange, monthRange }, dayOrigin) {
  if (monthRange)
    return [...getRangeClipIds(monthRange, (month) => [`month_${month}`]), 'in_month'];
  if (dayRange[1] === 0) return [`at_${dayOrigin}`];
  return [...getRangeClipIds(dayRange, (day) => getNumberClipIds(String(day))), 'after_days'];
}

function getLineClipIds(line) {
  return [
    `fertilizer_${line.fertilizerId}`,
    ...(line.perPlantG === null ? [] : ['per_plant']),
    ...getFigureClipIds(getLineFigure(line)),
  ];
}

function getApplicationSegments(recommendation, application) {
  return [
    {
      rowId: getApplicationRowId(recommendation, application),
      clipIds: getTimingClipIds(application, recommendation.dayOrigin),
    },
    ...application.lines.map((line) => ({
      rowId: getLineRowId(recommendation, line),
      clipIds: getLineClipIds(line),
    })),
  ];
}

/** Returns the readout of the crop and its size, what to buy, and each application. */
export function buildDoseReadout(recommendation) {
  const summaryClipIds = [
    ...getCropClipIds(recommendation.cropId),
    ...getAgeClipIds(recommendation.ageFromYear, recommendation.ageToYear),
    ...getSizeClipIds(recommendation),
  ];
  return [
    { rowId: null, clipIds: summaryClipIds },
    { rowId: null, clipIds: [recommendation.isYearly ? 'what_to_buy_per_year' : 'what_to_buy'] },
    ...getPurchases(recommendation).map((purchase) => ({
      rowId: getPurchaseRowId(recommendation, purchase),
      clipIds: getPurchaseClipIds(purchase),
    })),
    { rowId: null, clipIds: ['when_to_apply'] },
    ...getApplications(recommendation).flatMap((application) =>
      getApplicationSegments(recommendation, application),
    ),
  ];
}

/** Returns the readout of the four ratings of a soil form. Each row id is a nutrient id. */
export function buildRatingsReadout(soilForm) {
  return NUTRIENT_IDS.map((id) => {
    const { rating } = soilForm[id];
    return { rowId: id, clipIds: [`parameter_${id}`, rating ? `rating_${rating}` : 'not_entered'] };
  });
}
