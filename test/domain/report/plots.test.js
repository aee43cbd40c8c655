import { getPlotKey, searchReports } from '../../../src/domain/report/plots.js';

test.each([
  ['case and spaces', 'North field', ' north  FIELD '],
  ['Unicode form', 'ಹೊಲ'.normalize('NFC'), 'ಹೊಲ'.normalize('NFD')],
  ['digit script', 'Plot 12', 'Plot ೧೨'],
])('plot names that differ in %s are one plot', (_, firstName, secondName) => {
  expect(getPlotKey({ plotName: firstName })).toBe(getPlotKey({ plotName: secondName }));
});

test('the same plot name of two farmers is two plots', () => {
  expect(getPlotKey({ plotName: 'My plot', farmerName: 'Ravi' })).not.toBe(
    getPlotKey({ plotName: 'My plot', farmerName: 'Uma' }),
  );
});

test.each([
  ['NORTH', ['a']],
  ['uma', ['b']],
  ['೧೪೨/3', ['a']],
  ['canal uma', ['b']],
  ['.*', []],
  ['  ', ['a', 'b']],
])('the search %j finds %j', (query, expected) => {
  const reports = [
    { id: 'a', plotName: 'North field', farmerName: null, cardNumber: '142/3' },
    { id: 'b', plotName: 'Canal plot', farmerName: 'Uma', cardNumber: null },
  ];

  expect(searchReports(reports, query).map((report) => report.id)).toEqual(expected);
});
