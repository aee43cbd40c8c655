import { SAMPLE_REPORTS } from '../../../dev/sampleReports.js';
import {
  createEntry,
  createTypedEntry,
  EMPTY_ENTRY,
  selectRating,
} from '../../../src/domain/draft/soilEntry.js';
import {
  convertReportToSoilForm,
  convertSoilFormToTest,
  createSoilFormSchema,
} from '../../../src/domain/draft/soilForm.js';
import { getFormErrors } from '../../support/getFormErrors.js';

const VALID_FORM = convertReportToSoilForm(SAMPLE_REPORTS[0]);

const getErrors = (changes) =>
  getFormErrors(createSoilFormSchema('2027-01-15'), { ...VALID_FORM, ...changes });

test.each([
  ['oc', '5', undefined],
  ['oc', '5.01', 'error.outOfRange'],
  ['n', '0', undefined],
  ['n', '2001', 'error.outOfRange'],
  ['n', ' ', 'error.required.n'],
  ['n', '-5', 'error.notNumber'],
  ['n', '140-280', 'error.typedRange'],
  ['p', '501', 'error.outOfRange'],
  ['k', '3,001', 'error.outOfRange'],
  ['ph', '', undefined],
  ['ph', '2.9', 'error.outOfRange'],
  ['ph', '11.1', 'error.outOfRange'],
])('%s typed as %j gives the error %s', async (id, text, expected) => {
  expect(await getErrors({ [id]: createTypedEntry(id, text) })).toEqual({ [id]: expected });
});

test.each([
  ['a scanned range', createEntry({ value: null, range: { min: 140, max: 280 }, rating: 'low' })],
  ['a rating alone', selectRating(EMPTY_ENTRY, 'low')],
])('%s satisfies a nutrient', async (_, entry) => {
  expect(await getErrors({ n: entry })).toEqual({});
});

test.each([
  [{ testDate: '2027-01-15' }, {}],
  [{ testDate: '2027-01-16' }, { testDate: 'error.futureDate' }],
  [{ plotName: 'a'.repeat(40) }, {}],
  [{ plotName: 'a'.repeat(41) }, { plotName: 'error.nameTooLong' }],
])('%j gives the errors %j', async (changes, expected) => {
  expect(await getErrors(changes)).toEqual(expected);
});

test('an invalid number has no rating', () => {
  expect(createTypedEntry('oc', '42').rating).toBeNull();
});

test('names lose their surplus spaces', () => {
  expect(convertSoilFormToTest({ ...VALID_FORM, plotName: ' North   field ' }).plotName).toBe(
    'North field',
  );
});

test.each(SAMPLE_REPORTS)('report $id survives a round trip through the form', (report) => {
  expect(report).toMatchObject(convertSoilFormToTest(convertReportToSoilForm(report)));
});
