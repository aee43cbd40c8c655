import { getLast } from '../collections.js';
import { findNearLine, getHorizontalGap } from '../page/geometry.js';

/** A cell with more unknown words is a sentence. A Kannada label yields up to five as noise. */
const MAX_UNKNOWN_WORD_COUNT = 6;
const MIN_WORD_LENGTH = 2;
const MAX_LINE_PITCH = 2;

const VALUE_TYPES = ['quantity', 'rating'];

function isSentence({ tokens }) {
  const words = tokens.filter(
    ({ type, text, isBracketed }) =>
      type === 'text' && text.length >= MIN_WORD_LENGTH && !isBracketed,
  );
  return words.length > MAX_UNKNOWN_WORD_COUNT;
}

/** Matches the start of `Apply N` and of `100 kg N, 50 kg P2O5`. */
function startsAdvice(leadingTokens) {
  return leadingTokens.some(
    ({ type }, index) =>
      type === 'advice' || (type === 'quantity' && leadingTokens[index + 1]?.type === 'unit'),
  );
}

/** A single letter after an unknown word, as in `Block B` or `Ramesh K`, is an initial. */
function isInitial({ style, text, cell, index }) {
  return style === 'bare' && text.length === 1 && cell.tokens[index - 1]?.type === 'text';
}

/** Groups the label tokens that no value separates, such as a name and its symbol. */
function groupLabelTokens(tokens) {
  const groups = [[]];
  for (const token of tokens) {
    if (token.type === 'advice') break;
    if (token.type === 'label' && !isInitial(token)) getLast(groups).push(token);
    const isValue = VALUE_TYPES.includes(token.type) && !token.isBracketed;
    if (isValue || token.type === 'separator') groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

/** Returns null for a list of parameters. A name outranks a symbol, which is misread more often. */
function createLabel(group) {
  const names = group.filter(({ style }) => style === 'english' || style === 'kannada');
  const bracketed = group.filter(({ style }) => style === 'bracketed').slice(-1);
  const [main, ...others] = [names, bracketed, group].find((tokens) => tokens.length > 0);
  if (others.some((token) => token.parameterId !== main.parameterId)) return null;

  const { cell, parameterId, style } = main;
  const agreeingTokens = group.filter((token) => token.parameterId === parameterId);
  return {
    parameterId,
    style,
    cell,
    left: group[0].left,
    right: getLast(group).right,
    y: cell.y,
    tokenIndex: group[0].index,
    isWeak: agreeingTokens.length === 1 && (style === 'bare' || Boolean(main.isMisspelled)),
    isOxide: group.some((token) => token.isOxide),
    isElement: group.some((token) => token.isElement),
  };
}

function findCellLabels(cell) {
  const groups = groupLabelTokens(cell.tokens);
  if (groups.length === 0 || isSentence(cell)) return [];
  if (startsAdvice(cell.tokens.slice(0, groups[0][0].index))) return [];

  const labels = groups.map(createLabel).filter(Boolean);
  return labels.map((label, index) => {
    // `span` is the label's share of the cell, with its qualifiers and its unit.
    const left = index === 0 ? cell.left : label.left;
    return { ...label, left, span: { left, right: labels[index + 1]?.left ?? cell.right } };
  });
}

/** Returns whether `cell` can only be another line of `label`: `Available`, `(N)` or `(kg/ha)`. */
function continuesLabel(cell, label) {
  if (cell.y < label.y) return getLast(cell.tokens).type === 'qualifier';
  return cell.tokens.every((token) =>
    token.type === 'label' ? token.parameterId === label.parameterId : token.isBracketed,
  );
}

/**
 * Adds `top` and `bottom`, between which the value of a wrapped label can lie. An adjacent line of
 * unknown words may be a Kannada name or another row, so it extends them only half way.
 */
function addWrappedLines(label, cells) {
  const adjacentCells = findNearLine(cells, label, MAX_LINE_PITCH).filter(
    (cell) => cell !== label.cell && getHorizontalGap(cell, label) === 0,
  );
  const wrappedCells = adjacentCells.filter((cell) => continuesLabel(cell, label));
  const unknownCells = adjacentCells.filter(({ tokens }) =>
    tokens.every(({ type }) => type !== 'label'),
  );
  const valueYs = [
    label.y,
    ...wrappedCells.map((cell) => cell.y),
    ...unknownCells.map((cell) => (cell.y + label.y) / 2),
  ];
  const wrappedTokens = wrappedCells.flatMap((cell) => cell.tokens);
  return {
    ...label,
    wrappedTokens,
    top: Math.min(...valueYs),
    bottom: Math.max(...valueYs),
    isOxide: label.isOxide || wrappedTokens.some((token) => token.isOxide),
    isElement: label.isElement || wrappedTokens.some((token) => token.isElement),
  };
}

/** Returns the parameter labels among `cells`, top first, leaving out prose and advice. */
export function findLabels(cells) {
  const labels = cells.flatMap(findCellLabels).map((label) => addWrappedLines(label, cells));
  const wrappedCells = new Set(
    labels.flatMap((label) => label.wrappedTokens.map(({ cell }) => cell)),
  );
  return labels.filter((label) => !wrappedCells.has(label.cell));
}
