import isEqual from 'fast-deep-equal';
import { EMPTY_READING } from '../card/parseCard.js';
import { DEFAULT_PHOSPHORUS_SOURCE_ID } from '../dose/convertNutrientsToProducts.js';
import { convertRecommendationToCropForm, EMPTY_CROP_FORM } from './cropForm.js';
import { isEntryEmpty } from './soilEntry.js';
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

/** On a retake, whatever the user entered in `previousDraft` outranks the new scan. */
export function createScanDraft(ids, { source, imageUri, reading }, previousDraft) {
  const soilForm = convertReadingToSoilForm(reading);
  const draft = {
    ...createManualDraft(ids),
    source,
    reading,
    temporaryImageUri: imageUri,
    soilForm,
  };
  if (!previousDraft) return draft;

  const previousScan = convertReadingToSoilForm(previousDraft.reading);
  for (const name of getChangedFieldNames(previousScan, previousDraft.soilForm)) {
    soilForm[name] = previousDraft.soilForm[name];
  }
  if (!isEntryEmpty(soilForm.n)) soilForm.hasNoNitrogen = false;
  return { ...draft, ...getInputs(previousDraft), soilForm };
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

/** Records that `savedDraft` was stored. The user may have changed `draft` during the write. */
export function markDraftSaved(draft, savedDraft, savedReport) {
  if (draft.reportId !== savedReport.id) return draft;
  return { ...draft, savedReport, savedInputs: getInputs(savedDraft), hasBeenSaved: true };
}

/** After a save, another species gets `unusedId`, so it is added beside the saved dose. */
export function applyCropForm(draft, cropForm, unusedId) {
  const isNewCrop =
    draft.hasBeenSaved && cropForm.speciesId !== draft.savedInputs.cropForm.speciesId;
  return { ...draft, cropForm, recommendationId: isNewCrop ? unusedId : draft.recommendationId };
}

export function hasUnsavedChanges(draft) {
  return !isEqual(getInputs(draft), draft.savedInputs);
}
