import isEqual from 'fast-deep-equal';
import { EXTRA_PARAMETER_IDS, NUTRIENT_IDS } from '../../data/soilParameters.js';
import {
  calculateRecommendation,
  getSelection,
  getUnneededExtraIds,
} from '../dose/calculateRecommendation.js';
import { getDoseFactors } from '../dose/nutrientPlan.js';
import { getSuitablePhosphorusSourceIds } from '../dose/phosphorusSources.js';
import { REPORT_SCHEMA_VERSION } from '../report/reportFormat.js';
import { convertCropFormToSelection } from './cropForm.js';
import { getChangedFieldNames } from './draft.js';
import { convertReadingToSoilForm, convertSoilFormToTest } from './soilForm.js';

const EDITABLE_IDS = [...NUTRIENT_IDS, 'ph', ...EXTRA_PARAMETER_IDS];

function getDoseInputs(soilTest, selection) {
  return [getDoseFactors(soilTest), getUnneededExtraIds(soilTest), selection];
}

/** A complex that was chosen for another crop or rating gives way to the default source. */
function replaceUnsuitableSource(soilTest, selection) {
  const suitableIds = getSuitablePhosphorusSourceIds(soilTest, selection);
  if (suitableIds.includes(selection.phosphorusSourceId)) return selection;
  return { ...selection, phosphorusSourceId: suitableIds[0] };
}

/** Returns each recommendation of the draft. A saved one is kept while its inputs are unchanged. */
function buildRecommendations(draft, soilTest) {
  const { reportId, recommendationId, cropForm, phosphorusSourceId, savedReport } = draft;
  const savedRecommendations = savedReport?.recommendations ?? [];
  const selections = new Map(savedRecommendations.map((saved) => [saved.id, getSelection(saved)]));
  selections.set(recommendationId, convertCropFormToSelection(cropForm, phosphorusSourceId));

  return [...selections].map(([id, selection]) => {
    const saved = savedRecommendations.find((recommendation) => recommendation.id === id);
    const savedDoseInputs = saved && getDoseInputs(savedReport, getSelection(saved));
    if (isEqual(savedDoseInputs, getDoseInputs(soilTest, selection))) return saved;
    const suitableSelection = replaceUnsuitableSource(soilTest, selection);
    return { id, reportId, ...calculateRecommendation(soilTest, suitableSelection) };
  });
}

function getLowestConfidence({ fields }) {
  const confidences = Object.values(fields).flatMap((field) => field?.confidence ?? []);
  return confidences.length > 0 ? Math.min(...confidences) : null;
}

/** Returns the ids of the parameters that the user entered or changed, now or in an earlier save. */
function getEditedFields({ reading, soilForm, savedReport, savedInputs }) {
  const originalForm = savedReport ? savedInputs.soilForm : convertReadingToSoilForm(reading);
  const names = [
    ...getChangedFieldNames(originalForm, soilForm),
    ...(savedReport?.editedFields ?? []),
  ];
  return EDITABLE_IDS.filter((id) => names.includes(id));
}

/** A name that was already blank at the last save keeps its stored default in any language. */
function getFallbackPlotName({ soilForm, savedInputs, savedReport }, defaultPlotName) {
  const isUnchanged = savedReport && soilForm.plotName === savedInputs.soilForm.plotName;
  return isUnchanged ? savedReport.plotName : defaultPlotName;
}

/** Returns the report of a draft with valid forms. Saving adds its timestamps and `imageUri`. */
export function buildReport(draft, defaultPlotName) {
  const soilTest = convertSoilFormToTest(draft.soilForm);
  return {
    schemaVersion: REPORT_SCHEMA_VERSION,
    id: draft.reportId,
    ...soilTest,
    plotName: soilTest.plotName ?? getFallbackPlotName(draft, defaultPlotName),
    source: draft.source,
    ocrConfidence: draft.savedReport?.ocrConfidence ?? getLowestConfidence(draft.reading),
    editedFields: getEditedFields(draft),
    recommendations: buildRecommendations(draft, soilTest),
  };
}
