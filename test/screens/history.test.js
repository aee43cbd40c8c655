import { screen } from '@testing-library/react-native';
import { createSampleReport, SAMPLE_REPORTS } from '../../dev/sampleReports.js';
import { getStoredReports } from '../fakes/storage.js';
import { launchApp, phone, pressButton, sendEvent, typeText } from '../support/appDriver.jsx';
import { openHistory } from '../support/flows.js';

test('Home lists the three latest reports', async () => {
  await launchApp({ reports: SAMPLE_REPORTS });

  expect(screen.getAllByTestId('report-card')).toHaveLength(3);
});

test('filters by the search text', async () => {
  await openHistory(SAMPLE_REPORTS);

  await typeText('Search plot or farmer', 'garden');

  expect(screen.getByTestId('report-card')).toHaveTextContent(/Home garden/);
});

test('says when no report matches', async () => {
  await openHistory(SAMPLE_REPORTS);

  await typeText('Search plot or farmer', 'canal');

  expect(screen.getByText('No report matches')).toBeOnTheScreen();
});

test('shows a loading state before the first batch', async () => {
  phone.storage.multiGet = () => new Promise(() => {});

  await openHistory(SAMPLE_REPORTS);

  expect(screen.getByText('Opening your reports…')).toBeOnTheScreen();
});

test('loads the reports on a retry after a read error', async () => {
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Read failed'));
  await openHistory(SAMPLE_REPORTS);

  await pressButton('Try again');

  expect(screen.getByText('North field')).toBeOnTheScreen();
});

test('mentions an unreadable record', async () => {
  await openHistory([{ id: 'damaged' }, ...SAMPLE_REPORTS]);

  expect(screen.getByRole('alert')).toHaveTextContent(/1 saved report could not be opened/);
});

test('offers deletion as a screen reader action', async () => {
  await openHistory([createSampleReport({ id: 'a' })]);

  await sendEvent(screen.getByTestId('report-card'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(screen.getByText('Delete this report?')).toBeOnTheScreen();
});

test('keeps a report when its deletion is cancelled', async () => {
  await openHistory([createSampleReport({ id: 'a' })]);

  await pressButton('Delete North field');
  await pressButton('Cancel');

  expect(getStoredReports(phone.storage)).toHaveLength(1);
});

test('says when a deletion fails', async () => {
  phone.storage.removeItem = () => Promise.reject(new Error('Write failed'));
  await openHistory([createSampleReport({ id: 'a' })]);

  await pressButton('Delete North field');
  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not delete/);
});
