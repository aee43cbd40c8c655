import { screen } from '@testing-library/react-native';
import { SAMPLE_REPORTS } from '../../dev/sampleReports.js';
import { pressButton, pressOption } from '../support/appDriver.jsx';
import { openHistory, openReportDetail } from '../support/flows.js';

async function openTrends() {
  await openHistory(SAMPLE_REPORTS);
  await pressButton('Soil trends');
}

test('asks for another test when the plot has one report', async () => {
  await openReportDetail(SAMPLE_REPORTS[0]);

  await pressButton('Trends');

  expect(screen.getByText('Add another test to see a trend')).toBeOnTheScreen();
});

test('states the change between the first and last measurement', async () => {
  await openTrends();

  expect(screen.getByText('Up 60 kg/ha since May 2022')).toBeOnTheScreen();
});

test.each(['range', 'rating'])('draws a %s with its own mark', async (kind) => {
  await openTrends();

  expect(screen.getAllByTestId(`trend-${kind}`)).toHaveLength(1);
});

test('describes each point to a screen reader', async () => {
  await openTrends();

  expect(
    screen.getByLabelText(
      'Phosphorus: 20 May 2022, 18, Low; 9 May 2024, 23–57, Medium; 12 Jun 2026, 30, Medium',
    ),
  ).toBeOnTheScreen();
});

test('switches to the chosen plot', async () => {
  await openTrends();

  await pressButton(/North field/);
  await pressOption(/Home garden/);

  expect(screen.getByRole('button', { name: 'Home garden, 1 soil test' })).toBeOnTheScreen();
});
