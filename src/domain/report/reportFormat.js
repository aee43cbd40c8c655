import { hasCrop } from '../../data/crops.js';
import { RATINGS } from '../../data/soilParameters.js';

export const REPORT_SCHEMA_VERSION = 1;

/** The longest plot name, farmer name or card number. */
export const MAX_NAME_LENGTH = 40;

const isTextOrNull = (value) => value === null || typeof value === 'string';
const isRating = (value) => RATINGS.includes(value);

/** Returns one nutrient of a report. A rating can stand without a value or a range. */
export function getNutrientResult(report, nutrientId) {
  return {
    value: report[`${nutrientId}Raw`],
    range: report[`${nutrientId}Range`],
    rating: report[`${nutrientId}Rating`],
  };
}

/**
 * Returns whether a record from the app's own storage can be listed. This runs for every report at
 * every launch, so it checks less than `reportSchema`, which guards data from outside the app.
 */
export function isListableReport(record) {
  return (
    record?.schemaVersion === REPORT_SCHEMA_VERSION &&
    typeof record.plotName === 'string' &&
    [record.farmerName, record.cardNumber, record.testDate].every(isTextOrNull) &&
    [record.createdAt, record.updatedAt].every(Number.isFinite) &&
    [record.ocRating, record.pRating, record.kRating].every(isRating) &&
    (record.nRating === null || isRating(record.nRating)) &&
    Array.isArray(record.recommendations) &&
    record.recommendations.length > 0 &&
    record.recommendations.every((recommendation) => hasCrop(recommendation?.cropId))
  );
}
