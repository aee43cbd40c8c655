import { parseRows } from './readRows.js';

const readDetails = (...rows) => parseRows(...rows, ['Organic carbon: 0.42']);

test.each([
  [['Test Date: 05/03/2024'], '2024-03-05'],
  [['Date of Sample Collection', ':', '5-3-24'], '2024-03-05'],
  [['Date of analysis 2024-03-05'], '2024-03-05'],
  [['Date: 5th March, 2024'], '2024-03-05'],
  [['ದಿನಾಂಕ: ೦೫.೦೩.೨೦೨೪'], '2024-03-05'],
  [['Test Date: 2024'], null],
  [['Test Date: 31/02/2024'], null],
  [['Date of birth: 05/03/2001'], null],
  [['Valid until 05/03/2027'], null],
])('reads the test date of %j as %s', (row, expected) => {
  expect(readDetails(row).testDate).toBe(expected);
});

test('prefers the test date to the sampling date', () => {
  const reading = readDetails(['Sampling date: 01/02/2024'], ['Tested on 05/03/2024']);

  expect(reading.testDate).toBe('2024-03-05');
});

test.each([
  [['Soil Health Card Number - KA/2017-18/4417/1'], 'KA/2017-18/4417/1'],
  [['Survey No., Khasra No./ Dag No.', '41/2A'], '41/2A'],
  [['Sy. No. 7'], '7'],
  [['ಸರ್ವೇ ಸಂಖ್ಯೆ / ಹಿಸ್ಸಾ ಸಂಖ್ಯೆ', '೪೧/೨'], '41/2'],
  [['Survey No', '', 'Area 2.5'], null],
  [['Mobile No. 9000000000'], null],
  [['Aadhaar Card No: 1111 2222 3333'], null],
  [[`Card No: ${'7'.repeat(41)}`], null],
])('reads the card number of %j as %s', (row, expected) => {
  expect(readDetails(row).cardNumber).toBe(expected);
});
