import { buildSegments } from '../../../scripts/voice/prosody.js';

function getPhones(text) {
  return buildSegments(text).map(({ phone }) => phone);
}

test('pauses at a comma but not between words', () => {
  expect(getPhones('ಆ ಈ, ಊ')).toEqual(['pau', 'aa', 'iy', 'pau', 'uw', 'pau']);
});

test('merges a geminate L into one segment of double duration', () => {
  const lateralSegments = buildSegments('ಎಳ್ಳು').filter(({ phone }) => phone === 'L');

  expect(lateralSegments).toEqual([{ phone: 'L', durationMs: 138, pitchHz: null }]);
});

test.each([
  ['stays nearly level without punctuation', 'ಮರ', [130, 138]],
  ['falls before a full stop', 'ಮರ.', [139, 113]],
  ['rises before a question mark', 'ಮರ?', [131, 161]],
])('pitch %s', (_, text, expectedPitchesHz) => {
  const vowelSegments = buildSegments(text).filter(({ phone }) => phone === 'a');

  expect(vowelSegments.map(({ pitchHz }) => pitchHz)).toEqual(expectedPitchesHz);
});

test('rejects text without words', () => {
  expect(() => buildSegments(' . ')).toThrow('text has no words');
});

test('rejects a phrase without a vowel', () => {
  expect(() => buildSegments('ಕ್')).toThrow('Phrase has no vowel');
});
