import { isValueRecognized } from '../../../../scripts/cards/scoring/isValueRecognized.js';

test.each([
  ['23 – 57', '(P205) 23-57', true],
  ['<72', '(K20) < 72', true],
  ['480.00', '(N) 480.00kg/ha', true],
  ['23-57', '(P205) 2357', false],
  ['<72', '(K20) 72', false],
  ['4.19', '(P) 14.19', false],
  ['280', '(N) 280 - 560', false],
])('for printed %j and text %j returns %s', (printed, recognizedText, expected) => {
  expect(isValueRecognized({ printed }, recognizedText)).toBe(expected);
});

test('compares the value as a number when the printed text is not given', () => {
  expect(isValueRecognized({ value: 305 }, '305.00 kg/ha')).toBe(true);
});

test.each([{ rating: 'low' }, { value: 82.4, isUncertain: true }])(
  'returns null for %j',
  (field) => {
    expect(isValueRecognized(field, '36.00')).toBeNull();
  },
);
