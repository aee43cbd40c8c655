import { findMinBy, getLast, isMajority } from '../../collections.js';
import { getBounds, getHorizontalGap } from '../page/geometry.js';
import { findNearestHeader } from './headers.js';

const MAX_COLUMN_DRIFT = 0.3;
/** A column leans in a photo, so it is compared through this many of its nearest cells. */
const COMPARED_CELL_COUNT = 3;
const MIN_SERIAL_COUNT = 3;

const INTERRUPTING_TYPES = ['text', 'header'];
const LABEL_TYPES = ['label', 'qualifier'];

/** Returns whether a quantity belongs to adjacent words: `Range: 280-560`, `4 Available N`. */
export function isPartOfText({ cell, index }) {
  if (index === 0) return LABEL_TYPES.includes(cell.tokens[1]?.type);

  const previous = cell.tokens[index - 1];
  if (previous.type === 'separator') {
    const words = cell.tokens.slice(0, index).filter(({ type }) => type !== 'separator');
    return getLast(words)?.role === 'reference';
  }
  if (previous.type === 'header') return previous.role !== 'value';
  return previous.type === 'text' && previous.text.length > 1 && !previous.isBracketed;
}

/**
 * Returns the quantities that could be a row's value. `leadingTokens` stand between the label's
 * cell and the quantity, and `isDirect` says that none of them is an unknown word.
 */
function findCandidates(row) {
  const tokens = row.tokens.filter((token) => !token.isBracketed);
  return tokens
    .filter((token) => token.type === 'quantity')
    .map((quantity, index) => {
      const leadingTokens = tokens
        .slice(0, tokens.indexOf(quantity))
        .filter((token) => token.cell !== row.label.cell);
      const isInterrupted = leadingTokens.some(({ type }) => INTERRUPTING_TYPES.includes(type));
      const isDirect = !isInterrupted && !isPartOfText(quantity);
      return { row, quantity, leadingTokens, isDirect, isFirst: index === 0 };
    });
}

function getQuantityBounds(candidates) {
  return getBounds(candidates.map(({ quantity }) => quantity));
}

function groupByPosition(candidates) {
  const groups = [];
  for (const candidate of candidates) {
    const getGap = (group) =>
      getHorizontalGap(getQuantityBounds(group.slice(-COMPARED_CELL_COUNT)), candidate.quantity);
    const nearest = findMinBy(groups, getGap);
    if (nearest && getGap(nearest) <= MAX_COLUMN_DRIFT) nearest.push(candidate);
    else groups.push([candidate]);
  }
  return groups;
}

function isSerialColumn(candidates) {
  const values = candidates.map(({ quantity }) => quantity.value);
  return (
    values.length >= MIN_SERIAL_COUNT &&
    isMajority(values.slice(1), (value, index) => value === values[index] + 1)
  );
}

/** Returns the columns `{ candidates, left, header }` of the quantities in `rows`. */
export function findColumns(rows, headers) {
  return groupByPosition(rows.flatMap(findCandidates))
    .filter((candidates) => !isSerialColumn(candidates))
    .map((candidates) => {
      const bounds = getQuantityBounds(candidates.slice(0, COMPARED_CELL_COUNT));
      return { candidates, left: bounds.left, header: findNearestHeader(headers, bounds) };
    })
    .sort((first, second) => first.left - second.left);
}
