import { findMinBy, getLast } from '../../collections.js';
import { findInBand, getBounds, getHorizontalGap } from '../page/geometry.js';

/** Leaves room for rows of other parameters between the header and the first label. */
const MAX_HEADING_DISTANCE = 14;
const MIN_HEADING_DISTANCE = 0.5;
const MAX_HEADING_OVERHANG = 4;

const MAX_HEADER_TOKEN_COUNT = 10;
/** Header cells wrap, so those of one table can be a line apart. */
const MAX_HEADER_LINE_OFFSET = 2;

/** A header over a blank column must not claim the next column. */
export const MAX_HEADER_GAP = 2;

/** Breaks a tie, so that `Normal` above `Value` heads a reference column. */
const ROLE_PRECEDENCE = ['reference', 'advice', 'value', 'method', 'other'];

export function getTableBounds(rows) {
  const labels = rows.map((row) => row.label);
  const { left, right } = getBounds([...labels, ...rows.flatMap((row) => row.tokens)]);
  return { ...getBounds(labels), left, right };
}

/** Returns the cells above the table of `rows`, top first. */
export function findCellsAbove(rows, cells) {
  const bounds = getTableBounds(rows);
  return findInBand(
    cells,
    bounds.top - MAX_HEADING_DISTANCE,
    bounds.top - MIN_HEADING_DISTANCE,
  ).filter((cell) => getHorizontalGap(cell, bounds) <= MAX_HEADING_OVERHANG);
}

function getHeaderRole({ type, role }) {
  if (type === 'advice') return 'advice';
  // The columns of a legend are headed Low, Medium and High.
  return type === 'rating' ? 'reference' : role;
}

/** Returns the headers `{ role, left, right, y }` on the nearest header line above `rows`. */
export function findHeaders(rows, cells) {
  const headers = findCellsAbove(rows, cells)
    .filter((cell) => cell.tokens.length <= MAX_HEADER_TOKEN_COUNT)
    .flatMap((cell) => cell.tokens.filter(getHeaderRole))
    .map((token) => {
      const isSoleHeader = token.cell.tokens.filter(getHeaderRole).length === 1;
      const { left, right, y } = isSoleHeader ? token.cell : token;
      return { role: getHeaderRole(token), left, right, y };
    });
  const labelRight = Math.min(...rows.map((row) => row.label.right));
  const nearest = getLast(
    headers.filter(({ role, left }) => role !== 'other' && left > labelRight),
  );
  if (!nearest) return [];
  return headers.filter((header) => Math.abs(header.y - nearest.y) <= MAX_HEADER_LINE_OFFSET);
}

/** Returns the `role` of the header nearest to `box` and its horizontal `gap`, or null. */
export function findNearestHeader(headers, box) {
  const candidates = ROLE_PRECEDENCE.flatMap((role) =>
    headers
      .filter((header) => header.role === role)
      .map((header) => ({ role, gap: getHorizontalGap(header, box) })),
  );
  return findMinBy(candidates, ({ gap }) => gap);
}
