import { parseIsoDate } from '../src/domain/dates.js';
import { buildReport } from '../src/domain/draft/buildReport.js';
import { createManualDraft } from '../src/domain/draft/draft.js';
import { createEntry, createTypedEntry, EMPTY_ENTRY } from '../src/domain/draft/soilEntry.js';
import { getRangeRating } from '../src/domain/soil/rating.js';

/** `input` is a number, a `[min, max]` range, a rating, or null for none. */
function createSampleEntry(parameterId, input) {
  if (typeof input === 'number') return createTypedEntry(parameterId, String(input));
  if (!Array.isArray(input)) return { ...EMPTY_ENTRY, rating: input };
  const range = { min: input[0], max: input[1] };
  return createEntry({ value: null, range, rating: getRangeRating(parameterId, range) });
}

/** Returns a stored report, built by the app's own rules. `details` are further soil form values. */
export function createSampleReport({
  id,
  testDate = '2026-06-12',
  savedAt = parseIsoDate(testDate).getTime(),
  soil = {},
  crop = { cropId: 'ragi_rainfed', acres: '2', guntas: '15' },
  ...details
}) {
  const draft = createManualDraft({ reportId: id, recommendationId: `${id}-dose` });
  const soilForm = { ...draft.soilForm, testDate, ...details };
  for (const [parameterId, input] of Object.entries({ oc: 0.42, n: 250, p: 30, k: 400, ...soil })) {
    soilForm[parameterId] = createSampleEntry(parameterId, input);
  }
  const report = buildReport(
    { ...draft, soilForm, cropForm: { ...draft.cropForm, ...crop } },
    'North field',
  );
  return { ...report, imageUri: null, createdAt: savedAt, updatedAt: savedAt };
}

export const SAMPLE_REPORTS = [
  {
    id: 'sample-1',
    soil: { oc: 0.58, ph: 6.1 },
    cardNumber: '142/3',
    s: 'deficient',
    zn: 'sufficient',
  },
  {
    id: 'sample-2',
    testDate: '2026-05-28',
    plotName: 'ಕೆರೆ ಹೊಲ',
    farmerName: 'ಲಕ್ಷ್ಮಮ್ಮ',
    soil: { oc: [0.5, 0.75], n: [280, 560], p: [57, 91], k: [145, 337] },
    crop: { cropId: 'maize_irrigated', acres: '4' },
  },
  {
    id: 'sample-3',
    testDate: '2026-05-03',
    plotName: 'Home garden',
    soil: { oc: 0.9, n: null, p: 14, k: 210, ph: 5.1 },
    crop: { cropId: 'arecanut_irrigated', ageFromYear: 2, mode: 'plants', plants: '600' },
  },
  {
    id: 'sample-4',
    testDate: '2024-05-09',
    soil: { n: 215, p: [23, 57], k: 'medium' },
    crop: { cropId: 'groundnut_summer', acres: '2' },
  },
  { id: 'sample-5', testDate: '2022-05-20', soil: { oc: 0.36, n: 190, p: 18, k: 310 } },
].map(createSampleReport);
