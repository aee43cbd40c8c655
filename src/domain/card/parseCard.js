import { EXTRA_PARAMETER_IDS, NUTRIENT_IDS } from '../../data/soilParameters.js';
import { findMinBy, mapIds } from '../collections.js';
import { findCardNumber, findTestDate } from './fields/cardDetails.js';
import { readExtra } from './fields/readExtra.js';
import { readField } from './fields/readField.js';
import { createCells } from './page/cells.js';
import { deskewWords } from './page/deskew.js';
import { groupPhrases } from './page/phrases.js';
import { extractWords } from './page/words.js';
import { readClassColumns } from './tables/classColumn.js';
import { findEntries } from './tables/findEntries.js';

const FIELD_IDS = [...NUTRIENT_IDS, 'ph'];

/** A water analysis lists potassium in ppm too, so one such row does not make a soil test. */
const MIN_UNSUPPORTED_NUTRIENT_COUNT = 2;

export const EMPTY_READING = {
  fields: mapIds(FIELD_IDS, () => null),
  extras: mapIds(EXTRA_PARAMETER_IDS, () => null),
  unreadReasons: {},
  testDate: null,
  cardNumber: null,
};

/** Keeps the best table's entry even when it is blank, so that no other table fills the gap. */
function selectEntries(entries, parameterId) {
  const candidates = entries.filter(({ label }) => label.parameterId === parameterId);
  const topRank = Math.max(...candidates.map(({ rank }) => rank));
  const selected = candidates.filter(({ rank }) => rank === topRank);
  const printedTexts = new Set(selected.map(({ quantity }) => quantity?.text));
  if (printedTexts.size <= 1) return selected;
  return selected.map((entry) => ({
    ...entry,
    uncertainties: [...entry.uncertainties, 'misalignedValue'],
  }));
}

/**
 * Reads a soil test from ML Kit's `{ text, blocks }`. Returns `EMPTY_READING` unless it finds a
 * main nutrient. docs/card-reading.md describes the stages and the reading.
 */
export function parseCard(recognitionResult) {
  const words = deskewWords(extractWords(recognitionResult));
  const cells = createCells(groupPhrases(words));
  const entries = findEntries(cells);
  const classEntries = readClassColumns(cells, entries);

  function readParameter(parameterId, readEntry) {
    const candidates = selectEntries(entries, parameterId).map(readEntry).filter(Boolean);
    if (candidates.length > 0) return findMinBy(candidates, ({ confidence }) => confidence);
    const classEntry = classEntries.find(({ label }) => label.parameterId === parameterId);
    return classEntry ? readEntry(classEntry) : null;
  }

  const fields = mapIds(FIELD_IDS, (id) => readParameter(id, readField));
  const unsupportedIds = NUTRIENT_IDS.filter(
    (id) =>
      !fields[id] &&
      selectEntries(entries, id).some(({ quantity, unit }) => quantity && unit === 'ppm'),
  );
  const hasNutrient = NUTRIENT_IDS.some((id) => fields[id]);
  if (!hasNutrient && unsupportedIds.length < MIN_UNSUPPORTED_NUTRIENT_COUNT) return EMPTY_READING;

  return {
    fields,
    extras: mapIds(EXTRA_PARAMETER_IDS, (id) => readParameter(id, readExtra)),
    unreadReasons: mapIds(unsupportedIds, () => 'unsupportedUnit'),
    testDate: findTestDate(cells),
    cardNumber: findCardNumber(cells),
  };
}
