import { assertAudible, normalizeLevel, trimPauses } from '../../../scripts/voice/samples.js';

test.each([
  ['no samples', []],
  ['digital silence', [0, 0]],
  ['noise at -60 dBFS', [0.001, -0.001]],
])('rejects %s as a silent clip', (_, values) => {
  expect(() => assertAudible(Float32Array.from(values))).toThrow('Silent clip');
});

test('accepts samples at -20 dBFS', () => {
  expect(() => assertAudible(Float32Array.of(0.1, -0.1))).not.toThrow();
});

test('normalizes the RMS level to -18 dBFS', () => {
  const [firstSample] = normalizeLevel(Float32Array.of(0.5, -0.5));

  expect(firstSample).toBeCloseTo(0.126, 3);
});

test('trims the pauses to 20 ms before speech and 40 ms after it', () => {
  const segments = [
    { phone: 'pau', durationMs: 100 },
    { phone: 'aa', durationMs: 200 },
    { phone: 'pau', durationMs: 200 },
  ];
  const timestampsMs = Float32Array.from({ length: 8000 }, (_, index) => Math.floor(index / 16));

  const trimmed = trimPauses(timestampsMs, segments);

  expect([trimmed.at(0), trimmed.at(-1)]).toEqual([80, 339]);
});
