import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { getLast } from '../../collections.js';
import { findInBand, findNearLine, getHorizontalGap, MAX_LINE_OFFSET } from '../page/geometry.js';
import { hasToken } from '../tokens/tokenize.js';
import { findCellsAbove, getTableBounds } from './headers.js';

const MAX_FOOTNOTE_DISTANCE = 8;

/** The units that a heading or a neighbouring row can state for N, P and K together. */
const SHARED_UNITS = ['kg/ha', 'kg/acre', 'ppm', '% by weight'];

export function isMacronutrient({ label }) {
  return SOIL_PARAMETERS[label.parameterId].unit === 'kg/ha';
}

/**
 * A bare `kg` remains of a partly recognized unit and states nothing. A short unit such as `%` also
 * occurs in Kannada noise and in the strength of a reagent, so its position must confirm it.
 */
function isUnitOfValue({ unit, cell, index }, { label, quantity }) {
  if (!unit || unit === 'kg') return false;
  if (SHARED_UNITS.includes(unit) || index === 0) return true;

  const previous = cell.tokens[index - 1];
  return previous.type === 'quantity' ? previous === quantity : cell === label.cell;
}

function findRowUnit(entry) {
  return entry.tokens.find((token) => isUnitOfValue(token, entry))?.unit ?? null;
}

/** A unit on a line with a label or a number belongs to that row alone. */
function listUnits(cells) {
  const isRowCell = (cell) => hasToken(cell, 'quantity') || hasToken(cell, 'label');
  return cells
    .filter((cell) => !findNearLine(cells, cell, MAX_LINE_OFFSET).some(isRowCell))
    .flatMap(({ tokens }) => tokens.map(({ unit }) => unit))
    .filter((unit) => SHARED_UNITS.includes(unit));
}

/** Finds the unit of a header, of `Major nutrients (kg/acre)` or of `All values in mg/kg`. */
function findStatedUnit(entries, firstLabel, cells) {
  const bounds = getTableBounds(entries);
  const findTableCells = (top, bottom) =>
    findInBand(cells, top, bottom).filter((cell) => getHorizontalGap(cell, bounds) === 0);

  const subheadings = findTableCells(bounds.top + MAX_LINE_OFFSET, firstLabel.y - MAX_LINE_OFFSET);
  const footnotes = findTableCells(bounds.bottom, bounds.bottom + MAX_FOOTNOTE_DISTANCE).filter(
    ({ tokens }) => tokens.some(({ role }) => role === 'value'),
  );
  const headingUnits = listUnits([...findCellsAbove(entries, cells), ...subheadings]);
  return getLast(headingUnits) ?? listUnits(footnotes)[0] ?? null;
}

function findSharedUnit(entries, cells) {
  const macronutrients = entries.filter(isMacronutrient);
  if (macronutrients.length === 0) return null;
  const rowUnit = macronutrients.map(findRowUnit).find((unit) => SHARED_UNITS.includes(unit));
  return rowUnit ?? findStatedUnit(entries, macronutrients[0].label, cells);
}

/** Adds the printed `unit`, or null, to each entry of one table. */
export function addUnits(entries, cells) {
  const sharedUnit = findSharedUnit(entries, cells);
  return entries.map((entry) => ({
    ...entry,
    unit: findRowUnit(entry) ?? (isMacronutrient(entry) ? sharedUnit : null),
  }));
}
