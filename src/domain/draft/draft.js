import isEqual from 'fast-deep-equal';
import { EMPTY_READING } from '../card/parseCard.js';
import { DEFAULT_PHOSPHORUS_SOURCE_ID } from '../dose/convertNutrientsToProducts.js';
import { convertRecommendationToCropForm, EMPTY_CROP_FORM } from './cropForm.js';
import { convertReadingToSoilForm, convertReportToSoilForm } from './soilForm.js';

const EMPTY_INPUTS = {
  soilForm: convertReadingToSoilForm(EMPTY_READING),
  cropForm: EMPTY_CROP_FORM,
  phosphorusSourceId: DEFAULT_PHOSPHORUS_SOURCE_ID,
};

function getInputs({ soilForm, cropForm, phosphorusSourceId }) {
  return { soilForm, cropForm, phosphorusSourceId };
}

/**
 * Returns the draft of a new report. A draft is the state that Review, Crop & area and Result
 * share. Its ids are fixed at the start, so that a repeated save overwrites the same report.
 */
export function createManualDraft({ reportId, recommendationId }) {
  return {
    reportId,
    recommendationId,
    source: 'manual',
    reading: EMPTY_READING,
    temporaryImageUri: null,
    ...EMPTY_INPUTS,
    // The stored version of the report, and the inputs that need no saving.
    savedReport: null,
    savedInputs: EMPTY_INPUTS,
    hasBeenSaved: false,
  };
}

/** Returns the names of the fields whose values differ between two soil forms. */
export function getChangedFieldNames(originalForm, soilForm) {
  return Object.keys(soilForm).filter((name) => !isEqual(soilForm[name], originalForm[name]));
}

/** On a retake, what was typed in `previousDraft` fills the fields that the new scan left empty. */
export function createScanDraft(ids, { source, imageUri, reading }, previousDraft) {
  const soilForm = convertReadingToSoilForm(reading);
  if (previousDraft) {
    const scannedNames = getChangedFieldNames(EMPTY_INPUTS.soilForm, soilForm);
    const previousScan = convertReadingToSoilForm(previousDraft.reading);
    for (const name of getChangedFieldNames(previousScan, previousDraft.soilForm)) {
      if (!scannedNames.includes(name)) soilForm[name] = previousDraft.soilForm[name];
    }
    if (reading.fields.n !== null) soilForm.hasNoNitrogen = false;
  }
  return { ...createManualDraft(ids), source, reading, temporaryImageUri: imageUri, soilForm };
}

/** Returns a draft that edits a recommendation of `report`, or adds one when the id is new. */
export function createReportDraft(report, recommendationId) {
  const recommendation = report.recommendations.find(({ id }) => id === recommendationId);
  const inputs = { ...EMPTY_INPUTS, soilForm: convertReportToSoilForm(report) };
  if (recommendation) {
    inputs.cropForm = convertRecommendationToCropForm(recommendation);
    inputs.phosphorusSourceId = recommendation.phosphorusSourceId;
  }
  return {
    ...createManualDraft({ reportId: report.id, recommendationId }),
    ...inputs,
    source: report.source,
    savedReport: report,
    savedInputs: inputs,
  };
}

export function markDraftSaved(draft, savedReport) {
  return { ...draft, savedReport, savedInputs: getInputs(draft), hasBeenSaved: true };
}

export function hasUnsavedChanges(draft) {
  return !isEqual(getInputs(draft), draft.savedInputs);
}
