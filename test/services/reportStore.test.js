import { createSampleReport } from '../../dev/sampleReports.js';
import { createReportStore } from '../../src/services/reports/createReportStore.js';
import STORAGE_V1 from '../fixtures/storage-v1.json';
import { createDisk, createReports, getIds, openStore } from '../support/reportStore.js';

describe('loading', () => {
  test('opens version 1 of the stored format whole', async () => {
    const disk = createDisk();
    for (const [key, value] of Object.entries(STORAGE_V1))
      disk.storage.entries.set(key, JSON.stringify(value));

    const store = await openStore(disk);

    expect(store.getState().reports).toEqual([
      STORAGE_V1['report:area'],
      STORAGE_V1['report:plants'],
    ]);
  });

  test('publishes the newest reports after the first batch', async () => {
    const reports = createReports(120);
    const disk = createDisk([...reports].reverse());
    disk.storage.entries.set('reports', JSON.stringify(reports.map(({ id }) => id)));
    const store = createReportStore(disk);
    const publishedIds = [];
    store.subscribe(() => publishedIds.push(getIds(store)));

    await store.loadReports();

    expect(publishedIds.find((ids) => ids.length > 0)).toEqual(
      reports.slice(0, 50).map(({ id }) => id),
    );
  });

  test.each(['["r1"]', '["gone","r1","r0"]', '{"a":', '7'])(
    'repairs the index %s',
    async (index) => {
      const disk = createDisk(createReports(2));
      disk.storage.entries.set('reports', index);

      await openStore(disk);

      expect(disk.storage.entries.get('reports')).toBe('["r0","r1"]');
    },
  );

  test.each(['{"id":"r1"', 'null', '{"id":"r1"}', ''])(
    'counts the record %j as unreadable',
    async (text) => {
      const disk = createDisk(createReports(3));
      disk.storage.entries.set('report:r1', text);

      const store = await openStore(disk);

      expect(store.getState()).toMatchObject({
        reports: [{ id: 'r0' }, { id: 'r2' }],
        unreadableCount: 1,
      });
    },
  );

  test.each([{ farmerName: 5 }, { testDate: 2026 }, { nRating: 'none' }, { schemaVersion: 2 }])(
    'a record with %j hides no other report',
    async (fields) => {
      const [first, second] = createReports(2);

      expect(getIds(await openStore(createDisk([{ ...first, ...fields }, second])))).toEqual([
        'r1',
      ]);
    },
  );

  test('keeps an unreadable record and its image', async () => {
    const disk = createDisk([{ id: 'a', imageUri: 'a.jpg' }]);

    await openStore(disk);

    expect([...disk.storage.entries.keys(), ...disk.files.imageNames]).toEqual([
      'report:a',
      'reports',
      'a.jpg',
    ]);
  });

  test('reads record by record when a batch read fails', async () => {
    const disk = createDisk(createReports(2));
    disk.storage.multiGet = () => Promise.reject([new Error('Row too big')]);

    expect(getIds(await openStore(disk))).toEqual(['r0', 'r1']);
  });
});

describe('writing', () => {
  test('a save writes one report and the index', async () => {
    const disk = createDisk(createReports(3));
    const store = await openStore(disk);
    const setEntry = jest.spyOn(disk.storage.entries, 'set');

    await store.saveReport(createSampleReport({ id: 'new' }), null);

    expect(setEntry.mock.calls.map(([key]) => key)).toEqual(['report:new', 'reports']);
  });

  test('a delete waits for the save that was started before it', async () => {
    const disk = createDisk();
    const store = await openStore(disk);

    await Promise.all([
      store.saveReport(createSampleReport({ id: 'a' }), disk.files.createTemporaryFile()),
      store.deleteReport('a'),
    ]);

    expect(getIds(await openStore(disk))).toEqual([]);
  });

  test('a save during loading loses no report', async () => {
    const store = createReportStore(createDisk(createReports(120)));

    await Promise.all([
      store.loadReports(),
      store.saveReport(createSampleReport({ id: 'new' }), null),
    ]);

    expect(getIds(store)).toHaveLength(121);
  });

  test('an edit is newer than its previous version when the clock is behind', async () => {
    const report = createSampleReport({ id: 'a', savedAt: 9_000_000_000_000 });
    const store = await openStore(createDisk([report]));

    expect((await store.saveReport(report, null)).updatedAt).toBe(9_000_000_000_001);
  });
});
