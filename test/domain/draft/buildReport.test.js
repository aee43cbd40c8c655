import { createSampleReport } from '../../../dev/sampleReports.js';
import { EMPTY_READING } from '../../../src/domain/card/parseCard.js';
import { buildReport } from '../../../src/domain/draft/buildReport.js';
import { createReportDraft, createScanDraft } from '../../../src/domain/draft/draft.js';
import { createTypedEntry } from '../../../src/domain/draft/soilEntry.js';

function buildChangedReport(draft, { soil, crop, ...changes }) {
  const soilForm = { ...draft.soilForm, ...soil };
  return buildReport(
    { ...draft, ...changes, soilForm, cropForm: { ...draft.cropForm, ...crop } },
    'My plot',
  );
}

describe('an edit of a report from an earlier table', () => {
  const report = createSampleReport({ id: 'a' });
  report.recommendations[0].calcVersion = 'earlier';
  const draft = createReportDraft(report, 'a-dose');

  test.each([
    ['a name', { soil: { plotName: 'Canal plot' } }],
    ['the date', { soil: { testDate: '2026-01-01' } }],
    ['a value within its rating', { soil: { n: createTypedEntry('n', '200') } }],
  ])('keeps the recommendation when %s changes', (_, changes) => {
    expect(buildChangedReport(draft, changes).recommendations[0].calcVersion).toBe('earlier');
  });

  test.each([
    ['a rating', { soil: { n: createTypedEntry('n', '600') } }],
    ['the zinc status', { soil: { zn: 'sufficient' } }],
    ['the crop', { crop: { cropId: 'onion' } }],
    ['the size', { crop: { acres: '3' } }],
  ])('recalculates when %s changes', (_, changes) => {
    expect(buildChangedReport(draft, changes).recommendations[0].calcVersion).toBe('1');
  });

  test('replaces a complex that does not suit the crop with DAP', () => {
    const { recommendations } = buildChangedReport(draft, { phosphorusSourceId: 'npk_17_17_17' });

    expect(recommendations[0].phosphorusSourceId).toBe('dap');
  });
});

describe('a scanned report', () => {
  const createField = (value, confidence) => ({ value, range: null, rating: 'low', confidence });
  const fields = {
    oc: createField(0.4, 0.9),
    n: createField(250, 0.6),
    p: createField(10, 1),
    k: createField(100, 1),
    ph: null,
  };
  const draft = createScanDraft(
    { reportId: 'a', recommendationId: 'b' },
    { source: 'camera', reading: { ...EMPTY_READING, fields } },
  );
  const crop = { cropId: 'onion', acres: '1' };

  test('stores the lowest field confidence', () => {
    expect(buildChangedReport(draft, { crop }).ocrConfidence).toBe(0.6);
  });

  test('lists the parameters that the user changed', () => {
    const soil = { n: createTypedEntry('n', '260'), plotName: 'Canal plot' };

    expect(buildChangedReport(draft, { crop, soil }).editedFields).toEqual(['n']);
  });
});
