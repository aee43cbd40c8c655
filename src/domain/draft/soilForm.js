import { object } from 'yup';
import { EXTRA_PARAMETER_IDS, NUTRIENT_IDS } from '../../data/soilParameters.js';
import { mapIds } from '../collections.js';
import { parseNumber } from '../numbers.js';
import { getNutrientResult, MAX_NAME_LENGTH } from '../report/reportFormat.js';
import { collapseWhitespace, normalizeText } from '../text.js';
import { createRule, createTextRule } from './createRule.js';
import { createEntry, getTextError } from './soilEntry.js';

export function convertReadingToSoilForm({ fields, extras, cardNumber, testDate }) {
  return {
    ...mapIds(NUTRIENT_IDS, (id) => createEntry(fields[id])),
    ph: createEntry(fields.ph),
    hasNoNitrogen: false,
    plotName: '',
    farmerName: '',
    cardNumber: cardNumber ?? '',
    testDate,
    ...mapIds(EXTRA_PARAMETER_IDS, (id) => extras[id]?.status ?? null),
  };
}

export function convertReportToSoilForm(report) {
  return {
    ...mapIds(NUTRIENT_IDS, (id) => createEntry(getNutrientResult(report, id))),
    ph: createEntry({ value: report.ph, range: report.phRange, rating: null }),
    hasNoNitrogen: report.nRating === null,
    plotName: report.plotName,
    farmerName: report.farmerName ?? '',
    cardNumber: report.cardNumber ?? '',
    testDate: report.testDate,
    ...report.extraStatuses,
  };
}

function cleanName(text) {
  return normalizeText(text) === '' ? null : collapseWhitespace(text);
}

/** Returns the report fields of a valid soil form. A blank plot name is null. */
export function convertSoilFormToTest(form) {
  const soilTest = {
    testDate: form.testDate,
    plotName: cleanName(form.plotName),
    farmerName: cleanName(form.farmerName),
    cardNumber: cleanName(form.cardNumber),
    ph: parseNumber(form.ph.text),
    phRange: form.ph.range,
    extraStatuses: mapIds(EXTRA_PARAMETER_IDS, (id) => form[id]),
  };
  for (const id of NUTRIENT_IDS) {
    soilTest[`${id}Raw`] = parseNumber(form[id].text);
    soilTest[`${id}Range`] = form[id].range;
    soilTest[`${id}Rating`] = form[id].rating;
  }
  return soilTest;
}

function getEntryError(parameterId, { text = '', range }) {
  return range === null ? getTextError(parameterId, text) : null;
}

function getNutrientError(nutrientId, form) {
  const entry = form[nutrientId];
  if (entry.rating !== null || (nutrientId === 'n' && form.hasNoNitrogen)) return null;
  return getEntryError(nutrientId, entry) ?? `error.required.${nutrientId}`;
}

function getNameError(text) {
  return collapseWhitespace(text).length > MAX_NAME_LENGTH ? 'error.nameTooLong' : null;
}

/** Returns the schema of the soil form, with its fields in screen order. `today` is ISO. */
export function createSoilFormSchema(today) {
  return object({
    ...mapIds(NUTRIENT_IDS, (id) => createRule((form) => getNutrientError(id, form))),
    ph: createRule((form) => getEntryError('ph', form.ph)),
    ...mapIds(['plotName', 'farmerName', 'cardNumber'], (name) =>
      createTextRule((form) => getNameError(form[name])),
    ),
    testDate: createRule(({ testDate }) =>
      testDate !== null && testDate > today ? 'error.futureDate' : null,
    ),
  });
}
