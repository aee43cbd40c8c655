import en from '../../src/i18n/en.js';
import { formatNumber } from '../../src/i18n/formatNumber.js';
import kn from '../../src/i18n/kn.js';
import { TRANSLATIONS } from '../../src/i18n/translations.js';

const { t, formatAge, formatArea } = TRANSLATIONS.en;

function getPlaceholders(strings) {
  return Object.entries(strings).map(([key, text]) => [key, new Set(text.match(/\{\w+\}/g))]);
}

test('both languages have the same keys', () => {
  expect(Object.keys(kn)).toEqual(Object.keys(en));
});

test('both languages have the same placeholders', () => {
  expect(getPlaceholders(kn)).toEqual(getPlaceholders(en));
});

test('every Kannada string but the percent sign is in Kannada script', () => {
  expect(Object.values(kn).filter((text) => !/\p{Script=Kannada}/u.test(text))).toEqual(['%']);
});

test('inserts the user’s text literally', () => {
  expect(t('delete.label', { plotName: '$& {plotName}' })).toBe('Delete $& {plotName}');
});

test.each([
  [41, '1 acre 1 gunta'],
  [80, '2 acres'],
  [0.5, '0.5 guntas'],
  [98.84, '2 acres 18.84 guntas'],
])('formats %d guntas as %s', (areaGuntas, expected) => {
  expect(formatArea(areaGuntas)).toBe(expected);
});

test.each([
  [2, 2, '2nd year'],
  [1, 3, '1st to 3rd year'],
  [11, null, '11th year and older'],
])('formats the age band from %d to %s as %s', (fromYear, toYear, expected) => {
  expect(formatAge(fromYear, toYear)).toBe(expected);
});

test.each([
  [999, '999'],
  ['1000.0', '1,000.0'],
  [1234567.125, '12,34,567.125'],
])('groups %s as %s', (number, expected) => {
  expect(formatNumber(number)).toBe(expected);
});
