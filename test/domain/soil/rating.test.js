import { getRangeRating, getRating } from '../../../src/domain/soil/rating.js';

test.each([
  ['oc', 0.49, 'low'],
  ['oc', 0.5, 'medium'],
  ['oc', 0.75, 'medium'],
  ['oc', 0.76, 'high'],
  ['n', 279.9, 'low'],
  ['n', 280, 'medium'],
  ['n', 560, 'medium'],
  ['n', 560.1, 'high'],
  ['p', 22.9, 'low'],
  ['p', 23, 'medium'],
  ['p', 56, 'medium'],
  ['p', 56.1, 'high'],
  ['k', 140.9, 'low'],
  ['k', 141, 'medium'],
  ['k', 337, 'medium'],
  ['k', 337.1, 'high'],
])('rates %s of %d as %s', (nutrientId, value, expected) => {
  expect(getRating(nutrientId, value)).toBe(expected);
});

test.each([
  ['n', 171, 'low'],
  ['p', 69.2, 'high'],
  ['k', 367, 'high'],
])('matches the UAS Dharwad thesis: %s of %d is %s', (nutrientId, value, expected) => {
  expect(getRating(nutrientId, value)).toBe(expected);
});

test.each([
  ['n', { min: 140, max: 280 }, 'low'],
  ['p', { min: 23, max: 57 }, 'medium'],
  ['k', { min: 72, max: 145 }, 'low'],
  ['p', { min: null, max: 23 }, 'low'],
  ['k', { min: 337, max: null }, 'high'],
])('rates the %s range %j as %s', (nutrientId, range, expected) => {
  expect(getRangeRating(nutrientId, range)).toBe(expected);
});
