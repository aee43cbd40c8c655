import { parseNumber } from '../../src/domain/numbers.js';

test.each([
  ['250', 250],
  ['  250 ', 250],
  ['೨೫೦', 250],
  ['೦.೪೨', 0.42],
  ['.5', 0.5],
  ['5.', 5],
  ['0,42', 0.42],
  ['0,425', 0.425],
  ['12,5', 12.5],
  ['1,200', 1200],
  ['1,200.5', 1200.5],
  ['1,00,000', 100000],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', '.', ',', '-5', '1e3', '0x10', '1.2.3', '2 50', '12 kg', '140-280', '1,2345'])(
  'rejects %j',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);
