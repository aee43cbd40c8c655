import { getLast } from '../../collections.js';
import { findInBand, findNearLine, getHorizontalGap, MAX_LINE_OFFSET } from '../page/geometry.js';
import { hasToken } from '../tokens/tokenize.js';
import { isPartOfText } from './columns.js';

const MAX_STACK_HEIGHT = 14;
const MAX_LINE_GAP = 5;
const MAX_INDENT = 0.5;
/** Labels side by side wrap differently, so those of one table can be a line apart. */
const MAX_LABEL_OFFSET = 2;

/** Returns the cells under `label`, up to a wide gap or the next label. */
function findCellsBelow(label, cells) {
  const stack = [];
  for (const cell of findInBand(cells, label.y + MAX_LINE_OFFSET, label.y + MAX_STACK_HEIGHT)) {
    if (getHorizontalGap(cell, label.span) > MAX_INDENT) continue;
    const isOtherLabel = hasToken(cell, 'label') && !label.wrappedTokens.includes(cell.tokens[0]);
    if (isOtherLabel || cell.y - (getLast(stack) ?? label).y > MAX_LINE_GAP) break;
    stack.push(cell);
  }
  return stack;
}

/** Returns whether the line of `token` is captioned as a limit or a dose. */
function isOnReferenceLine(token, cells) {
  return findNearLine(cells, token, MAX_LINE_OFFSET)
    .filter((cell) => cell.right < token.left && !hasToken(cell, 'quantity'))
    .some(({ tokens }) =>
      tokens.some(({ type, role }) => type === 'advice' || role === 'reference'),
    );
}

function isFreeNumber(token) {
  if (token.type !== 'quantity' || token.range || token.isBracketed) return false;
  return (
    !isPartOfText(token) && token.cell.tokens.filter(({ type }) => type === 'text').length <= 1
  );
}

/** Tiles that print the number above its caption would pair each label with the next tile. */
function hasCloserNumberAbove(label, quantity, cells) {
  const closerDistance = quantity.y - label.y - MAX_LINE_OFFSET;
  return findInBand(cells, label.y - closerDistance, label.y - MAX_LINE_OFFSET)
    .filter((cell) => getHorizontalGap(cell, label.span) === 0)
    .some((cell) => isFreeNumber(cell.tokens[0]));
}

/** A block's rating word can be right-aligned, and so end just before the next block. */
function isNeighbourRating(token, label) {
  return token.type === 'rating' && token.right < label.span.left;
}

function readStack(label, cells) {
  const tokens = findCellsBelow(label, cells).flatMap((cell) => {
    // The values of narrow columns run together into one cell.
    const isShared = cell.tokens.filter(isFreeNumber).length > 1;
    return cell.tokens.filter((token) => !isShared || getHorizontalGap(token, label.span) === 0);
  });
  const numbers = tokens.filter((token) => isFreeNumber(token) && !isOnReferenceLine(token, cells));
  const hasValue = numbers.length > 0 && !hasCloserNumberAbove(label, numbers[0], cells);
  const labelTokens = label.cell.tokens.filter(
    (token) => token.index > label.tokenIndex && token.left < label.span.right,
  );
  return {
    label,
    tokens: [...labelTokens, ...tokens.filter((token) => !isNeighbourRating(token, label))],
    quantity: hasValue ? numbers[0] : null,
    uncertainties: numbers.length > 1 ? ['misalignedValue'] : [],
  };
}

function groupLabelLines(labels) {
  const lines = [];
  for (const label of labels) {
    const line = getLast(lines);
    const isBeside = (other) =>
      label.y - other.y <= MAX_LABEL_OFFSET && getHorizontalGap(other, label) > 0;
    if (line?.every(isBeside)) line.push(label);
    else lines.push([label]);
  }
  return lines;
}

/**
 * Reads the values that stand below their labels, as in a grid of blocks or a table with a column
 * per parameter. Returns one list of entries per line of labels.
 */
export function readStackedValues({ labels, cells }) {
  return groupLabelLines(labels).map((line) => line.map((label) => readStack(label, cells)));
}
