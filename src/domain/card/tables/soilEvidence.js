import { getLast } from '../../collections.js';
import { findNearLine, MAX_LINE_OFFSET } from '../page/geometry.js';
import { hasKnownBounds } from '../printedClasses.js';
import { hasToken } from '../tokens/tokenize.js';
import { findCellsAbove } from './headers.js';
import { isMacronutrient } from './units.js';

/** No table of fertilizer doses lists these. */
const SOIL_ONLY_IDS = ['oc', 'ec'];
const TOPICS = ['advice', 'soil'];
const MIN_PERCENT_NUTRIENT_COUNT = 2;

/** Returns whether the entries themselves show that they are a soil test. */
export function hasSoilEvidence(entries) {
  return entries.some((entry) => {
    const { parameterId, cell } = entry.label;
    const range = entry.quantity?.range;
    return (
      SOIL_ONLY_IDS.includes(parameterId) ||
      hasToken(cell, 'qualifier') ||
      hasToken(entry, 'rating') ||
      Boolean(range && hasKnownBounds(parameterId, range))
    );
  });
}

/** A fertilizer, a compost or a leaf is analysed in percent. */
function isProductAnalysis(entries) {
  const percentEntries = entries.filter((entry) => isMacronutrient(entry) && entry.unit === '%');
  return percentEntries.length >= MIN_PERCENT_NUTRIENT_COUNT;
}

/** `Soil test based fertilizer recommendation` is advice. */
function findTopic(cell) {
  return TOPICS.find((topic) => hasToken(cell, topic));
}

/** Returns 'soil' or 'advice' for the page as a whole, or undefined when nothing says. */
export function findPageTopic(tables, cells) {
  const topics = cells.map(findTopic);
  const hasPh = tables.flat().some(({ label }) => label.parameterId === 'ph');
  if (topics.includes('soil') || tables.some(hasSoilEvidence)) return 'soil';
  if (topics.includes('advice')) return 'advice';
  return hasPh ? 'soil' : undefined;
}

/** Returns 'soil' or 'advice' for one table, or undefined when nothing says. */
export function findTableTopic(entries, cells) {
  if (isProductAnalysis(entries)) return 'advice';
  if (hasSoilEvidence(entries)) return 'soil';

  const [{ label }] = entries;
  const captions = findNearLine(cells, label, MAX_LINE_OFFSET).filter(
    (cell) => cell.right <= label.left,
  );
  return getLast([...findCellsAbove(entries, cells), ...captions].map(findTopic).filter(Boolean));
}
