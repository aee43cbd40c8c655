import { getLast } from '../collections.js';
import { roundToDecimals } from '../numbers.js';
import { getTestTime } from './plots.js';
import { getNutrientResult } from './reportFormat.js';

/** The most points that fit a chart on a small phone. */
const MAX_TREND_POINT_COUNT = 20;

/** Returns the latest tests of one plot, oldest first, as `{ report, time }`. */
export function getLatestTests(reports) {
  return reports
    .map((report) => ({ report, time: getTestTime(report) }))
    .sort((a, b) => a.time - b.time || a.report.createdAt - b.report.createdAt)
    .slice(-MAX_TREND_POINT_COUNT);
}

export function getTrendPoints(tests, nutrientId) {
  return tests.map(({ report, time }) => ({
    id: report.id,
    time,
    ...getNutrientResult(report, nutrientId),
  }));
}

/** Returns the last value minus the first, or null unless both are measurements. */
export function getMeasuredChange(points) {
  const firstValue = points[0].value;
  const lastValue = getLast(points).value;
  if (firstValue === null || lastValue === null) return null;
  return roundToDecimals(lastValue - firstValue, 3);
}
