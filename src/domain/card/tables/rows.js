import { findMinBy, getLast, sortBy } from '../../collections.js';
import { findInBand, findNearLine, getHorizontalGap } from '../page/geometry.js';
import { hasToken } from '../tokens/tokenize.js';

/** Leaves room between two labels for a subheading or for rows of other parameters. */
const MAX_LABEL_PITCH = 10;
const MAX_LABEL_INDENT = 1.5;
const MAX_HEADING_INDENT = 6;

/** Less than the pitch of the tightest table, so that a blank row takes nothing from the next. */
const MAX_ROW_OFFSET = 0.85;

/** Returns the vertical distance of `box` from the lines of `label`. */
export function getRowOffset(label, box) {
  return Math.max(0, label.top - box.y, box.y - label.bottom);
}

/** A repeated parameter starts another table, and so does a heading of advice. */
function continuesColumn(label, column, cells) {
  if (column.some((other) => other.parameterId === label.parameterId)) return false;
  return !findInBand(cells, getLast(column).y + MAX_ROW_OFFSET, label.y - MAX_ROW_OFFSET).some(
    (cell) => hasToken(cell, 'advice') && getHorizontalGap(cell, label) <= MAX_HEADING_INDENT,
  );
}

/** Groups the labels that stand below one another in one table. */
export function groupLabelColumns({ labels, cells }) {
  const columns = [];
  let openColumns = [];
  for (const label of labels) {
    openColumns = openColumns.filter((open) => label.y - getLast(open).y <= MAX_LABEL_PITCH);
    const aligned = openColumns.filter((open) => {
      const last = getLast(open);
      return last.cell !== label.cell && getHorizontalGap(last, label) <= MAX_LABEL_INDENT;
    });
    const column = findMinBy(aligned, (open) => label.y - getLast(open).y);
    if (column && continuesColumn(label, column, cells)) {
      column.push(label);
    } else {
      columns.push([label]);
      openColumns.push(getLast(columns));
    }
  }
  return columns;
}

/** Returns whether no other row, with or without a recognized label, is nearer to `cell`. */
function isNearestRow(label, cell, labelColumn) {
  const offset = getRowOffset(label, cell);
  if (label.unknownLineYs.some((y) => Math.abs(cell.y - y) < offset)) return false;

  const getDistance = (other) => getRowOffset(other, cell) + Math.abs(other.y - cell.y);
  return findMinBy(labelColumn, getDistance) === label;
}

/** Returns the x at which the label of a neighbouring table begins. */
function findRowEnd(label, pageLabels) {
  const lefts = findNearLine(pageLabels, label, MAX_ROW_OFFSET)
    .filter((other) => other.left >= label.right && other.parameterId !== label.parameterId)
    .map((other) => other.left);
  return Math.min(Infinity, ...lefts);
}

function buildRow(label, labelColumn, page) {
  const cells = findInBand(page.cells, label.top - MAX_ROW_OFFSET, label.bottom + MAX_ROW_OFFSET)
    .filter((cell) => cell.left >= label.right)
    .filter((cell) => isNearestRow(label, cell, labelColumn));
  const rowEnd = findRowEnd(label, page.labels);
  const tokens = [
    ...label.wrappedTokens.filter((token) => token.y > label.y),
    ...label.cell.tokens.slice(label.tokenIndex + 1),
    ...sortBy(cells, (cell) => cell.left).flatMap((cell) => cell.tokens),
  ].filter((token) => token.left < rowEnd);

  const adviceIndex = tokens.findIndex((token) => token.type === 'advice');
  return { label, tokens: adviceIndex < 0 ? tokens : tokens.slice(0, adviceIndex) };
}

/** Returns `{ label, tokens }` for each label: what follows it, up to advice or another label. */
export function buildRows(labelColumn, page) {
  return labelColumn.map((label) => buildRow(label, labelColumn, page));
}
