import { createSampleReport } from '../../dev/sampleReports.js';
import { createReportStore } from '../../src/services/reports/createReportStore.js';
import { createFakeFiles } from '../fakes/files.js';
import { createFakeStorage, storeReports } from '../fakes/storage.js';

export const ignoreProgress = () => {};

/** Returns `count` reports, newest first. */
export function createReports(count) {
  return Array.from({ length: count }, (_, index) =>
    createSampleReport({ id: `r${index}`, savedAt: count - index }),
  );
}

/** Returns `{ storage, files }` that hold `reports` and their images. */
export function createDisk(reports = []) {
  const disk = { storage: createFakeStorage(), files: createFakeFiles() };
  storeReports(disk, reports);
  return disk;
}

/** Resolves a loaded store, as after a launch. */
export async function openStore(disk) {
  const store = createReportStore(disk);
  await store.loadReports();
  return store;
}

export const getIds = (store) => store.getState().reports.map((report) => report.id);
