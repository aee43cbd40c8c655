import { formatMiss, summarizeScores } from '../../../../scripts/cards/scoring/report.js';

function createScore(outcome, overrides) {
  return {
    id: 'ph',
    outcome,
    expected: { value: 6.8 },
    actual: null,
    isRecognized: true,
    ...overrides,
  };
}

describe('summarizeScores', () => {
  test('counts nutrients, pH and extras separately', () => {
    const scores = ['oc', 'k', 'ph', 'zn'].map((id) => createScore('correct', { id }));

    expect(summarizeScores(scores).Correct).toEqual({ 'OC, N, P, K': 2, pH: 1, Extras: 1 });
  });

  test('excludes fields that must stay empty from the correct share', () => {
    const scores = [
      createScore('correct'),
      createScore('empty'),
      createScore('correctlyEmpty', { expected: null }),
    ];

    expect(summarizeScores(scores)['Correct share']).toEqual({ pH: '50.0%' });
  });

  test('excludes fields that must be amber from the amber share', () => {
    const scores = [
      createScore('correct'),
      createScore('correctAmber'),
      createScore('correctRequiredAmber'),
    ];

    expect(summarizeScores(scores)['Amber share of correct']).toEqual({ pH: '50.0%' });
  });

  test('attributes a miss to recognition only when its value is known to be absent', () => {
    const scores = [true, false, null].map((isRecognized) =>
      createScore('empty', { isRecognized }),
    );

    expect(summarizeScores(scores)['Misses absent from the recognized text']).toEqual({ pH: 1 });
  });
});

describe('formatMiss', () => {
  test('says that the printed value was not recognized', () => {
    const expected = { value: null, range: { min: null, max: 72 }, rating: 'low' };

    expect(formatMiss(createScore('empty', { id: 'k', expected, isRecognized: false }))).toBe(
      'k: Empty: expected <72 low, read nothing; printed value absent from the recognized text',
    );
  });

  test('omits recognition when nothing was printed', () => {
    const overrides = { expected: null, actual: { value: 6.5 }, isRecognized: null };

    expect(formatMiss(createScore('falsePositive', overrides))).toBe(
      'ph: Read where null is expected: expected nothing, read 6.5',
    );
  });
});
