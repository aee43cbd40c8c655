import { convertKannadaDigits } from '../../numbers.js';
import { isWithinEditDistance, matchAt } from '../strings.js';
import { matchLabel, PARAMETER_NAMES } from './matchLabel.js';
import { matchQuantity } from './matchQuantity.js';
import { CODE_TERM, LETTERS, WORD_TERMS } from './vocabulary.js';

const REPLACEMENTS = [
  [/[\u2010-\u2015−⁻~]/g, '-'],
  [/[\u200b-\u200d]/g, ''],
  [/\.{3,}|…+/g, ':'],
  [/·/g, '.'],
  [/¹/g, '1'],
  [/₂/g, '2'],
  [/₅/g, '5'],
];

/** Most words match, and skip the replacements. */
const PLAIN_WORD = /^(?:[\w()/<>%-]\.?)+$/;

const DIGIT = /\d/y;
const SEPARATOR = /[:=]/y;
/** An unknown word, digits that form no quantity, or the dashes of a blank cell. */
const OTHER_TEXT = new RegExp(`[${LETTERS}][${LETTERS}\\d_]*|\\d[\\d.,]*|--+`, 'iy');
const BRACKETED_TEXT = /\([^()]*\)/g;

const KEYWORDS = [...PARAMETER_NAMES, 'available', 'organic', 'medium', 'sufficient', 'deficient'];
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Replaces Kannada digits, subscripts and typographic marks with their ASCII forms. */
export function normalizeWord(text) {
  if (PLAIN_WORD.test(text)) return text;

  let normalized = convertKannadaDigits(text);
  for (const [pattern, replacement] of REPLACEMENTS) {
    normalized = normalized.replace(pattern, replacement);
  }
  return normalized;
}

function matchKeyword(text, index) {
  const terms = matchAt(DIGIT, text, index) ? [CODE_TERM] : WORD_TERMS;
  for (const { pattern, token } of terms) {
    const match = matchAt(pattern, text, index);
    if (match) return { text: match[0], ...token };
  }
  return matchLabel(text, index);
}

function correctSpelling(word) {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return null;
  const keywords = KEYWORDS.filter((keyword) =>
    isWithinEditDistance(word, keyword, keyword.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2),
  );
  return keywords.length === 1 ? keywords[0] : null;
}

function matchOtherText(text, index) {
  if (matchAt(SEPARATOR, text, index)) return { type: 'separator', text: text[index] };

  const word = matchAt(OTHER_TEXT, text, index)?.[0];
  if (!word) return null;
  const keyword = correctSpelling(word.toLowerCase());
  if (!keyword) return { type: 'text', text: word };
  return { ...matchKeyword(keyword, 0), text: word, isMisspelled: true };
}

function matchToken(text, index) {
  if (text[index] === ' ') return null;
  return matchKeyword(text, index) ?? matchQuantity(text, index) ?? matchOtherText(text, index);
}

/**
 * Splits normalized text into tokens `{ type, text, start, isBracketed }`, skipping punctuation.
 * `type` is 'label', 'quantity', 'separator', 'text' or the type of a vocabulary term.
 */
export function tokenizeText(text) {
  const unbracketedText = text.replace(BRACKETED_TEXT, (match) => ' '.repeat(match.length));
  const tokens = [];
  let start = 0;
  while (start < text.length) {
    const token = matchToken(text, start);
    if (token) tokens.push({ start, isBracketed: unbracketedText[start] === ' ', ...token });
    start += token ? token.text.length : 1;
  }
  return tokens;
}

/** Returns whether a cell or a row has a token of `type`. */
export function hasToken({ tokens }, type) {
  return tokens.some((token) => token.type === type);
}
