import { parseIsoDate } from '../dates.js';
import { normalizeText } from '../text.js';

// Reports are immutable, so the normalized names of each are computed once.
const keysByReport = new WeakMap();

/** Calling this while reports load keeps the work out of the first search. */
export function cacheReportKeys(report) {
  const plotKey = `${normalizeText(report.farmerName ?? '')}\n${normalizeText(report.plotName)}`;
  const searchKey = `${plotKey}\n${normalizeText(report.cardNumber ?? '')}`;
  keysByReport.set(report, { plotKey, searchKey });
}

function getReportKeys(report) {
  if (!keysByReport.has(report)) cacheReportKeys(report);
  return keysByReport.get(report);
}

/** Returns the identity of the report's plot: its farmer name and plot name, normalized. */
export function getPlotKey(report) {
  return getReportKeys(report).plotKey;
}

/** Returns the reports whose plot name, farmer name or card number has each word of `query`. */
export function searchReports(reports, query) {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return reports;
  const words = normalizedQuery.split(' ');
  return reports.filter((report) => {
    const { searchKey } = getReportKeys(report);
    return words.every((word) => searchKey.includes(word));
  });
}

/** Returns the timestamp of the soil test: its date, else the time when the report was created. */
export function getTestTime(report) {
  return report.testDate ? parseIsoDate(report.testDate).getTime() : report.createdAt;
}

/** Groups `reports` by plot, keeping their order. A plot is named as in its first report. */
export function groupByPlot(reports) {
  const plotsByKey = new Map();
  for (const report of reports) {
    const key = getPlotKey(report);
    const { plotName, farmerName } = report;
    if (!plotsByKey.has(key)) plotsByKey.set(key, { key, plotName, farmerName, reports: [] });
    plotsByKey.get(key).reports.push(report);
  }
  return [...plotsByKey.values()];
}
