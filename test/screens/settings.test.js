import { screen } from '@testing-library/react-native';
import { SAMPLE_REPORTS } from '../../dev/sampleReports.js';
import { createBackup } from '../../src/services/backup.js';
import { getStoredReports } from '../fakes/storage.js';
import { advanceTime, launchApp, phone, pressButton, pressSwitch } from '../support/appDriver.jsx';
import { openResult } from '../support/flows.js';

async function openSettings(reports) {
  await launchApp({ reports });
  await pressButton('Settings');
}

async function pickBackup(reports) {
  const { text } = await createBackup(reports, () => {});
  phone.files.pickFile = async () => ({ size: text.length, readText: async () => text });
  await pressButton('Restore backup');
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

test('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test('says when a setting cannot be stored', async () => {
  phone.storage.setItem = () => Promise.reject(new Error('disk is full'));
  await openSettings();

  await pressSwitch();

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save this setting/);
});

describe('Delete all data', () => {
  test('leaves no key, image or cached file', async () => {
    phone.files.createTemporaryFile();
    await openSettings([{ ...SAMPLE_REPORTS[0], imageUri: 'sample-1.jpg' }]);

    await deleteAllData();

    expect([
      ...phone.storage.entries,
      ...phone.files.imageNames,
      ...phone.files.temporaryUris,
    ]).toEqual([]);
  });

  test('returns to first run', async () => {
    await openResult();
    await pressButton('Settings');

    await deleteAllData();

    expect(screen.getByText('Choose your language')).toBeOnTheScreen();
  });

  test('says when it fails', async () => {
    phone.storage.multiRemove = () => Promise.reject([new Error('Write failed')]);
    await openSettings();

    await deleteAllData();

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not delete everything/);
  });
});

describe('backup', () => {
  test('opens the share sheet with a JSON file', async () => {
    await openSettings(SAMPLE_REPORTS);

    await pressButton('Send backup');

    expect(phone.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), 'application/json');
  });

  test('says when there is nothing to back up', async () => {
    await openSettings();

    await pressButton('Send backup');

    expect(screen.getByText('There are no reports to back up yet.')).toBeOnTheScreen();
  });

  test('counts the new and newer reports before restoring', async () => {
    await openSettings([{ ...SAMPLE_REPORTS[0], updatedAt: 1 }, SAMPLE_REPORTS[1]]);

    await pickBackup(SAMPLE_REPORTS);

    expect(screen.getByText(/New reports: 3 Newer than yours: 1/)).toBeOnTheScreen();
  });

  test.each([
    ['Restore', 5],
    ['Cancel', 0],
  ])('answering "%s" stores %d reports', async (answer, expected) => {
    await openSettings();
    await pickBackup(SAMPLE_REPORTS);

    await pressButton(answer);

    expect(getStoredReports(phone.storage)).toHaveLength(expected);
  });

  test('reports a restore that fails after Settings is closed', async () => {
    phone.storage.multiSet = () =>
      new Promise((_, reject) => setTimeout(reject, 100, new Error('disk is full')));
    await openSettings();
    await pickBackup(SAMPLE_REPORTS);
    await pressButton('Restore');

    await pressButton('Back');
    await advanceTime(100);

    expect(screen.getByRole('alert')).toHaveTextContent(/The restore stopped/);
  });

  test('says when the backup holds nothing new', async () => {
    await openSettings(SAMPLE_REPORTS);

    await pickBackup(SAMPLE_REPORTS);

    expect(
      screen.getByText('This phone already has every report in the backup.'),
    ).toBeOnTheScreen();
  });

  test('names the damaged report of a refused file', async () => {
    await openSettings();

    await pickBackup([SAMPLE_REPORTS[0], { id: 'damaged' }]);

    expect(screen.getByRole('alert')).toHaveTextContent(/Report 2 in this backup is damaged/);
  });
});
