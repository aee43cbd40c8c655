import { toIsoDate } from '../domain/dates.js';
import { reportSchema } from '../domain/report/reportSchema.js';
import { runInBatches } from './runInBatches.js';

const BACKUP_FORMAT = 'bogase-backup';
const BACKUP_VERSION = 1;

const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

const SERIALIZATION_BATCH_SIZE = 250;
const VALIDATION_BATCH_SIZE = 10;

/** `reason` is 'tooLarge', 'notBackup', 'truncated', 'newerVersion' or 'invalidReport'. */
export class BackupError extends Error {
  constructor(reason, reportNumber = null) {
    super(`Backup refused: ${reason}`);
    this.reason = reason;
    this.reportNumber = reportNumber;
  }
}

/** Resolves the `{ fileName, text }` of a backup of `reports`, one report a line, without images. */
export async function createBackup(reports, onProgress) {
  const lines = [];
  await runInBatches(reports, SERIALIZATION_BATCH_SIZE, (batch) => {
    lines.push(...batch.map((report) => JSON.stringify({ ...report, imageUri: null })));
    onProgress(lines.length / reports.length);
  });
  return {
    fileName: `${BACKUP_FORMAT}-${toIsoDate(Date.now())}.json`,
    text: `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"reports":[\n${lines.join(',\n')}\n]}\n`,
  };
}

function parseBackup(text) {
  let backup;
  try {
    // `trim` also removes a byte order mark.
    backup = JSON.parse(text.trim());
  } catch {
    throw new BackupError(text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'notBackup');
  }
  if (backup?.format !== BACKUP_FORMAT) throw new BackupError('notBackup');
  if (backup.version > BACKUP_VERSION) throw new BackupError('newerVersion');
  if (backup.version !== BACKUP_VERSION || !Array.isArray(backup.reports)) {
    throw new BackupError('notBackup');
  }
  return backup;
}

/**
 * Resolves the reports of a picked `{ size, readText }` file after validating every one. Rejects
 * with a `BackupError` for a file that cannot be restored.
 */
export async function readBackup(file, onProgress) {
  if (file.size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  const { reports } = parseBackup(await file.readText());
  const seenIds = new Set();
  await runInBatches(reports, VALIDATION_BATCH_SIZE, (batch) => {
    for (const report of batch) {
      const isValid = reportSchema.isValidSync(report) && !seenIds.has(report.id);
      if (!isValid) throw new BackupError('invalidReport', seenIds.size + 1);
      seenIds.add(report.id);
    }
    onProgress(seenIds.size / reports.length);
  });
  return reports;
}
