import { getLatestTests, getMeasuredChange } from '../../../src/domain/report/trend.js';

test('orders tests by test date, else by creation time', () => {
  const reports = [
    { id: 'undated', testDate: null, createdAt: Date.UTC(2025, 0) },
    { id: 'new', testDate: '2026-06-01', createdAt: Date.UTC(2027, 0) },
    { id: 'old', testDate: '2020-06-01', createdAt: Date.UTC(2027, 1) },
  ];

  expect(getLatestTests(reports).map(({ report }) => report.id)).toEqual(['old', 'undated', 'new']);
});

test('gives no measured change from a range', () => {
  expect(
    getMeasuredChange([{ value: null, range: { min: 140, max: 280 } }, { value: 250 }]),
  ).toBeNull();
});
