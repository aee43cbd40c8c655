import { parseRows, readRows } from './readRows.js';

describe('kg per acre', () => {
  test.each([
    ['the unit column', [['Available N', '100', 'kg/acre']]],
    ['the label', [['Available N (Kg/Ac)', '100']]],
    ['the second line of the label', [['Available N\n(kg/acre)', '100']]],
    ['Kannada', [['ಲಭ್ಯ ಸಾರಜನಕ', '100', 'ಕಿ.ಗ್ರಾಂ/ಎಕರೆ']]],
    [
      'the header',
      [
        ['Parameter', 'Result (kg per acre)'],
        ['Available N', '100'],
      ],
    ],
    ['a footnote', [['Available N', '100'], ['All values in kg/acre']]],
    [
      'another nutrient row',
      [
        ['Available N', '100'],
        ['Available K2O', '90', 'kg/acre'],
      ],
    ],
  ])('is converted when stated in %s', (_, rows) => {
    expect(readRows(...rows).n).toBe('247.1 (convertedFromAcre)');
  });

  test('keeps the printed value for Review', () => {
    const { uncertainty } = parseRows(['Available N', '100.0', 'kg/acre']).fields.n;

    expect(uncertainty.printedText).toBe('100.0');
  });

  test('is left empty when the converted value is impossible', () => {
    expect(readRows(['Available N', '890', 'kg/acre'])).toEqual({});
  });
});

describe('elemental P and K', () => {
  test.each([
    [['Available Phosphorus as P', '20'], { p: '45.8 (convertedFromElement)' }],
    [['Available Potassium (as K)', '200'], { k: '240 (convertedFromElement)' }],
    [['Available Phosphorus', '20', 'kg P/ha'], { p: '45.8 (convertedFromElement)' }],
    [['Available Phosphorus (P)', '20', '11-26kg/ha'], { p: '45.8 (convertedFromElement)' }],
    [['Available Potassium (K)', '200', '120 - 280'], { k: '240 (convertedFromElement)' }],
    [['Available Potassium (K)', '200', '120 280'], { k: '240 (convertedFromElement)' }],
    [['Available Phosphorus (P)', '20', 'Medium'], { p: '45.8 (convertedFromElement)' }],
    [['Available Phosphorus as P', '10', 'kg/acre'], { p: '56.6 (convertedFromAcre)' }],
  ])('converts %j', (row, expected) => {
    expect(readRows(row)).toEqual(expected);
  });

  test.each([
    [['Available Phosphorus (P)', '20'], '20'],
    [['Available Phosphorus (P)', '20', 'Low'], '20'],
    [['Available Phosphorus as P2O5', '20'], '20'],
    [['Available Phosphorus', '20', 'kg P2O5/ha'], '20'],
    [['Available Phosphorus (P2O5)', '20', 'Medium'], '20 (ratingConflict)'],
  ])('does not convert %j', (row, expected) => {
    expect(readRows(row).p).toBe(expected);
  });

  test('converts K by the elemental range of P when its own is unread', () => {
    const rows = [
      ['Available P', '20', '10-25'],
      ['Available K', '200'],
    ];

    expect(readRows(...rows).k).toBe('240 (convertedFromElement)');
  });

  test('flags P when the rating word that would decide is unread', () => {
    const rows = [
      ['Available N', '250', 'Low'],
      ['Available P', '20', 'Mcd mm'],
      ['Available K', '400', 'High'],
    ];

    expect(readRows(...rows).p).toBe('20 (repairedValue)');
  });
});

describe('ppm and mg/kg', () => {
  test.each(['ppm', 'mg/kg', 'mg kg-1'])('leaves a nutrient in %s empty and says why', (unit) => {
    const reading = parseRows(['Organic carbon', '0.42', '%'], ['Nitrogen', '245', unit]);

    expect(reading).toMatchObject({ fields: { n: null }, unreadReasons: { n: 'unsupportedUnit' } });
  });

  test('says why when no nutrient has a usable unit', () => {
    const reading = parseRows(['Available N', '245', 'ppm'], ['Available P', '38', 'ppm']);

    expect(reading.unreadReasons).toEqual({ n: 'unsupportedUnit', p: 'unsupportedUnit' });
  });

  test('uses the rating word of the row', () => {
    expect(readRows(['Nitrogen', '245', 'ppm', 'High'])).toEqual({ n: 'high (ratingOnly)' });
  });
});

test.each([
  ['Organic carbon', '4.2', 'g/kg'],
  ['Available nitrogen', '250', 'lb/ac'],
  ['Available potassium', '0.4', 'meq/100g'],
])('leaves %s of %s %s empty', (...row) => {
  expect(readRows(row)).toEqual({});
});
