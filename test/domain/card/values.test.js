import { parseRows, readRows } from './readRows.js';

const DECIMAL_ROWS = [
  ['Organic carbon', '0.62'],
  ['Available nitrogen', '213.25'],
  ['Available potassium', '188.16'],
];

describe('digits that are not the value', () => {
  test.each([
    ['Available P205 31', { p: '31' }],
    ['Available K20 310', { k: '310' }],
    ['Available K30 310', { k: '310' }],
    ['Available (P,0.) 31', { p: '31' }],
    ['Phosphorus (P 2 O 5) 31', { p: '31' }],
    ['(0C) 0.42', { oc: '0.42' }],
    ['4Available Nitrogen (N) 480.00kg/ha', { n: '480' }],
    ['Available Nitrogen kg ha-1', {}],
    ['Available Nitrogen kg ha-1 480', { n: '480' }],
    ['Available Nitrogen (0.32% KMnO4) 480', { n: '480' }],
  ])('reads %j as %j', (line, expected) => {
    expect(readRows([line], ['EC 0.3'], ['Zinc 0.4'])).toEqual(expected);
  });

  test.each(['pH (1:2.5) 6.4', 'pH 1:2.5 6.4', 'pH at 25°C 6.4', 'pH value 6.4'])(
    'reads %j as 6.4',
    (line) => {
      expect(readRows([line], ['OC 0.42'], ['N 250']).ph).toBe('6.4');
    },
  );
});

describe('number formats', () => {
  test.each([
    ['Organic carbon', '0,92', { oc: '0.92' }],
    ['Organic carbon', '.92', { oc: '0.92' }],
    ['Available potassium', '1,050', { k: '1050' }],
    ['Organic carbon', 'O.92', { oc: '0.92 (repairedValue)' }],
    ['Organic carbon', '0. 92', { oc: '0.92 (repairedValue)' }],
    ['Available nitrogen', '25O', { n: '250 (repairedValue)' }],
    ['Available nitrogen', '326 91', { n: '326.91 (repairedValue)' }],
    ['Available nitrogen', '|85.5', { n: '85.5 (repairedValue)' }],
    ['Available nitrogen', '2x0', {}],
  ])('reads %s of %j as %j', (label, text, expected) => {
    expect(readRows([label, text])).toEqual(expected);
  });
});

describe('a lost decimal point', () => {
  test('is restored after a leading zero', () => {
    expect(readRows(['Organic carbon', '035'])).toEqual({ oc: '0.35 (repairedValue)' });
  });

  test('is restored where the column and the rating word agree on it', () => {
    expect(readRows(...DECIMAL_ROWS, ['Phosphorus', '419', 'Very Low']).p).toBe(
      '4.19 (repairedValue)',
    );
  });

  test('is suspected in an unusually high number', () => {
    expect(readRows(['Available phosphorus', '419'])).toEqual({ p: '419 (implausibleValue)' });
  });

  test('is suspected in an integer among decimals', () => {
    expect(readRows(...DECIMAL_ROWS, ['Phosphorus', '93']).p).toBe('93 (implausibleValue)');
  });

  test('leaves an impossible number empty', () => {
    expect(readRows(['Organic carbon', '42'])).toEqual({});
  });

  test('in several rows flags the intact ones too', () => {
    const rows = [
      ['EC', '031'],
      ['Zinc', '094'],
      ['Boron', '052'],
      ['Nitrogen', '213.25'],
    ];

    expect(readRows(...rows)).toEqual({ n: '213.25 (repairedValue)' });
  });
});

describe('rating words', () => {
  test('raise the confidence of a number that agrees', () => {
    expect(parseRows(['Nitrogen', '250', 'Low']).fields.n.confidence).toBe(0.95);
  });

  test('are outranked by a number that disagrees', () => {
    expect(parseRows(['Nitrogen', '250.0', 'High']).fields.n).toEqual({
      value: 250,
      range: null,
      rating: 'low',
      confidence: 0.4,
      uncertainty: { reason: 'ratingConflict', printedText: '250.0', printedRating: 'high' },
    });
  });

  test.each([
    ['Very Low', 'low'],
    ['MEDIUM', 'medium'],
    ['ಅತಿ ಕಡಿಮೆ', 'low'],
    ['ಮಧ್ಯಮ', 'medium'],
    ['ಅಧಿಕ', 'high'],
    ['ಹೆಚ್ಚು', 'high'],
    ['ಅತ್ಯಧಿಕ', 'high'],
  ])('rate a row without a number: %s is %s', (word, rating) => {
    expect(readRows(['Nitrogen', '', word])).toEqual({ n: `${rating} (ratingOnly)` });
  });

  test('are ignored when the row prints the whole scale', () => {
    expect(readRows(['Nitrogen', '600', 'Low', 'Medium', 'High'])).toEqual({ n: '600' });
  });
});

test('flags a nutrient on a page with no other sign of a soil test', () => {
  expect(readRows(['Nitrogen: 250 kg/ha'])).toEqual({ n: '250 (weakLabel)' });
});

test('does not repair a number beside a symbol that stands alone', () => {
  expect(readRows(['Soil test'], ['(0c) 01'])).toEqual({});
});
