import { EXTRA_PARAMETER_IDS, SOIL_PARAMETERS } from '../../../src/data/soilParameters.js';

/**
 * @typedef {object} Row One parameter of a card, before a layout prints it.
 * @property {string} id A key of SOIL_PARAMETERS.
 * @property {string} printed The text of the value cell.
 * @property {string} unit
 * @property {string} remark The rating word, in English.
 * @property {string} [reference] The text of the normal level.
 * @property {object|null} expected The correct reading, or null if the field must stay empty.
 */

/** Returns `rows` with `placeholder` as the value, and no remark, for each id in `blankIds`. */
export function blankRows(rows, blankIds, placeholder) {
  return rows.map((row) =>
    blankIds.includes(row.id) ? { ...row, printed: placeholder, remark: '', expected: null } : row,
  );
}

/** Returns the `expected` object of an expected.json entry. A parameter without a row is null. */
export function getExpectedReading(rows) {
  const fields = {};
  const extras = {};
  for (const id of Object.keys(SOIL_PARAMETERS)) {
    const row = rows.find((candidate) => candidate.id === id);
    const group = EXTRA_PARAMETER_IDS.includes(id) ? extras : fields;
    group[id] = row?.expected ? { ...row.expected, printed: row.printed } : null;
  }
  return { ...fields, extras };
}
