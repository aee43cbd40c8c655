import { NUTRIENT_IDS, RATINGS } from '../../../data/soilParameters.js';

const SUPPLY_STATUS_BY_WORD = {
  low: 'deficient',
  deficient: 'deficient',
  medium: 'sufficient',
  high: 'sufficient',
  normal: 'sufficient',
  sufficient: 'sufficient',
};
const SALINITY_STATUS_BY_WORD = {
  low: 'normal',
  normal: 'normal',
  high: 'saline',
  saline: 'saline',
};

/** A row with different rating words is a scale or a legend, and rates nothing. */
function findOnlyMeaning(tokens, getMeaning) {
  const meanings = new Set(tokens.map(({ rating }) => getMeaning(rating)).filter(Boolean));
  return meanings.size === 1 ? [...meanings][0] : null;
}

/** Returns the rating that the card prints for a main nutrient, or null. */
export function findPrintedRating({ label, tokens }) {
  if (!NUTRIENT_IDS.includes(label.parameterId)) return null;
  return findOnlyMeaning(tokens, (word) =>
    word === 'deficient' ? 'low' : RATINGS.find((rating) => rating === word),
  );
}

/** Returns the status that the card prints for an extra parameter, or null. */
export function findPrintedStatus({ label, tokens }) {
  const statusByWord = label.parameterId === 'ec' ? SALINITY_STATUS_BY_WORD : SUPPLY_STATUS_BY_WORD;
  return findOnlyMeaning(tokens, (word) => statusByWord[word]);
}
