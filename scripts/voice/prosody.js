import { convertWordToPhones } from './phones.js';

/** Captures a run of words and the punctuation mark, if any, that ends it. */
const PHRASE = /([^\s,.?][^,.?]*)([,.?]?)/g;
const WORD = /\S+/g;

const PAUSE_PHONE = 'pau';
const SHORT_VOWELS = new Set(['a', 'ih', 'uh', 'eh', 'oh']);
const LONG_VOWELS = new Set(['aa', 'iy', 'uw', 'ee', 'ay', 'oo', 'aw']);

/** Multiplies every phone duration. A larger value gives slower speech. */
const DURATION_SCALE = 1.15;
const LEADING_PAUSE_MS = 100;
const SHORT_VOWEL_MS = 80;
const WORD_FINAL_SHORT_VOWEL_MS = 115;
const LONG_VOWEL_MS = 175;
const CONSONANT_DURATIONS_MS = {
  k: 90,
  g: 70,
  ch: 100,
  j: 85,
  T: 80,
  D: 55,
  N: 65,
  th: 90,
  dh: 70,
  n: 75,
  p: 90,
  f: 100,
  b: 75,
  m: 80,
  y: 60,
  r: 45,
  l: 65,
  L: 60,
  v: 60,
  sh: 115,
  s: 110,
  h: 75,
};

const PHRASE_START_PITCH_HZ = 134;
const PHRASE_DECLINATION_HZ = 10;

/** A contour holds the pitch ratios at the first and the last vowel of a word. */
const NON_FINAL_CONTOUR = { start: 0.96, end: 1.05 };
const LEVEL_CONTOUR = { start: 0.97, end: 1.03 };
const FALLING_CONTOUR = { start: 1.04, end: 0.84 };
const RISING_CONTOUR = { start: 0.98, end: 1.2 };

/** Keyed by punctuation mark. Unpunctuated text ends level, so that another clip can follow it. */
const PHRASE_ENDINGS = {
  '': { contour: LEVEL_CONTOUR, pauseMs: 150 },
  ',': { contour: LEVEL_CONTOUR, pauseMs: 220 },
  '.': { contour: FALLING_CONTOUR, pauseMs: 420 },
  '?': { contour: RISING_CONTOUR, pauseMs: 420 },
};

function isVowel(phone) {
  return SHORT_VOWELS.has(phone) || LONG_VOWELS.has(phone);
}

function getBaseDurationMs(phone, isWordFinal) {
  if (LONG_VOWELS.has(phone)) return LONG_VOWEL_MS;
  if (SHORT_VOWELS.has(phone)) return isWordFinal ? WORD_FINAL_SHORT_VOWEL_MS : SHORT_VOWEL_MS;
  return CONSONANT_DURATIONS_MS[phone];
}

function buildTimedSegments(phones) {
  const segments = [];
  for (const [index, phone] of phones.entries()) {
    const isWordFinal = index === phones.length - 1;
    const durationMs = Math.round(getBaseDurationMs(phone, isWordFinal) * DURATION_SCALE);
    // The database has no L-L diphone, so that geminate becomes one long segment.
    if (phone === 'L' && phones[index - 1] === 'L') {
      segments.at(-1).durationMs += durationMs;
    } else {
      segments.push({ phone, durationMs, pitchHz: null });
    }
  }
  return segments;
}

function buildWordSegments(word, basePitchHz, contour) {
  const segments = buildTimedSegments(convertWordToPhones(word));
  const vowelSegments = segments.filter(({ phone }) => isVowel(phone));
  for (const [index, segment] of vowelSegments.entries()) {
    const progress = vowelSegments.length > 1 ? index / (vowelSegments.length - 1) : 1;
    const pitchRatio = contour.start + (contour.end - contour.start) * progress;
    segment.pitchHz = Math.round(basePitchHz * pitchRatio);
  }
  return segments;
}

function buildPhraseSegments(words, ending) {
  const segments = words.flatMap((word, index) => {
    const basePitchHz = PHRASE_START_PITCH_HZ - (PHRASE_DECLINATION_HZ * index) / words.length;
    const contour = index === words.length - 1 ? ending.contour : NON_FINAL_CONTOUR;
    return buildWordSegments(word, basePitchHz, contour);
  });
  const lastVowel = segments.findLast(({ phone }) => isVowel(phone));
  if (!lastVowel) throw new RangeError(`Phrase has no vowel: "${words.join(' ')}"`);
  const pause = { phone: PAUSE_PHONE, durationMs: ending.pauseMs, pitchHz: lastVowel.pitchHz };
  return [...segments, pause];
}

/** Returns `{ phone, durationMs, pitchHz }` for each phone of `text`. Consonants have no pitch. */
export function buildSegments(text) {
  const segments = [...text.matchAll(PHRASE)].flatMap(([, phrase, punctuation]) =>
    buildPhraseSegments(phrase.match(WORD), PHRASE_ENDINGS[punctuation]),
  );
  if (segments.length === 0) throw new RangeError(`text has no words: "${text}"`);
  const pause = {
    phone: PAUSE_PHONE,
    durationMs: LEADING_PAUSE_MS,
    pitchHz: PHRASE_START_PITCH_HZ,
  };
  return [pause, ...segments];
}
