import { findMinBy, getLast, sortBy } from '../collections.js';
import { findInBand, findNearLine, getHorizontalGap } from '../page/geometry.js';

/** Leaves room between two labels for a subheading or for rows of other parameters. */
const MAX_LABEL_PITCH = 10;
const MAX_LABEL_INDENT = 1.5;

/** Less than the pitch of the tightest table, so that a blank row takes nothing from the next. */
const MAX_ROW_OFFSET = 0.85;

/** Returns the vertical distance of `box` from the lines of `label`. */
export function getRowOffset(label, box) {
  return Math.max(0, label.top - box.y, box.y - label.bottom);
}

/** Groups labels that stand below one another. A repeated parameter starts another group. */
export function groupLabelColumns(labels) {
  const columns = [];
  let openColumns = [];
  for (const label of labels) {
    openColumns = openColumns.filter((open) => label.y - getLast(open).y <= MAX_LABEL_PITCH);
    const aligned = openColumns.filter((open) => {
      const last = getLast(open);
      return last.cell !== label.cell && getHorizontalGap(last, label) <= MAX_LABEL_INDENT;
    });
    const column = findMinBy(aligned, (open) => label.y - getLast(open).y);
    if (column?.every((other) => other.parameterId !== label.parameterId)) {
      column.push(label);
    } else {
      columns.push([label]);
      openColumns.push(getLast(columns));
    }
  }
  return columns;
}

function findNearestLabel(labelColumn, cell) {
  return findMinBy(labelColumn, (label) => getRowOffset(label, cell) + Math.abs(label.y - cell.y));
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
    .filter((cell) => findNearestLabel(labelColumn, cell) === label);
  const rowEnd = findRowEnd(label, page.labels);
  const tokens = [
    ...label.wrappedTokens.filter((token) => token.isBracketed),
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
