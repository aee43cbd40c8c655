import { getFieldOutcome, scoreCard } from '../../../../scripts/cards/scoring/scoreCard.js';

const MEASURED = { value: 0.42, rating: 'low' };
const MISREAD = { value: 0.43, rating: 'low' };
const CONVERTED = { value: 82.44, rating: 'high', isUncertain: true };
const RANGE = { value: null, range: { min: 140, max: 280 }, rating: 'low' };

const readConfidently = (field) => ({ ...field, confidence: 0.7 });
const readAsAmber = (field) => ({ ...field, confidence: 0.69 });

describe('getFieldOutcome', () => {
  test.each([
    ['correct', MEASURED, readConfidently(MEASURED)],
    ['correctAmber', MEASURED, readAsAmber(MEASURED)],
    ['empty', MEASURED, null],
    ['wrongAmber', MEASURED, readAsAmber(MISREAD)],
    ['wrongWithoutAmber', MEASURED, readConfidently(MISREAD)],
    ['correctRequiredAmber', CONVERTED, readAsAmber(CONVERTED)],
    ['missingAmber', CONVERTED, readConfidently(CONVERTED)],
    ['correctlyEmpty', null, null],
    ['falsePositive', null, readAsAmber(MEASURED)],
  ])('returns %s', (outcome, expected, actual) => {
    expect(getFieldOutcome(expected, actual)).toBe(outcome);
  });

  test('accepts a converted value that is rounded to one decimal', () => {
    const actual = readAsAmber({ value: 82.4, rating: 'high' });

    expect(getFieldOutcome(CONVERTED, actual)).toBe('correctRequiredAmber');
  });

  test('rejects another range with the same rating', () => {
    const actual = readConfidently({ ...RANGE, range: { min: null, max: 140 } });

    expect(getFieldOutcome(RANGE, actual)).toBe('wrongWithoutAmber');
  });

  test('rejects a value where the expected value is null', () => {
    const expected = { value: null, rating: 'low' };

    expect(getFieldOutcome(expected, readConfidently(MEASURED))).toBe('wrongWithoutAmber');
  });

  test('ignores the properties that the expected field omits', () => {
    expect(getFieldOutcome({ rating: 'low' }, readConfidently(RANGE))).toBe('correct');
  });
});

describe('scoreCard', () => {
  const reading = {
    fields: { oc: readConfidently(MEASURED), n: readConfidently(RANGE) },
    extras: { zn: readConfidently({ status: 'sufficient' }) },
  };

  test('scores only the listed parameters', () => {
    expect(scoreCard({ oc: MEASURED }, reading, '')).toMatchObject([
      { id: 'oc', outcome: 'correct' },
    ]);
  });

  test('compares the status of an extra parameter', () => {
    const scores = scoreCard({ extras: { zn: { status: 'deficient' } } }, reading, '');

    expect(scores).toMatchObject([{ id: 'zn', outcome: 'wrongWithoutAmber' }]);
  });
});
