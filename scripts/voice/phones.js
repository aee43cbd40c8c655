// Maps Kannada script to the phone set of Festival's NSK diphone database.

const VIRAMA = '್';
const ANUSVARA = 'ಂ';
const VISARGA = 'ಃ';
const INHERENT_VOWEL = 'a';
const ZERO_WIDTH_JOINERS = /\u200c|\u200d/g;

/** Aspirates share the phone of the plain stop: the database lacks most aspirate clusters. */
const CONSONANT_LETTERS_BY_PHONE = {
  k: 'ಕಖ',
  g: 'ಗಘ',
  ch: 'ಚಛ',
  j: 'ಜಝ',
  T: 'ಟಠ',
  D: 'ಡಢ',
  N: 'ಣ',
  th: 'ತಥ',
  dh: 'ದಧ',
  n: 'ನಙಞ',
  p: 'ಪ',
  f: 'ಫ',
  b: 'ಬಭ',
  m: 'ಮ',
  y: 'ಯ',
  r: 'ರ',
  l: 'ಲ',
  L: 'ಳ',
  v: 'ವ',
  sh: 'ಶಷ',
  s: 'ಸ',
  h: 'ಹ',
};

const VOWELS = [
  { letter: 'ಅ', sign: null, phones: [INHERENT_VOWEL] },
  { letter: 'ಆ', sign: 'ಾ', phones: ['aa'] },
  { letter: 'ಇ', sign: 'ಿ', phones: ['ih'] },
  { letter: 'ಈ', sign: 'ೀ', phones: ['iy'] },
  { letter: 'ಉ', sign: 'ು', phones: ['uh'] },
  { letter: 'ಊ', sign: 'ೂ', phones: ['uw'] },
  { letter: 'ಋ', sign: 'ೃ', phones: ['r', 'uh'] },
  { letter: 'ಎ', sign: 'ೆ', phones: ['eh'] },
  { letter: 'ಏ', sign: 'ೇ', phones: ['ee'] },
  { letter: 'ಐ', sign: 'ೈ', phones: ['ay'] },
  { letter: 'ಒ', sign: 'ೊ', phones: ['oh'] },
  { letter: 'ಓ', sign: 'ೋ', phones: ['oo'] },
  { letter: 'ಔ', sign: 'ೌ', phones: ['aw'] },
];

/** An anusvara assimilates to the stop that follows it, and is `m` elsewhere. */
const NASALS_BY_NEXT_PHONE = { k: 'n', g: 'n', ch: 'n', j: 'n', th: 'n', dh: 'n', T: 'N', D: 'N' };

function findConsonantPhone(character) {
  for (const [phone, letters] of Object.entries(CONSONANT_LETTERS_BY_PHONE)) {
    if ([...letters].includes(character)) return phone;
  }
  return null;
}

function convertCharacterToPhones(character, nextCharacter) {
  if (character === VIRAMA) return [];
  if (character === VISARGA) return ['h', INHERENT_VOWEL];
  if (character === ANUSVARA) {
    return [NASALS_BY_NEXT_PHONE[findConsonantPhone(nextCharacter)] ?? 'm'];
  }

  const vowel = VOWELS.find(({ letter, sign }) => character === letter || character === sign);
  if (vowel) return vowel.phones;

  const consonantPhone = findConsonantPhone(character);
  if (!consonantPhone) throw new RangeError(`Unsupported character: "${character}"`);
  const hasSign = nextCharacter === VIRAMA || VOWELS.some(({ sign }) => nextCharacter === sign);
  return hasSign ? [consonantPhone] : [consonantPhone, INHERENT_VOWEL];
}

/** Returns the phones of `word`. Throws a RangeError for anything but Kannada letters and signs. */
export function convertWordToPhones(word) {
  const characters = [...word.normalize('NFC').replace(ZERO_WIDTH_JOINERS, '')];
  return characters.flatMap((character, index) =>
    convertCharacterToPhones(character, characters[index + 1]),
  );
}
