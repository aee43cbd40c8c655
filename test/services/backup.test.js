import { readFileSync } from 'node:fs';
import { createSampleReport, SAMPLE_REPORTS } from '../../dev/sampleReports.js';
import { reportSchema } from '../../src/domain/report/reportSchema.js';
import { createBackup, readBackup } from '../../src/services/backup.js';
import { checkEveryDose } from '../support/doseInputs.js';
import {
  createDisk,
  createReports,
  getIds,
  ignoreProgress,
  openStore,
} from '../support/reportStore.js';

const BACKUP_V1 = readFileSync('test/fixtures/backup-v1.json', 'utf8');

const readText = (text) =>
  readBackup({ size: text.length, readText: async () => text }, ignoreProgress);

describe('the file', () => {
  test('a round trip gives equal reports', async () => {
    const { text } = await createBackup(SAMPLE_REPORTS, ignoreProgress);

    expect(await readText(text)).toEqual(SAMPLE_REPORTS);
  });

  test('the recommendation of any crop and size passes validation', () => {
    checkEveryDose((dose) => {
      if (dose.phosphorusSourceId !== 'ssp') return;
      const recommendations = [{ id: 'a', reportId: 'b', ...dose }];
      expect(reportSchema.isValidSync({ ...SAMPLE_REPORTS[0], recommendations })).toBe(true);
    });
  });

  test.each([
    ['as written', BACKUP_V1],
    ['with CRLF line ends', BACKUP_V1.replaceAll('\n', '\r\n')],
    ['with a byte order mark', `\uFEFF${BACKUP_V1}`],
  ])('reads version 1 %s', async (_, text) => {
    expect(await readText(text)).toMatchObject([{ id: 'area', plotName: 'ಕೆರೆ ಹೊಲ' }]);
  });

  test.each([
    ['an empty file', '', 'notBackup'],
    ['other JSON', '{"reports":[]}', 'notBackup'],
    ['a truncated file', BACKUP_V1.slice(0, 300), 'truncated'],
    ['a newer version', BACKUP_V1.replace('"version": 1', '"version": 2'), 'newerVersion'],
    ['a path as an id', BACKUP_V1.replace('"id": "area"', '"id": "../area"'), 'invalidReport'],
    [
      'a negative quantity',
      BACKUP_V1.replace('"quantityKg": ', '"quantityKg": -'),
      'invalidReport',
    ],
    ['a number as text', BACKUP_V1.replace('"ocRaw": 0.42', '"ocRaw": "0.42"'), 'invalidReport'],
    ['an unknown crop', BACKUP_V1.replace('ragi_rainfed', 'coffee'), 'invalidReport'],
    ['a null report', BACKUP_V1.replace('"reports": [', '"reports": [null,'), 'invalidReport'],
    ['a null split', BACKUP_V1.replace('"schedule": [', '"schedule": [null,'), 'invalidReport'],
  ])('refuses %s', async (_, text, reason) => {
    await expect(readText(text)).rejects.toMatchObject({ reason });
  });

  test('refuses a file over 50 MB without reading it', async () => {
    await expect(readBackup({ size: 50 * 1024 * 1024 + 1 })).rejects.toMatchObject({
      reason: 'tooLarge',
    });
  });
});

describe('merging', () => {
  const LOCAL_REPORT = {
    ...createSampleReport({ id: 'a', plotName: 'Local', savedAt: 5 }),
    imageUri: 'a.jpg',
  };

  async function mergeIntoLocal(report) {
    const disk = createDisk([LOCAL_REPORT]);
    await (await openStore(disk)).mergeReports([report], ignoreProgress);
    return (await openStore(disk)).getState().reports;
  }

  async function mergeUntilDiskIsFull(disk, reports) {
    const store = await openStore(disk);
    const { multiSet } = disk.storage;
    jest
      .spyOn(disk.storage, 'multiSet')
      .mockImplementationOnce(multiSet)
      .mockRejectedValueOnce(new Error('disk is full'));
    await expect(store.mergeReports(reports, ignoreProgress)).rejects.toThrow('disk is full');
    return store;
  }

  test.each([
    [4, 'Local'],
    [5, 'Local'],
    [6, 'Backup'],
  ])('a version updated at %d against a local one at 5 leaves %s', async (savedAt, expected) => {
    const reports = await mergeIntoLocal(
      createSampleReport({ id: 'a', plotName: 'Backup', savedAt }),
    );

    expect(reports).toMatchObject([{ plotName: expected }]);
  });

  test('a newer version keeps the local photo', async () => {
    expect(await mergeIntoLocal(createSampleReport({ id: 'a' }))).toMatchObject([
      { imageUri: 'a.jpg' },
    ]);
  });

  test('an image name from the file is dropped', async () => {
    const [report] = await mergeIntoLocal({
      ...createSampleReport({ id: 'b' }),
      imageUri: '../secret',
    });

    expect(report.imageUri).toBeNull();
  });

  test('a second merge changes nothing', async () => {
    const disk = createDisk();
    const store = await openStore(disk);
    await store.mergeReports(SAMPLE_REPORTS, ignoreProgress);
    const expected = new Map(disk.storage.entries);

    await store.mergeReports(SAMPLE_REPORTS, ignoreProgress);

    expect(disk.storage.entries).toEqual(expected);
  });

  test('a full disk keeps the existing report', async () => {
    const disk = createDisk([LOCAL_REPORT]);

    await mergeUntilDiskIsFull(disk, createReports(120));

    expect((await openStore(disk)).getState().reports).toContainEqual(LOCAL_REPORT);
  });

  test('a merge that a full disk stopped completes on a second run', async () => {
    const disk = createDisk([LOCAL_REPORT]);
    const store = await mergeUntilDiskIsFull(disk, createReports(120));

    await store.mergeReports(createReports(120), ignoreProgress);

    expect(getIds(await openStore(disk))).toHaveLength(121);
  });
});
