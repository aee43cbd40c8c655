import { getLast } from '../../collections.js';
import { hasToken } from '../tokens/tokenize.js';
import { joinLabelParts } from './joinLabelParts.js';

/** A cell with more unknown words is a sentence. A Kannada label yields up to five as noise. */
const MAX_UNKNOWN_WORD_COUNT = 6;
const MIN_WORD_LENGTH = 2;

const VALUE_TYPES = ['quantity', 'rating'];

export const isName = ({ style }) => style === 'english' || style === 'kannada';

const isUnknownWord = (token) => token?.type === 'text' && !token.isBracketed;

function isSentence({ tokens }) {
  const words = tokens.filter(isUnknownWord).filter(({ text }) => text.length >= MIN_WORD_LENGTH);
  return words.length > MAX_UNKNOWN_WORD_COUNT;
}

/** Matches the start of `Apply N` and of `100 kg N, 50 kg P2O5`. */
function startsAdvice(leadingTokens) {
  return leadingTokens.some(
    ({ type }, index) =>
      type === 'advice' || (type === 'quantity' && leadingTokens[index + 1]?.type === 'unit'),
  );
}

/** Matches the bare symbol in `Block B`, `K Ramesh` and `Olsen, 0.5 M, pH 8.5`. */
function isIncidentalSymbol({ style, text, cell, index }) {
  if (style !== 'bare') return false;
  const [previous, next] = [cell.tokens[index - 1], cell.tokens[index + 1]];
  if (text.length === 1)
    return [previous, next].some(isUnknownWord) && !hasToken(cell, 'qualifier');
  return isUnknownWord(previous) && hasToken({ tokens: cell.tokens.slice(1, index) }, 'quantity');
}

/** Groups the label tokens that no value separates, such as a name and its symbol. */
function groupLabelTokens(tokens) {
  const groups = [[]];
  for (const token of tokens) {
    if (token.type === 'advice') break;
    if (token.type === 'label' && !isIncidentalSymbol(token)) getLast(groups).push(token);
    const isValue = VALUE_TYPES.includes(token.type) && !token.isBracketed;
    if (isValue || token.type === 'separator') groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

/** Returns a label's share of its cell, with its qualifiers and its unit. */
function getSpan(groups, index) {
  const [{ cell, left }] = groups[index];
  return { left: index === 0 ? cell.left : left, right: groups[index + 1]?.[0].left ?? cell.right };
}

/** Returns null for a list of parameters. A name outranks a symbol, which is misread more often. */
function createLabel(group, span) {
  const names = group.filter(isName);
  const bracketed = group.filter(({ style }) => style === 'bracketed').slice(-1);
  const [main, ...others] = [names, bracketed, group].find((tokens) => tokens.length > 0);
  if (others.some((token) => token.parameterId !== main.parameterId)) return null;

  const { cell, parameterId, style } = main;
  const agreeingTokens = group.filter((token) => token.parameterId === parameterId);
  return {
    parameterId,
    style,
    cell,
    span,
    left: span.left,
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

  const labels = groups
    .map((group, index) => createLabel(group, getSpan(groups, index)))
    .filter(Boolean);
  // In front of a bracketed symbol, a bare one is noise from the Kannada name.
  const endsWithSymbol = getLast(labels)?.style === 'bracketed';
  return labels.filter(({ style }) => !endsWithSymbol || style !== 'bare');
}

/** Returns the parameter labels among `cells`, top first, leaving out prose and advice. */
export function findLabels(cells) {
  return joinLabelParts(cells.flatMap(findCellLabels), cells);
}
