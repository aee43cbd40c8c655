import { screen } from '@testing-library/react-native';
import { SAMPLE_REPORTS } from '../../dev/sampleReports.js';
import { pressButton } from '../support/appDriver.jsx';
import { openReportDetail } from '../support/flows.js';

const REPORT_WITHOUT_LINES = { ...SAMPLE_REPORTS[0], recommendations: [{ cropId: 'onion' }] };

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a render error shows the recovery screen', async () => {
  await openReportDetail(REPORT_WITHOUT_LINES);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('"Start again" returns to Home', async () => {
  await openReportDetail(REPORT_WITHOUT_LINES);

  await pressButton('Start again');

  expect(screen.getByText('Latest reports')).toBeOnTheScreen();
});
