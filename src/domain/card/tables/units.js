import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { getLast } from '../collections.js';
import { findInBand, getHorizontalGap } from '../page/geometry.js';
import { findCellsAbove, getTableBounds } from './headers.js';

const MAX_FOOTNOTE_DISTANCE = 8;

/** The units that a heading or a neighbouring row can state for N, P and K together. */
const SHARED_UNITS = ['kg/ha', 'kg/acre', 'ppm'];

export function isMacronutrient({ label }) {
  return SOIL_PARAMETERS[label.parameterId].unit === 'kg/ha';
}

/** A bare `kg` is what remains of a partly recognized unit, so it states nothing. */
function findRowUnit({ tokens }) {
  return tokens.find(({ unit }) => unit && unit !== 'kg')?.unit ?? null;
}

function listUnits(cells) {
  return cells
    .filter(({ tokens }) => tokens.every(({ type }) => type !== 'quantity' && type !== 'label'))
    .flatMap(({ tokens }) => tokens.map(({ unit }) => unit))
    .filter((unit) => SHARED_UNITS.includes(unit));
}

/** Finds the unit of a header, of `Major nutrients (kg/acre)` or of `All values in mg/kg`. */
function findStatedUnit(entries, firstLabel, cells) {
  const bounds = getTableBounds(entries);
  const findTableCells = (top, bottom) =>
    findInBand(cells, top, bottom).filter((cell) => getHorizontalGap(cell, bounds) === 0);

  const subheadings = findTableCells(bounds.top, firstLabel.y).filter(
    ({ tokens }) => tokens.length > 1,
  );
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
