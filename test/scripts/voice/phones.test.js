import { convertWordToPhones } from '../../../scripts/voice/phones.js';

test.each([
  ['adds the inherent vowel to a bare consonant', 'ಮರ', 'm a r a'],
  ['replaces the inherent vowel with a vowel sign', 'ರಾಗಿ', 'r aa g ih'],
  ['drops the inherent vowel before a virama', 'ಜೂನ್', 'j uw n'],
  ['maps an aspirate to its plain stop', 'ಗೋಧಿ', 'g oo dh ih'],
  ['maps an anusvara to n before a dental stop', 'ಒಂದು', 'oh n dh uh'],
  ['maps an anusvara to N before a retroflex stop', 'ಎಂಟು', 'eh N T uh'],
  ['maps a final anusvara to m', 'ಗ್ರಾಂ', 'g r aa m'],
  ['ignores a zero-width non-joiner', 'ಆರ್\u200cಎನ್', 'aa r eh n'],
  ['composes a decomposed vowel sign', 'ಮ\u0cc6\u0cd5', 'm ee'],
])('%s', (_, word, expected) => {
  expect(convertWordToPhones(word).join(' ')).toBe(expected);
});

test.each([
  ['DAP', 'Unsupported character: "D"'],
  ['೨ನೇ', 'Unsupported character: "೨"'],
  ['ಗಿಡ;', 'Unsupported character: ";"'],
])('rejects %s', (word, expectedMessage) => {
  expect(() => convertWordToPhones(word)).toThrow(expectedMessage);
});
