import { createMeasuredRows } from '../../../../scripts/cards/generator/measuredRows.js';

test.each([
  ['an oxide as printed', { p: '30' }, {}, { value: 30, rating: 'medium' }],
  [
    'an element as its oxide',
    { p: '36' },
    { isElemental: true },
    { value: 82.44, rating: 'high', isUncertain: true },
  ],
  [
    'kg/acre as kg/ha',
    { n: '100' },
    { nutrientUnit: 'kg/acre' },
    { value: 247.1, rating: 'low', isUncertain: true },
  ],
  [
    'amber where the rating word disagrees',
    { k: '143' },
    {},
    { value: 143, rating: 'medium', isUncertain: true },
  ],
  [
    'only the rating word from mg/kg',
    { n: '90' },
    { nutrientUnit: 'mg/kg' },
    { value: null, rating: 'low' },
  ],
  ['nothing from unrated mg/kg', { n: '90' }, { nutrientUnit: 'mg/kg', hasRemarks: false }, null],
])('expects %s', (_description, printedValues, format, expected) => {
  expect(createMeasuredRows(printedValues, format)[0].expected).toEqual(expected);
});
