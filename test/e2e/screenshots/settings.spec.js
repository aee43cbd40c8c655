import { SAMPLE_REPORTS } from '../../../dev/sampleReports.js';
import { createBackup } from '../../../src/services/backup.js';
import { defineScreenshots } from '../support/defineScreenshots.js';

const toFile = (text) => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});

defineScreenshots('settings', async ({ app, capture }) => {
  const { text } = await createBackup(SAMPLE_REPORTS, () => {});
  await app.open({
    modifyAdapters: ({ storage }) => {
      storage.multiSet = () => new Promise(() => {});
    },
  });
  await app.pressButton('settings.title');
  await capture('settings', { isLong: true });
  await app.pressButton('deleteAll.label');
  await capture('settings-delete-dialog');
  await app.pressButton('common.cancel');
  await app.chooseFile('backup.restore', toFile(text.slice(0, 500)));
  await capture('settings-restore-refused');
  await app.chooseFile('backup.restore', toFile(text));
  await capture('settings-restore-dialog');
  await app.pressButton('backup.confirm.action');
  await capture('settings-restore-progress');
});
