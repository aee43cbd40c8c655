import { parseCard } from '../../../src/domain/card/parseCard.js';
import { CLEAR_CARD_RESULT } from '../../fakes/recognizer.js';
import { LABORATORY_ROWS, NATIONAL_ROWS, PORTAL_ROWS } from './cardRows.js';
import { readRows } from './readRows.js';

test('reads the values and ratings of a clear card', () => {
  const certain = { range: null, confidence: 0.85, uncertainty: null };

  expect(parseCard(CLEAR_CARD_RESULT).fields).toEqual({
    oc: { value: 0.42, rating: 'low', ...certain },
    n: { value: 250, rating: 'low', ...certain },
    p: { value: 30, rating: 'medium', ...certain },
    k: { value: 400, rating: 'high', ...certain },
    ph: null,
  });
});

test.each([
  ['the national card', NATIONAL_ROWS],
  ['the national card without its header', NATIONAL_ROWS.slice(1)],
  ['the national card as one phrase per row', NATIONAL_ROWS.map((row) => [row.join(' ')])],
  ['a grid of blocks', PORTAL_ROWS],
  ['a laboratory table in another row order', LABORATORY_ROWS],
])('reads %s', (_, rows) => {
  expect(readRows(...rows)).toEqual({ oc: '0.62', n: '213.25', p: '61.4', k: '188.16', ph: '7.2' });
});

test.each(
  Object.entries({
    'lines with colons': [['Organic Carbon: 0.42 %'], ['Nitrogen: 250'], ['Phosphorus : 30 kg/ha']],
    'lines with dashes': [['Organic Carbon - 0.42'], ['Nitrogen - 250'], ['Phosphorus-30']],
    'lines with dot leaders': [['Org. C.....0.42'], ['Avail. N.....250'], ['Avail. P2O5.....30']],
    'a word after each name': [
      ['Organic carbon content 0.42'],
      ['Nitrogen level 250'],
      ['Phosphorus status 30'],
    ],
    'lines of symbols': [['OC 0.42'], ['N 250'], ['P 30']],
    'one line of symbols': [['OC 0.42, N 250, P 30']],
    'a table of symbols': [
      ['O.C.', '0.42'],
      ['N', '250'],
      ['P₂O₅', '30'],
    ],
    'a column of colons': [
      ['Organic carbon', ':', '0.42'],
      ['Nitrogen', ':', '250'],
      ['Phosphorus', ':', '30'],
    ],
    'a column of symbols': [
      ['Organic carbon', 'OC', '0.42'],
      ['Nitrogen', 'N', '250'],
      ['Phosphorus', 'P2O5', '30'],
    ],
    'each value on the line below its label': [
      ['Organic Carbon'],
      ['0.42 %'],
      ['Nitrogen'],
      ['250 kg/ha'],
      ['Phosphorus'],
      ['30 kg/ha'],
    ],
    'Kannada labels and digits': [
      ['ಸಾವಯವ ಇಂಗಾಲ', '೦.೪೨'],
      ['ಲಭ್ಯ ಸಾರಜನಕ', '೨೫೦'],
      ['ಲಭ್ಯ ರಂಜಕ', '೩೦'],
    ],
    'one column per parameter': [
      ['Sample', 'OC', 'Available N', 'Available P2O5'],
      ['', '(%)', '(kg/ha)', '(kg/ha)'],
      ['17', '0.42', '250', '30'],
    ],
    'a line of limits above the line of results': [
      ['', 'OC (%)', 'N (kg/ha)', 'P2O5 (kg/ha)'],
      ['Critical limit', '0.5', '280', '23'],
      ['Result', '0.42', '250', '30'],
    ],
    'unheaded normal ranges before the values': [
      ['Organic carbon', '0.5-0.75', '0.42'],
      ['Nitrogen', '280-560', '250'],
      ['Phosphorus', '23-57', '30'],
    ],
    'headed limits before the values': [
      ['Parameter', 'Critical\nvalue', 'Observed\nvalue'],
      ['Organic carbon', '0.5', '0.42'],
      ['Nitrogen', '280', '250'],
      ['Phosphorus', '23', '30'],
    ],
    'a method column': [
      ['Parameter', 'Method', 'Unit', 'Result'],
      ['Organic carbon', 'Potassium dichromate', '%', '0.42'],
      ['Nitrogen', 'IS 14684: 1999', 'kg/ha', '250'],
      ['Phosphorus', 'Olsen, 0.5 M, pH 8.5', 'kg/ha', '30'],
    ],
    'a dose column': [
      ['Nutrient', 'Recommended dose', 'Status'],
      ['Organic carbon', '', '0.42'],
      ['Nitrogen', '100', '250'],
      ['Phosphorus', '50', '30'],
    ],
    'two tables side by side': [
      ['Parameter', 'Value', 'Parameter', 'Value'],
      ['Organic carbon', '0.42', 'Phosphorus', '30'],
      ['Nitrogen', '250', 'Zinc', '0.4'],
    ],
    'rows of other parameters': [
      ['Organic matter', '0.72'],
      ['Organic carbon', '0.42'],
      ['C:N ratio', '11'],
      ['Nitrate nitrogen', '64'],
      ['Total nitrogen (%)', '0.05'],
      ['Available nitrogen', '250'],
      ['Calcium', '310'],
      ['Available phosphorus', '30'],
    ],
    'a legend below the results': [
      ['Organic carbon', '0.42'],
      ['Nitrogen', '250'],
      ['Phosphorus', '30'],
      ['', 'Low', 'Medium', 'High'],
      ['Nitrogen', '<280', '280-560', '>560'],
      ['Potassium', '<141', '141-337', '>337'],
    ],
    'misspelled names': [
      ['Organlc Carbcn', '0.42'],
      ['Nitrogcn', '250'],
      ['Phosphonus', '30'],
    ],
  }),
)('reads a report with %s', (_, rows) => {
  expect(readRows(...rows)).toEqual({ oc: '0.42', n: '250', p: '30' });
});

test.each([
  [
    'in columns',
    [
      ['Parameter', 'Sample 1', 'Sample 2'],
      ['Organic carbon', '0.42', '0.81'],
      ['Nitrogen', '250', '410'],
    ],
  ],
  [
    'in rows',
    [
      ['Sample', 'Organic carbon', 'Nitrogen'],
      ['East', '0.42', '250'],
      ['West', '0.81', '410'],
    ],
  ],
])('flags the first of several samples %s', (_, rows) => {
  expect(readRows(...rows)).toEqual({ oc: '0.42 (misalignedValue)', n: '250 (misalignedValue)' });
});

test('flags a parameter that two equal tables report differently', () => {
  expect(readRows(['Available N: 250'], [], ['Available N: 410'])).toEqual({
    n: '250 (misalignedValue)',
  });
});

test.each([
  'Available\nNitrogen (N)',
  'Available Nitrogen\n(N)',
  'e9 mdws\n(N)',
  'Nitrogen\n(kg/ha)',
])('reads a value centred between the lines of %j', (label) => {
  expect(
    readRows(['Organic carbon', '0.42'], [label, '250', 'kg/ha'], ['Phosphorus', '30']).n,
  ).toBe('250');
});
