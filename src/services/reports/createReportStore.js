import isEqual from 'fast-deep-equal';
import { cacheReportKeys } from '../../domain/report/plots.js';
import { createObservableState } from '../createObservableState.js';
import { runInBatches } from '../runInBatches.js';
import { deleteOrphanedImages, deleteReportImage, storeReportImage } from './reportImages.js';
import {
  readIndex,
  readReports,
  readStoredIds,
  removeReport,
  writeIndex,
  writeReports,
} from './reportRecords.js';

const BATCH_SIZE = 50;

/**
 * Returns the store of saved reports. Its state is `{ status, reports, unreadableCount }`, with
 * `reports` newest first and growing while `status` is 'loading'.
 *
 * The write or removal of a record is the commit point of every operation. The index and the image
 * directory follow the records, and `loadReports` repairs both.
 */
export function createReportStore({ storage, files }) {
  const { getState, setState, subscribe } = createObservableState({
    status: 'loading',
    reports: [],
    unreadableCount: 0,
  });
  const reportsById = new Map();
  const unloadedIds = new Set();
  const unreadableIds = new Set();
  let queueTail = Promise.resolve();
  let loadPromise = null;

  /** Runs `task` after every task queued before it has settled. */
  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  function cacheReport(report) {
    reportsById.set(report.id, report);
    unreadableIds.delete(report.id);
    cacheReportKeys(report);
  }

  function publishReports() {
    const reports = [...reportsById.values()].sort((a, b) => b.updatedAt - a.updatedAt);
    setState({ reports, unreadableCount: unreadableIds.size });
  }

  function buildIndex() {
    return [...getState().reports.map((report) => report.id), ...unloadedIds, ...unreadableIds];
  }

  async function publishAndWriteIndex() {
    publishReports();
    await writeIndex(storage, buildIndex());
  }

  /** A record that is missing from the index comes from an interrupted save, so it is newest. */
  async function readLoadOrder() {
    const storedIds = await readStoredIds(storage);
    await deleteOrphanedImages(files, storedIds);
    const rankById = new Map((await readIndex(storage)).map((id, rank) => [id, rank]));
    return storedIds.sort((a, b) => (rankById.get(a) ?? -1) - (rankById.get(b) ?? -1));
  }

  async function loadBatch(reportIds) {
    const batch = await readReports(storage, reportIds);
    reportIds.forEach((id) => unloadedIds.delete(id));
    batch.unreadableIds.forEach((id) => unreadableIds.add(id));
    batch.reports.forEach(cacheReport);
    publishReports();
  }

  async function repairIndex() {
    const index = buildIndex();
    if (!isEqual(index, await readIndex(storage))) await writeIndex(storage, index);
  }

  async function loadAllBatches() {
    const reportIds = await enqueueTask(readLoadOrder);
    reportIds.forEach((id) => unloadedIds.add(id));
    await runInBatches(reportIds, BATCH_SIZE, (ids) => enqueueTask(() => loadBatch(ids)));
    await enqueueTask(repairIndex);
  }

  /** Never rejects: a failure sets `status` to 'error'. */
  function loadReports() {
    setState({ status: 'loading' });
    loadPromise = loadAllBatches().then(
      () => setState({ status: 'ready' }),
      () => setState({ status: 'error' }),
    );
    return loadPromise;
  }

  async function waitUntilLoaded() {
    await loadPromise;
    const { status } = getState();
    if (status !== 'ready') throw new Error(`Reports are not loaded: status is ${status}`);
  }

  /** Resolves the stored report. Its `imageUri` is null if the image could not be copied. */
  async function saveReport(content, temporaryImageUri) {
    const previous = reportsById.get(content.id);
    const needsImage = temporaryImageUri && !previous?.imageUri;
    const newImageName = needsImage
      ? await storeReportImage(files, temporaryImageUri, content.id)
      : null;
    const now = Date.now();
    const report = {
      ...content,
      imageUri: previous?.imageUri ?? newImageName,
      createdAt: previous?.createdAt ?? now,
      // An edit stays newer than its backup when the phone's clock is behind.
      updatedAt: previous ? Math.max(now, previous.updatedAt + 1) : now,
    };
    try {
      await writeReports(storage, [report]);
    } catch (error) {
      await deleteReportImage(files, newImageName);
      throw error;
    }
    cacheReport(report);
    await publishAndWriteIndex();
    return report;
  }

  async function deleteReport(reportId) {
    const imageName = reportsById.get(reportId)?.imageUri;
    await removeReport(storage, reportId);
    reportsById.delete(reportId);
    await publishAndWriteIndex();
    await deleteReportImage(files, imageName);
  }

  function isNewOrNewer(report) {
    const localReport = reportsById.get(report.id);
    return !localReport || report.updatedAt > localReport.updatedAt;
  }

  /** Resolves those of `candidates` that a merge would store, and how many are new and newer. */
  async function planMerge(candidates) {
    await waitUntilLoaded();
    const reports = candidates.filter(isNewOrNewer);
    const newerCount = reports.filter((report) => reportsById.has(report.id)).length;
    return { reports, newCount: reports.length - newerCount, newerCount };
  }

  /** Stores the new and newer of `reports`. Each keeps the local image, or has none. */
  async function mergeReports(reports, onProgress) {
    const records = reports.filter(isNewOrNewer).map((report) => ({
      ...report,
      imageUri: reportsById.get(report.id)?.imageUri ?? null,
    }));
    try {
      await runInBatches(records, BATCH_SIZE, async (batch, startIndex) => {
        await writeReports(storage, batch);
        batch.forEach(cacheReport);
        onProgress((startIndex + batch.length) / records.length);
      });
    } finally {
      await publishAndWriteIndex();
    }
  }

  /** Removes every storage key, the settings included, and every file of the app. */
  async function deleteAllData() {
    await files.deleteAllFiles();
    await storage.multiRemove(await storage.getAllKeys());
    [reportsById, unloadedIds, unreadableIds].forEach((collection) => collection.clear());
    publishReports();
  }

  return {
    getState,
    subscribe,
    loadReports,
    waitUntilLoaded,
    planMerge,
    saveReport: (content, imageUri) => enqueueTask(() => saveReport(content, imageUri)),
    deleteReport: (reportId) => enqueueTask(() => deleteReport(reportId)),
    mergeReports: (reports, onProgress) => enqueueTask(() => mergeReports(reports, onProgress)),
    deleteAllData: () => enqueueTask(deleteAllData),
  };
}
