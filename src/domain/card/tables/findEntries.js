import { hasToken } from '../tokens/tokenize.js';
import { findHeaders } from './headers.js';
import { findLabels, isName } from './labels.js';
import { buildRows, groupLabelColumns } from './rows.js';
import { findPageTopic, findTableTopic, hasSoilEvidence } from './soilEvidence.js';
import { readStackedValues } from './stackedValues.js';
import { addUnits } from './units.js';
import { readValueColumn } from './valueColumn.js';

/** One number under one label can be chance. */
const MIN_STACKED_VALUE_COUNT = 2;
/** This many different parameters confirm a bare symbol or a misspelled name. */
const MIN_CONFIRMING_PARAMETER_COUNT = 3;
/** Exceeds the number of values that any table has. */
const SOIL_EVIDENCE_RANK = 100;

const hasValue = (entry) => entry.quantity !== null;
const hasRating = (entry) => hasToken(entry, 'rating');
const countValues = (entries) => entries.filter(hasValue).length;

/** Reads each label's value from its right or from below, whichever serves more of its table. */
function readTables(page) {
  const rowTables = groupLabelColumns(page)
    .map((labelColumn) => buildRows(labelColumn, page))
    .map((rows) => readValueColumn(rows, findHeaders(rows, page.cells)));
  const rowEntries = rowTables.flat().filter(hasValue);
  const rowLabels = new Set(rowEntries.map(({ label }) => label));
  const stackedTables = readStackedValues(page).filter(
    (entries) => countValues(entries) > entries.filter(({ label }) => rowLabels.has(label)).length,
  );
  if (countValues(stackedTables.flat()) < MIN_STACKED_VALUE_COUNT) return rowTables;

  const stackedLabels = new Set(stackedTables.flat().map(({ label }) => label));
  const otherTables = rowTables.map((entries) =>
    entries.filter(({ label }) => !stackedLabels.has(label)),
  );
  return [...stackedTables, ...otherTables];
}

/** A table without evidence of its own must have a clear layout, and a topic or a printed name. */
function isResultTable(entries, topic, reportedIds) {
  if (topic === 'advice') return false;
  if (hasSoilEvidence(entries)) return true;

  // Repeating a parameter of the result table is the mark of a dose list.
  if (entries.some(({ label }) => reportedIds.has(label.parameterId))) return false;

  const hasClearValue = entries.some(
    (entry) => hasValue(entry) && entry.uncertainties.length === 0,
  );
  return hasClearValue && (topic === 'soil' || entries.some(({ label }) => isName(label)));
}

function isLabelConfirmed({ label, quantity, unit }, entries, pageParameterCount) {
  if (!label.isWeak || entries.length >= MIN_CONFIRMING_PARAMETER_COUNT) return true;
  const isMeasurement = unit !== null || quantity?.cell === label.cell;
  return isMeasurement && pageParameterCount >= MIN_CONFIRMING_PARAMETER_COUNT;
}

function collectParameterIds(tables) {
  return new Set(tables.flat().map(({ label }) => label.parameterId));
}

function rankTable(entries) {
  const valueCount = countValues(entries);
  return valueCount > 0 && hasSoilEvidence(entries) ? SOIL_EVIDENCE_RANK + valueCount : valueCount;
}

/**
 * Returns an entry for each parameter label in a table of soil test results:
 *
 * - `label`, the `tokens` of its row, its value `quantity` or null, and its `unit` or null
 * - `uncertainties`: the uncertainty reasons that the layout gives
 * - `peers`: the other entries of the table that have a value
 * - `rank`: higher for a table that is more likely to be the page's result table
 */
export function findEntries(cells) {
  const tables = readTables({ cells, labels: findLabels(cells) })
    .filter((entries) => entries.some(hasValue) || entries.some(hasRating))
    .map((entries) => addUnits(entries, cells));
  const pageTopic = findPageTopic(tables, cells);
  const parameterCount = collectParameterIds(tables).size;
  const reportedIds = collectParameterIds(
    tables.filter((entries) => rankTable(entries) > SOIL_EVIDENCE_RANK),
  );

  return tables.flatMap((entries) => {
    const topic = findTableTopic(entries, cells) ?? pageTopic;
    if (!isResultTable(entries, topic, reportedIds)) return [];

    const rank = rankTable(entries);
    return entries.map((entry) => {
      const isConfirmed = topic === 'soil' && isLabelConfirmed(entry, entries, parameterCount);
      const uncertainties = isConfirmed
        ? entry.uncertainties
        : [...entry.uncertainties, 'weakLabel'];
      const peers = entries.filter((other) => other !== entry && hasValue(other));
      const { label, tokens, quantity, unit } = entry;
      return { label, tokens, quantity, unit, uncertainties, peers, rank };
    });
  });
}
