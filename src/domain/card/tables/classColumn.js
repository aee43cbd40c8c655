import { getLast, isMajority } from '../../collections.js';
import { findNearLine, getHorizontalGap, MAX_LINE_OFFSET } from '../page/geometry.js';
import {
  hasKnownBounds,
  isAbnormalClass,
  isPrintedClass,
  PARAMETER_IDS,
} from '../printedClasses.js';

const MAX_CLASS_PITCH = 8;
const MIN_LABELLED_COUNT = 2;
const MIN_UNLABELLED_COUNT = 5;

/** The first rows of the result table, which the card's legend of classes does not have. */
const LEADING_IDS = ['ph', 'ec'];

const isClass = ({ range }) => range && PARAMETER_IDS.some((id) => isPrintedClass(id, range));

function groupClassColumns(cells) {
  const classes = cells
    .filter(({ tokens }) => tokens.some(isClass))
    .flatMap(({ tokens }) => tokens.filter(isClass));

  const columns = [];
  let openColumns = [];
  for (const quantity of classes) {
    openColumns = openColumns.filter((open) => quantity.y - getLast(open).y <= MAX_CLASS_PITCH);
    const column = openColumns.find((open) => getHorizontalGap(getLast(open), quantity) === 0);
    if (column) {
      column.push(quantity);
    } else {
      columns.push([quantity]);
      openColumns.push(getLast(columns));
    }
  }
  return columns;
}

/** Assigns each class to its labelled parameter, or else to its next owner in card order. */
function assignParameters(column, labelledIds) {
  const rows = [];
  for (const quantity of column) {
    const laterIds = PARAMETER_IDS.slice(PARAMETER_IDS.indexOf(getLast(rows)?.parameterId) + 1);
    const owners = laterIds.filter((id) => isPrintedClass(id, quantity.range));
    const labelledId = labelledIds.get(quantity);
    const fitsLabel = labelledId && hasKnownBounds(labelledId, quantity.range);
    const parameterId = fitsLabel ? labelledId : owners[0];
    if (!owners.includes(parameterId)) continue;
    rows.push({ parameterId, quantity, isAmbiguous: owners.length > 1 });
  }
  return rows;
}

function isLegendRow({ parameterId, quantity }, cells) {
  return findNearLine(cells, quantity, MAX_LINE_OFFSET)
    .flatMap((cell) => cell.tokens)
    .some((token) => token !== quantity && isPrintedClass(parameterId, token.range));
}

function isResultColumn(rows, cells) {
  return (
    rows.length >= MIN_UNLABELLED_COUNT &&
    LEADING_IDS.includes(rows[0].parameterId) &&
    rows.some(({ parameterId, quantity }) => isAbnormalClass(parameterId, quantity.range)) &&
    !isMajority(rows, (row) => isLegendRow(row, cells))
  );
}

/**
 * Returns entries for a column of LRI classes, identified by the classes and their order. This
 * recovers a row whose Latin symbol was lost together with the Kannada text around it.
 */
export function readClassColumns(cells, labelledEntries) {
  const labelledIds = new Map(
    labelledEntries.map(({ quantity, label }) => [quantity, label.parameterId]),
  );
  return groupClassColumns(cells).flatMap((column) => {
    const rows = assignParameters(column, labelledIds);
    const isLabelled =
      column.filter((quantity) => labelledIds.has(quantity)).length >= MIN_LABELLED_COUNT;
    if (!isLabelled && !isResultColumn(rows, cells)) return [];

    return rows.map(({ parameterId, quantity, isAmbiguous }) => ({
      label: { parameterId },
      tokens: [],
      quantity,
      unit: null,
      peers: [],
      uncertainties: isLabelled && !isAmbiguous ? [] : ['weakLabel'],
    }));
  });
}
