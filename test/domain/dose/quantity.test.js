import { getWeightFigure } from '../../../src/domain/dose/quantity.js';

test.each([
  [0.063, '63', 'g'],
  [0.9994, '999', 'g'],
  [0.9996, '1.0', 'kg'],
  [30, '30.0', 'kg'],
  [174.858, '174.9', 'kg'],
])('displays %d kg as %s %s', (quantityKg, numberText, unit) => {
  expect(getWeightFigure(quantityKg)).toEqual({ numberText, unit });
});
