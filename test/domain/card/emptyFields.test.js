import { EMPTY_READING } from '../../../src/domain/card/parseCard.js';
import { NATIONAL_ROWS, PORTAL_ROWS } from './cardRows.js';
import { parseRows, readRows } from './readRows.js';

const replaceNitrogen = (rows, text) =>
  rows.map((row) => row.map((cell) => (cell.startsWith('213.25') ? text : cell)));

describe('a blank nitrogen value stays empty', () => {
  test.each(['', '-', '--', 'NA'])('as %j before a normal range', (text) => {
    const rows = [
      ['Organic carbon', '0.42', '0.5-0.75'],
      ['Nitrogen', text, '280-560'],
      ['Phosphorus', '30', '23-57'],
    ];

    expect(readRows(...rows)).toEqual({ oc: '0.42', p: '30' });
  });

  test.each([
    [['Available Nitrogen (N)', '', '280 - 560 kg/ha']],
    [['Available Nitrogen (N) -- kg/ha 280-560']],
    [['Available Nitrogen (N)', '--', '326']],
    [['Available Nitrogen (N) Range: = 280']],
    [['Available Nitrogen (N)', '', 'kg/ha', 'Urea', '326 kg/ha']],
    [['Available Nitrogen (N)', '', 'Survey No', '326']],
    [['Available Nitrogen (N)', '', 'Calcium', '326']],
  ])('in the row %j', (row) => {
    expect(readRows(row)).toEqual({});
  });

  test('in a grid of blocks', () => {
    expect(readRows(...replaceNitrogen(PORTAL_ROWS, '')).n).toBeUndefined();
  });

  test('above a row whose label is unread', () => {
    const rows = [
      ['Organic carbon', '0.42'],
      ['Nitrogen', ''],
      ['Pxtxxsxxm', '310'],
    ];

    expect(readRows(...rows)).toEqual({ oc: '0.42' });
  });

  test('above a dose of nitrogen', () => {
    const rows = [
      ['Organic carbon', '0.42'],
      ['Nitrogen', ''],
      [],
      ['Nitrogen', '100'],
      ['Zinc', '5'],
    ];

    expect(readRows(...rows)).toEqual({ oc: '0.42' });
  });
});

test.each([
  'Apply 100 kg N',
  'Apply N: 100 kg/ha',
  'Muriate of Potash: 83 kg/ha',
  'Single Super Phosphate: 120 kg/ha',
  '100 kg N, 50 kg P2O5, 50 kg K2O',
  'N:P:K 100:50:50',
  'Nitrogen fertilizer: 120 kg/ha',
  'Most red soils of this district have only about nitrogen 210 kg/ha in them',
])('ignores the advice %j', (advice) => {
  expect(readRows(['Organic carbon: 0.42'], [], [advice])).toEqual({ oc: '0.42' });
});

test('ignores a list of doses that continues the list of results', () => {
  const rows = [
    ['Organic carbon', '0.42'],
    ['Fertilizer recommendation'],
    ['Nitrogen', '100 kg/ha'],
  ];

  expect(readRows(...rows)).toEqual({ oc: '0.42' });
});

test('takes no nitrogen from an unheaded dose list when the results have none', () => {
  const results = [
    ['Organic carbon', '0.42'],
    ['Potassium', '400'],
  ];
  const doses = [
    ['Potassium', '50'],
    ['Nitrogen', '100'],
  ];

  expect(readRows(...results, ...doses)).toEqual({ oc: '0.42', k: '400' });
});

const UNFILLED_NATIONAL_ROWS = NATIONAL_ROWS.slice(1).map((row) => row.with(2, '').with(4, ''));

test.each(
  Object.entries({
    'an empty page': [],
    'an unfilled national card': [NATIONAL_ROWS[0], ...UNFILLED_NATIONAL_ROWS],
    'an unfilled national card without its header': UNFILLED_NATIONAL_ROWS,
    'a rating chart': [
      ['Nutrient', 'Low', 'Medium', 'High'],
      ['Organic carbon', '<0.5', '0.5-0.75', '>0.75'],
      ['Available N', '<280', '280-560', '>560'],
    ],
    'a fertilizer bag': [
      ['NPK 19:19:19'],
      ['Total Nitrogen (N)', '19.0%'],
      ['Available Phosphate (P2O5)', '19.0%'],
      ['Potash (K2O)', '19.0%'],
    ],
    'a fertilizer bag with the unit in its heading': [
      ['Guaranteed analysis, per cent by weight'],
      ['Available Phosphate (P2O5)', '46.0'],
      ['Potash (K2O)', '60.0'],
    ],
    'a compost label': [
      ['Organic carbon', '1.8 %'],
      ['Nitrogen', '1.2 %'],
      ['Potash', '0.9 %'],
    ],
    'a dose list': [
      ['Fertilizer recommendation based on soil test'],
      ['Nitrogen', '100 kg/ha'],
      ['Phosphorus', '50 kg/ha'],
      ['Potassium', '50 kg/ha'],
    ],
    'a dose table by crop': [
      ['Crop', 'N', 'P2O5', 'K2O'],
      ['Ragi', '100', '50', '50'],
      ['Maize', '150', '75', '40'],
    ],
    'a dose table by soil rating': [
      ['Soil rating', 'N', 'P2O5', 'K2O'],
      ['Low', '125', '63', '63'],
      ['High', '75', '38', '38'],
    ],
    'a dose table for one crop': [
      ['Soil report'],
      ['Crop', 'Nitrogen', 'Potash'],
      ['Ragi', '100', '50'],
    ],
    'a blood test': [
      ['Urea Nitrogen', '62', 'mg/dL', 'High'],
      ['Phosphorus', '3.4', 'mg/dL', 'Low'],
      ['Potassium', '5.9', 'mmol/L', 'High'],
    ],
    'a water test': [
      ['pH', '7.4'],
      ['EC', '0.8'],
      ['Potassium', '42', 'ppm'],
    ],
    'a food label': [['Potassium 350mg'], ['Phosphorus 120 mg'], ['Iron 2mg']],
    'a table of metals': [
      ['Copper as Cu', '9.8'],
      ['Zinc as Zn', '3.5'],
    ],
    'tiles with the number above the caption': [
      ['250', '30'],
      ['Available N', 'Available P'],
      [],
      ['400', '12'],
      ['Available K', 'Available S'],
    ],
  }),
)('reads nothing from %s', (_, rows) => {
  expect(parseRows(...rows)).toEqual(EMPTY_READING);
});

test('a blank block takes no rating word from the block on its left', () => {
  const rows = [
    ['Organic Carbon (OC)', 'Available Potassium (K)'],
    ['0.42 %', '400 kg/ha'],
    [],
    ['Available Nitrogen (N)', 'Available Phosphorus (P)'],
    ['250 kg/ha              Low'],
  ];

  expect(readRows(...rows)).toEqual({ oc: '0.42', n: '250', k: '400' });
});
