import { getAdvice } from '../../../src/domain/dose/getAdvice.js';
import { calculateDose, MEDIUM_SOIL_TEST } from '../../support/doseInputs.js';

function getRagiAdvice(soil) {
  return getAdvice(
    { ...MEDIUM_SOIL_TEST, ...soil },
    calculateDose('ragi_rainfed', {}, soil),
    '2027-01-15',
  );
}

test.each([
  [{ ph: null }, null],
  [{ ph: 6.4 }, 'acidic'],
  [{ ph: 6.5 }, null],
  [{ ph: 8.5 }, null],
  [{ ph: 8.6 }, 'alkaline'],
  [{ phRange: { min: 6, max: 6.5 } }, 'acidic'],
  [{ phRange: { min: 9, max: null } }, 'alkaline'],
])('the pH problem of %j is %s', (soil, expected) => {
  expect(getRagiAdvice(soil).phProblem).toBe(expected);
});

test.each([
  [null, false],
  ['2024-01-15', false],
  ['2024-01-14', true],
])('a test dated %s is expired: %s', (testDate, expected) => {
  expect(getRagiAdvice({ testDate }).isTestExpired).toBe(expected);
});

test('names only the deficiencies for which the crop has no extra', () => {
  const extraStatuses = { s: 'deficient', zn: 'deficient', b: 'deficient', fe: 'sufficient' };

  expect(getRagiAdvice({ extraStatuses }).untreatedDeficiencyIds).toEqual(['s', 'b']);
});

test('names a saline soil', () => {
  expect(getRagiAdvice({ extraStatuses: { ec: 'saline' } }).isSaline).toBe(true);
});
