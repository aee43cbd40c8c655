import { getLast } from '../../collections.js';
import { findNearLine, getHorizontalGap } from '../page/geometry.js';
import { hasToken } from '../tokens/tokenize.js';

const MIN_LINE_PITCH = 0.7;
const MAX_LINE_PITCH = 2.5;
const MAX_UNKNOWN_LINE_PITCH = 2;
const MAX_SYMBOL_GAP = 3;

/** Returns whether `cell` can only be another line of `label`: `Available`, `(N)` or `(kg/ha)`. */
function continuesLabel({ tokens, y }, label) {
  if (y < label.y) return getLast(tokens).type === 'qualifier';
  const isOwnLabel = ({ parameterId, style }) =>
    parameterId === label.parameterId && style !== label.style;
  return (
    tokens.some((token) => isOwnLabel(token) || token.type === 'unit') &&
    tokens.every((token) => (token.type === 'label' ? isOwnLabel(token) : token.isBracketed))
  );
}

/**
 * Adds `top` and `bottom`, between which the value of a wrapped label can lie. A line of unknown
 * words may be the Kannada name or another row's unread label, so it extends them only half way.
 */
function addWrappedLines(label, cells) {
  const adjacentCells = findNearLine(cells, label, MAX_LINE_PITCH).filter(
    (cell) => Math.abs(cell.y - label.y) >= MIN_LINE_PITCH && getHorizontalGap(cell, label) === 0,
  );
  const wrappedCells = adjacentCells.filter((cell) => continuesLabel(cell, label));
  const unknownLineYs = adjacentCells
    .filter((cell) => !wrappedCells.includes(cell) && !hasToken(cell, 'label'))
    .map((cell) => cell.y)
    .filter((y) => Math.abs(y - label.y) <= MAX_UNKNOWN_LINE_PITCH);
  const valueYs = [
    label.y,
    ...wrappedCells.map((cell) => cell.y),
    ...unknownLineYs.map((y) => (y + label.y) / 2),
  ];
  return {
    wrappedTokens: wrappedCells.flatMap((cell) => cell.tokens),
    unknownLineYs,
    top: Math.min(...valueYs),
    bottom: Math.max(...valueYs),
    ...label,
  };
}

/** Matches a symbol that a wide space separates from its name. */
function repeatsLabelOnLeft(label, labels) {
  return findNearLine(labels, label, MIN_LINE_PITCH).some(
    (other) =>
      other.parameterId === label.parameterId &&
      other.left < label.left &&
      getHorizontalGap(other, label) <= MAX_SYMBOL_GAP,
  );
}

/** Returns one label for each that is printed on two lines or recognized as two cells. */
export function joinLabelParts(cellLabels, cells) {
  const labels = cellLabels.map((label) => addWrappedLines(label, cells));
  const wrappedTokens = labels.flatMap((label) => label.wrappedTokens);
  const wrappedCells = new Set(wrappedTokens.map((token) => token.cell));
  return labels.filter(
    (label) => !wrappedCells.has(label.cell) && !repeatsLabelOnLeft(label, labels),
  );
}
