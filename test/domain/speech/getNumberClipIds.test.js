import * as fc from 'fast-check';

import { NUMBER_CLIPS } from '../../../src/data/voice/numbers.js';
import { getNumberClipIds } from '../../../src/domain/speech/getNumberClipIds.js';
import numberVectors from '../../fixtures/number-vectors.json' with { type: 'json' };

test.each(numberVectors)('returns the clip ids of $numberText', ({ numberText, clipIds }) => {
  expect(getNumberClipIds(numberText)).toEqual(clipIds);
});

test.each(numberVectors)('speaks $numberText as $words', ({ numberText, words }) => {
  const clipTexts = getNumberClipIds(numberText).map((clipId) => NUMBER_CLIPS[clipId]);

  expect(clipTexts.join(' ')).toBe(words);
});

test.each([
  ['98.84', ['n98', 'point', 'n8', 'n4']],
  ['2.05', ['n2', 'point', 'n0', 'n5']],
])('speaks the decimals of %s digit by digit', (numberText, expected) => {
  expect(getNumberClipIds(numberText)).toEqual(expected);
});

test.each([
  ['30.0', ['n30']],
  ['600.00', ['n600']],
  ['2.50', ['n2', 'point', 'n5']],
])('omits the trailing decimal zeros of %s', (numberText, expected) => {
  expect(getNumberClipIds(numberText)).toEqual(expected);
});

test('accepts the maximum, 9999999.99', () => {
  expect(getNumberClipIds('9999999.99').slice(-4)).toEqual(['n99', 'point', 'n9', 'n9']);
});

test.each(['10000000', '9999999.991', '-5', '1,200', '1e3', 'NaN', ''])(
  'throws a RangeError for %j',
  (numberText) => {
    expect(() => getNumberClipIds(numberText)).toThrow(RangeError);
  },
);

test('uses only existing clips for any supported number', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999 }), (hundredths) => {
      const clipIds = getNumberClipIds((hundredths / 100).toFixed(2));

      expect(clipIds.filter((clipId) => !(clipId in NUMBER_CLIPS))).toEqual([]);
    }),
  );
});
