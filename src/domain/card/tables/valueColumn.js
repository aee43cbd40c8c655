import { findMinBy, isMajority } from '../../collections.js';
import { findClassOwners, isAbnormalClass, isPrintedClass } from '../printedClasses.js';
import { hasToken } from '../tokens/tokenize.js';
import { findColumns, isPartOfText } from './columns.js';
import { MAX_HEADER_GAP } from './headers.js';
import { getRowOffset } from './rows.js';

const MAX_ALIGNED_OFFSET = 0.55;
/** Fewer numbers than this can stand below one another by chance. */
const MIN_COLUMN_LENGTH = 3;

const EXCLUDED_ROLES = ['reference', 'advice', 'method'];

const isNumber = ({ quantity }) => quantity.range === null;
const isDirect = (candidate) => candidate.isDirect;
const isDirectNumber = (candidate) => isDirect(candidate) && isNumber(candidate);

function isExcluded({ header }) {
  return header !== null && EXCLUDED_ROLES.includes(header.role) && header.gap <= MAX_HEADER_GAP;
}

function isUnderValueHeader({ header, candidates }) {
  return (
    header.role === 'value' && (header.gap <= MAX_HEADER_GAP || isMajority(candidates, isDirect))
  );
}

function coversRows({ candidates }, rows) {
  return candidates.length >= rows.length / 2;
}

/** Matches `N 250` and `N : 250`, which need no column. */
function isInline({ row, quantity }) {
  const previousToken = row.tokens[row.tokens.indexOf(quantity) - 1];
  return quantity.cell === row.label.cell || previousToken?.type === 'separator';
}

/** Returns whether an unheaded range is a test result, and not a normal range or a legend. */
function isResultRange({ row, quantity, leadingTokens }) {
  const { parameterId, style } = row.label;
  const nextToken = row.tokens[row.tokens.indexOf(quantity) + 1];
  if (nextToken?.range || leadingTokens.some(({ type }) => type !== 'separator')) return false;
  if (isAbnormalClass(parameterId, quantity.range)) return true;

  // Only the Kannada LRI card is known to print a medium class as a result without rating it.
  const isKannadaCard = style === 'kannada' || style === 'bracketed';
  return isPrintedClass(parameterId, quantity.range) && (isKannadaCard || hasToken(row, 'rating'));
}

function findUnheadedColumn(columns, rows) {
  const fullColumns = columns.filter((column) => coversRows(column, rows));
  const isFreeNumber = (candidate) => isNumber(candidate) && !isPartOfText(candidate.quantity);
  return (
    fullColumns.find(
      ({ candidates }) => isMajority(candidates, isDirectNumber) || candidates.some(isResultRange),
    ) ??
    fullColumns.find(
      ({ candidates }) => candidates.filter(isFreeNumber).length >= MIN_COLUMN_LENGTH,
    )
  );
}

/** Returns the values that follow their labels directly, whether or not they line up. */
function findAdjacentValues(columns) {
  const candidates = columns
    .flatMap((column) => {
      const isLeadingColumn = column.candidates.every(({ isFirst }) => isFirst);
      return column.candidates.filter((candidate) => isLeadingColumn || isInline(candidate));
    })
    .filter((candidate) => candidate.isFirst && candidate.isDirect);
  return candidates.some(isResultRange) ? candidates : candidates.filter(isNumber);
}

/** Returns whether another column of numbers, such as a second sample, could hold the values. */
function hasCompetingColumn(column, columns, rows) {
  const otherColumns = columns.filter((other) => other !== column && coversRows(other, rows));
  return otherColumns.some(({ candidates }) =>
    isMajority(candidates, (candidate) => isDirectNumber(candidate) && !candidate.isFirst),
  );
}

/** A class that no other parameter has proves its row, however far it is displaced. */
function isInOwnRow({ row, quantity }) {
  const owners = findClassOwners(quantity.range);
  const isOwnClass = owners.length === 1 && owners[0] === row.label.parameterId;
  return isOwnClass || getRowOffset(row.label, quantity) <= MAX_ALIGNED_OFFSET;
}

function createEntry({ label, tokens }, candidate, uncertainties) {
  if (!candidate) return { label, tokens, quantity: null, uncertainties: [] };
  const rowUncertainties = isInOwnRow(candidate)
    ? uncertainties
    : [...uncertainties, 'misalignedValue'];
  return { label, tokens, quantity: candidate.quantity, uncertainties: rowUncertainties };
}

/** Returns the best aligned candidate of `row`. A `1` comes last: a table rule is often read so. */
function findInRow(candidates, row) {
  return findMinBy(
    candidates.filter((candidate) => candidate.row === row),
    ({ quantity }) => (quantity.text === '1' ? Infinity : Math.abs(quantity.y - row.label.y)),
  );
}

function readHeadedTable(rows, columns) {
  const headedColumns = columns.filter(isUnderValueHeader);
  const column =
    headedColumns.find((headed) => coversRows(headed, rows)) ??
    findMinBy(headedColumns, ({ header }) => header.gap);
  const values = column?.candidates ?? [];
  const isAmbiguous = isMajority(values, isNumber) && hasCompetingColumn(column, columns, rows);
  const uncertainties = isAmbiguous ? ['misalignedValue'] : [];
  return rows.map((row) => createEntry(row, findInRow(values, row), uncertainties));
}

function readUnheadedTable(rows, columns) {
  const column = findUnheadedColumn(columns, rows);
  const columnValues = column?.candidates ?? [];
  const adjacentValues = findAdjacentValues(columns);
  const isRegular = columnValues.length >= MIN_COLUMN_LENGTH;
  const uncertainties = hasCompetingColumn(column, columns, rows) ? ['misalignedValue'] : [];

  return rows.map((row) => {
    const adjacent = findInRow(adjacentValues, row);
    if (adjacent && isInline(adjacent)) return createEntry(row, adjacent, uncertainties);

    const inColumn = findInRow(columnValues, row);
    const isCertain = inColumn ? isMajority(columnValues, isDirect) : !isRegular;
    const rowUncertainties = isCertain ? uncertainties : [...uncertainties, 'misalignedValue'];
    return createEntry(row, inColumn ?? adjacent, rowUncertainties);
  });
}

/** Returns an entry `{ label, tokens, quantity, uncertainties }` per row. `quantity` is null if blank. */
export function readValueColumn(rows, headers) {
  const allColumns = findColumns(rows, headers);
  // Values that run on from their labels line up with a header only by chance.
  const inlineValues = findAdjacentValues(allColumns).filter(isInline);
  if (inlineValues.length === rows.length) return readUnheadedTable(rows, allColumns);

  const columns = allColumns.filter((column) => !isExcluded(column));
  // Alone on its line, `Results` may be the title of the table.
  const hasValueHeader = headers.length > 1 && headers.some(({ role }) => role === 'value');
  return hasValueHeader ? readHeadedTable(rows, columns) : readUnheadedTable(rows, columns);
}
