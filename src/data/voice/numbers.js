const WORDS_BELOW_TWENTY = [
  ['ಸೊನ್ನೆ', 'ಒಂದು', 'ಎರಡು', 'ಮೂರು', 'ನಾಲ್ಕು'],
  ['ಐದು', 'ಆರು', 'ಏಳು', 'ಎಂಟು', 'ಒಂಬತ್ತು'],
  ['ಹತ್ತು', 'ಹನ್ನೊಂದು', 'ಹನ್ನೆರಡು', 'ಹದಿಮೂರು', 'ಹದಿನಾಲ್ಕು'],
  ['ಹದಿನೈದು', 'ಹದಿನಾರು', 'ಹದಿನೇಳು', 'ಹದಿನೆಂಟು', 'ಹತ್ತೊಂಬತ್ತು'],
].flat();

const TENS_STEMS = {
  20: 'ಇಪ್ಪತ್ತ',
  30: 'ಮೂವತ್ತ',
  40: 'ನಲವತ್ತ',
  50: 'ಐವತ್ತ',
  60: 'ಅರವತ್ತ',
  70: 'ಎಪ್ಪತ್ತ',
  80: 'ಎಂಬತ್ತ',
  90: 'ತೊಂಬತ್ತ',
};

/** Indexed by unit digit. A unit fuses with the tens stem, so each of 20 to 99 is one clip. */
const UNIT_SUFFIXES = ['ು', 'ೊಂದು', 'ೆರಡು', 'ಮೂರು', 'ನಾಲ್ಕು', 'ೈದು', 'ಾರು', 'ೇಳು', 'ೆಂಟು', 'ೊಂಬತ್ತು'];

function buildClipsBelowHundred() {
  const clips = {};
  for (const [value, word] of WORDS_BELOW_TWENTY.entries()) {
    clips[`n${value}`] = word;
  }
  for (const [tens, stem] of Object.entries(TENS_STEMS)) {
    for (const [unit, suffix] of UNIT_SUFFIXES.entries()) {
      clips[`n${Number(tens) + unit}`] = stem + suffix;
    }
  }
  return clips;
}

/** A `_combining` clip is the form that a word takes before a non-zero integer remainder. */
export const NUMBER_CLIPS = {
  ...buildClipsBelowHundred(),
  n100: 'ನೂರು',
  n100_combining: 'ನೂರ',
  n200: 'ಇನ್ನೂರು',
  n200_combining: 'ಇನ್ನೂರ',
  n300: 'ಮುನ್ನೂರು',
  n300_combining: 'ಮುನ್ನೂರ',
  n400: 'ನಾನೂರು',
  n400_combining: 'ನಾನೂರ',
  n500: 'ಐನೂರು',
  n500_combining: 'ಐನೂರ',
  n600: 'ಆರುನೂರು',
  n600_combining: 'ಆರುನೂರ',
  n700: 'ಏಳುನೂರು',
  n700_combining: 'ಏಳುನೂರ',
  n800: 'ಎಂಟುನೂರು',
  n800_combining: 'ಎಂಟುನೂರ',
  n900: 'ಒಂಬೈನೂರು',
  n900_combining: 'ಒಂಬೈನೂರ',
  thousand: 'ಸಾವಿರ',
  thousand_combining: 'ಸಾವಿರದ',
  lakh: 'ಲಕ್ಷ',
  lakh_combining: 'ಲಕ್ಷದ',
  point: 'ಪಾಯಿಂಟ್',
};
