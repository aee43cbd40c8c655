import { findMinBy, getLast, sortBy } from '../../collections.js';
import { findNearLine } from './geometry.js';

/** Distances are in heights of the two words. */
const MAX_WORD_GAP = 1.1;
const MAX_BASELINE_OFFSET = 0.5;

function isNextWord(previous, word) {
  const height = Math.max(1, (previous.height + word.height) / 2);
  return (
    previous.left < word.left &&
    word.left - previous.right <= MAX_WORD_GAP * height &&
    Math.abs(word.y - previous.y) <= MAX_BASELINE_OFFSET * height
  );
}

/** Groups deskewed words into phrases: runs on one line that only spaces separate. */
export function groupPhrases(words) {
  const wordsByY = sortBy(words, (word) => word.y);
  const phrases = [];
  const phraseByWord = new Map();
  const endsPhrase = (word) => phraseByWord.has(word) && getLast(phraseByWord.get(word)) === word;

  for (const word of sortBy(wordsByY, ({ left }) => left)) {
    const neighbours = findNearLine(wordsByY, word, Math.max(1, word.height)).filter(
      (other) => isNextWord(other, word) && endsPhrase(other),
    );
    const previous = findMinBy(neighbours, (other) => Math.abs(other.y - word.y));
    const phrase = previous ? phraseByWord.get(previous) : [];
    if (!previous) phrases.push(phrase);
    phrase.push(word);
    phraseByWord.set(word, phrase);
  }
  return phrases;
}
