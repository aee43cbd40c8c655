import { isListableReport } from '../../domain/report/reportFormat.js';

const INDEX_KEY = 'reports';
const REPORT_KEY_PREFIX = 'report:';

const toKey = (reportId) => REPORT_KEY_PREFIX + reportId;

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the ids of the records that exist, in no order. */
export async function readStoredIds(storage) {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(REPORT_KEY_PREFIX))
    .map((key) => key.slice(REPORT_KEY_PREFIX.length));
}

/** Returns the index: report ids, newest first. It only orders loading, so a bad one is empty. */
export async function readIndex(storage) {
  const index = parseJsonOrNull(await storage.getItem(INDEX_KEY).catch(() => null));
  return Array.isArray(index) ? index : [];
}

/** Never rejects: the next launch rebuilds a stale index from the records. */
export async function writeIndex(storage, reportIds) {
  await storage.setItem(INDEX_KEY, JSON.stringify(reportIds)).catch(() => {});
}

/** One bad row fails a whole `multiGet` on Android, so a failed batch is read key by key. */
async function readTexts(storage, keys) {
  try {
    const textsByKey = new Map(await storage.multiGet(keys));
    return keys.map((key) => textsByKey.get(key));
  } catch {
    return Promise.all(keys.map((key) => storage.getItem(key).catch(() => '')));
  }
}

/** Returns the readable reports among `reportIds`, and the ids of the damaged records. */
export async function readReports(storage, reportIds) {
  const texts = await readTexts(storage, reportIds.map(toKey));
  const reports = [];
  const unreadableIds = [];
  reportIds.forEach((id, index) => {
    const record = parseJsonOrNull(texts[index]);
    if (isListableReport(record) && record.id === id) reports.push(record);
    else if (texts[index] !== null) unreadableIds.push(id);
  });
  return { reports, unreadableIds };
}

export function writeReports(storage, reports) {
  return storage.multiSet(reports.map((report) => [toKey(report.id), JSON.stringify(report)]));
}

export function removeReport(storage, reportId) {
  return storage.removeItem(toKey(reportId));
}
