import { assertNoMissingDiphone } from '../../../scripts/voice/festival.js';

test('rejects output that reports a substituted diphone', () => {
  const output = 'UniSyn: using default diphone pau-pau for L-L\n';

  expect(() => assertNoMissingDiphone(output)).toThrow(
    'Missing diphone: UniSyn: using default diphone pau-pau for L-L',
  );
});

test('accepts empty output', () => {
  expect(() => assertNoMissingDiphone('')).not.toThrow();
});
