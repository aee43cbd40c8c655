import { createSampleReport } from '../../dev/sampleReports.js';
import { createDisk, openStore } from '../support/reportStore.js';

const createReport = (id, plotName = id) => ({
  ...createSampleReport({ id, plotName, savedAt: 1 }),
  imageUri: `${id}.jpg`,
});

const OPERATIONS = {
  save: (store, { files }) => store.saveReport(createReport('new'), files.createTemporaryFile()),
  edit: (store) => store.saveReport(createReport('a', 'edited'), null),
  delete: (store) => store.deleteReport('a'),
};

/**
 * Runs an operation on reports a and b while `failingCall` rejects. With `isInterrupted`, every
 * later call rejects too, as if the app had been killed. Resolves what the next launch finds.
 */
async function runWithFault(operation, failingCall, isInterrupted) {
  const disk = createDisk([createReport('a'), createReport('b')]);
  const faultyDisk = { storage: { ...disk.storage }, files: { ...disk.files } };
  const store = await openStore(faultyDisk);
  const calls = [];
  for (const adapter of Object.values(faultyDisk)) {
    for (const [name, method] of Object.entries(adapter)) {
      adapter[name] = (...methodArguments) => {
        calls.push(name);
        const shouldFail = isInterrupted ? calls.includes(failingCall) : name === failingCall;
        return shouldFail
          ? Promise.reject(new Error(`${name} failed`))
          : method(...methodArguments);
      };
    }
  }

  const [{ status }] = await Promise.allSettled([OPERATIONS[operation](store, disk)]);

  const { reports } = (await openStore(disk)).getState();
  const plotNames = reports.map((report) => report.plotName).join();
  return { calls, status, plotNames, imageNames: [...disk.files.imageNames].join() };
}

const FAULTS = [
  ['save', 'storeImage', 'fulfilled', 'new,a,b', 'a.jpg,b.jpg'],
  ['save', 'multiSet', 'rejected', 'a,b', 'a.jpg,b.jpg'],
  ['save', 'setItem', 'fulfilled', 'new,a,b', 'a.jpg,b.jpg,new.jpg'],
  ['edit', 'multiSet', 'rejected', 'a,b', 'a.jpg,b.jpg'],
  ['edit', 'setItem', 'fulfilled', 'edited,b', 'a.jpg,b.jpg'],
  ['delete', 'removeItem', 'rejected', 'a,b', 'a.jpg,b.jpg'],
  ['delete', 'setItem', 'fulfilled', 'b', 'b.jpg'],
  ['delete', 'deleteImage', 'fulfilled', 'b', 'b.jpg'],
];

test.each(Object.keys(OPERATIONS))(
  'the fault table covers every call of a %s',
  async (operation) => {
    const expected = FAULTS.filter(([name]) => name === operation).map(([, call]) => call);

    expect((await runWithFault(operation, null)).calls).toEqual(expected);
  },
);

test.each(FAULTS)(
  'a %s whose %s fails is %s and leaves %s',
  async (operation, call, status, plotNames, imageNames) => {
    expect(await runWithFault(operation, call, false)).toMatchObject({
      status,
      plotNames,
      imageNames,
    });
  },
);

test.each([
  ['save', 'storeImage', 'a,b', 'a.jpg,b.jpg'],
  ['save', 'multiSet', 'a,b', 'a.jpg,b.jpg'],
  ['delete', 'setItem', 'b', 'b.jpg'],
])(
  'a %s interrupted at %s leaves %s and no orphaned image',
  async (operation, call, plotNames, imageNames) => {
    expect(await runWithFault(operation, call, true)).toMatchObject({ plotNames, imageNames });
  },
);

test.each([
  ['storage', 'getItem'],
  ['storage', 'setItem'],
  ['files', 'listImages'],
])('a launch whose %s.%s fails still lists the reports', async (adapterName, methodName) => {
  const disk = createDisk([createReport('a')]);
  disk.storage.entries.delete('reports');
  disk[adapterName][methodName] = () => Promise.reject(new Error(`${methodName} failed`));

  expect((await openStore(disk)).getState()).toMatchObject({
    status: 'ready',
    reports: [{ id: 'a' }],
  });
});
