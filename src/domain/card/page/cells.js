import { getMedian, sortBy } from '../../collections.js';
import { hasToken, normalizeWord, tokenizeText } from '../tokens/tokenize.js';
import { getBounds } from './geometry.js';

/** Returns the x of character `index` in the text of a phrase. */
function getCharacterX({ words, wordTexts }, index) {
  let wordIndex = 0;
  let offset = index;
  while (offset > wordTexts[wordIndex].length) {
    offset -= wordTexts[wordIndex].length + 1;
    wordIndex += 1;
  }
  const { left, right } = words[wordIndex];
  return left + ((right - left) * offset) / Math.max(1, wordTexts[wordIndex].length);
}

function tokenizePhrase(words) {
  const wordTexts = words.map((word) => normalizeWord(word.text));
  const text = wordTexts.join(' ');
  return { words, wordTexts, text, tokens: tokenizeText(text) };
}

/** Small print can outnumber the words of the table, so the labels set the scale. */
function measureLabelHeight(phrases) {
  const labelPhrases = phrases.filter((phrase) => hasToken(phrase, 'label'));
  return getMedian(labelPhrases.flatMap(({ words }) => words.map((word) => word.height))) ?? 1;
}

function createCell(phrase, textHeight) {
  const { words, text, tokens } = phrase;
  const { left, right } = getBounds(words);
  const y = getMedian(words.map((word) => word.y)) / textHeight;
  const cell = { text, tokens, left: left / textHeight, right: right / textHeight, y };
  tokens.forEach((token, index) => {
    token.cell = cell;
    token.index = index;
    token.left = getCharacterX(phrase, token.start) / textHeight;
    token.right = getCharacterX(phrase, token.start + token.text.length) / textHeight;
    token.y = y;
  });
  return cell;
}

/**
 * Returns a cell `{ text, tokens, left, right, y }` for each phrase, top first. A token is a box
 * too, and has its `cell` and its `index` there. From here on, distances are in label heights.
 */
export function createCells(phrases) {
  const tokenizedPhrases = phrases.map(tokenizePhrase).filter(({ tokens }) => tokens.length > 0);
  const textHeight = measureLabelHeight(tokenizedPhrases);
  const cells = tokenizedPhrases.map((phrase) => createCell(phrase, textHeight));
  return sortBy(cells, (cell) => cell.y);
}
