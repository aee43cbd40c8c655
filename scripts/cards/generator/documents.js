import { EXTRA_PARAMETER_IDS } from '../../../src/data/soilParameters.js';
import { drawDetails } from './details.js';
import { ELEMENTAL_LABELS, METHOD_LABELS, OXIDE_LABELS, SHORT_LABELS } from './layouts/labels.js';
import { renderLaboratoryTable, renderPlainLines } from './layouts/laboratory.js';
import { drawLriRowSets } from './lriRows.js';
import { drawMeasuredRows } from './measuredRows.js';

/**
 * @typedef {object} SoilDocument Rows and their layout, kept apart so that rows can be blanked.
 * @property {import('./rows.js').Row[]} rows
 * @property {Function} renderSheet Returns the Sheet for `(rows, details)`.
 */

const TABLE_CLASS_NAMES = ['ruled', 'ruled centred', 'ruled wrapped', 'underlined', 'unruled'];
const LABEL_SETS = [OXIDE_LABELS, SHORT_LABELS, METHOD_LABELS];

export function drawLriDocuments(random, renderSheet, count) {
  return drawLriRowSets(random, count).map((rows) => ({ rows, renderSheet }));
}

export function drawMeasuredDocument(random, renderSheet, format) {
  return { rows: drawMeasuredRows(random, format), renderSheet };
}

/** A laboratory may omit the optional parameters, and prints its rows in any order. */
function drawLaboratoryRows(random, format) {
  const hasExtras = random.drawBoolean();
  const rows = drawMeasuredRows(random, format).filter(
    ({ id }) => hasExtras || !EXTRA_PARAMETER_IDS.includes(id),
  );
  return random.drawBoolean() ? random.shuffleItems(rows) : rows;
}

export function drawLaboratoryDocument(random, { columns, nutrientUnit, isElemental }) {
  const hasRemarks = columns.includes('remark');
  const design = {
    columns,
    labels: isElemental ? ELEMENTAL_LABELS : random.drawItem(LABEL_SETS),
    className: random.drawItem(TABLE_CLASS_NAMES),
  };
  return {
    rows: drawLaboratoryRows(random, { nutrientUnit, isElemental, hasRemarks }),
    renderSheet: (rows, details) => renderLaboratoryTable(rows, details, design),
  };
}

export function drawPlainDocument(random) {
  const labels = random.drawItem(LABEL_SETS);
  return {
    rows: drawLaboratoryRows(random, { hasRemarks: false }),
    renderSheet: (rows, details) => renderPlainLines(rows, details, labels),
  };
}

export function drawUnrelatedDocument(random, drawSheet) {
  const sheet = drawSheet(random, drawDetails(random));
  return { rows: [], renderSheet: () => sheet };
}
