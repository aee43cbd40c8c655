import { mergeReadings } from '../../../src/domain/card/mergeReadings.js';
import { parseRows, summarizeFields } from './readRows.js';

const parseRow = (row) => parseRows(['Organic carbon', '0.42'], row);
const mergeRows = (first, second) => mergeReadings(parseRow(first), parseRow(second));

test.each([
  ['keeps a number that both give', ['31.5'], ['31.5'], '31.5'],
  ['flags a number on which they disagree', ['31.5'], ['81.5'], '31.5 (repairedValue)'],
  ['fills a gap from the second', [''], ['31.5'], '31.5'],
  ['keeps a number that the second misses', ['31.5'], [''], '31.5'],
  ['prefers a clean number to a repaired one', ['3l.5'], ['31.5'], '31.5'],
  ['prefers a plausible number', ['315'], ['31.5'], '31.5'],
  ['keeps a unit that only one sees', ['20'], ['20', 'kg/acre'], '49.4 (convertedFromAcre)'],
  ['keeps a conflict that only one sees', ['81.5'], ['81.5', 'Low'], '81.5 (ratingConflict)'],
  [
    'keeps the word where one sees ppm',
    ['31.5', 'Medium'],
    ['31.5 ppm', 'Medium'],
    'medium (ratingOnly)',
  ],
  ['drops a number that the other sees in ppm', ['31.5'], ['31.5', 'ppm'], undefined],
])('%s', (_, firstCells, secondCells, expected) => {
  const reading = mergeRows(['Phosphorus', ...firstCells], ['Phosphorus', ...secondCells]);

  expect(summarizeFields(reading).p).toBe(expected);
});

test('flags a status on which they disagree', () => {
  const { extras } = mergeRows(['Zinc', '0.3'], ['Zinc', '0.8']);

  expect(extras.zn).toEqual({ status: 'deficient', confidence: 0.55 });
});
