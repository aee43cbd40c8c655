import {
  convertRecommendationToCropForm,
  cropFormSchema,
  EMPTY_CROP_FORM,
  getAreaGuntas,
  selectSpecies,
} from '../../../src/domain/draft/cropForm.js';
import { calculateDose } from '../../support/doseInputs.js';
import { getFormErrors } from '../../support/getFormErrors.js';

const ONION_FORM = selectSpecies(EMPTY_CROP_FORM, 'onion');
const PAPAYA_FORM = selectSpecies(EMPTY_CROP_FORM, 'papaya');

test.each([
  ['2', '15', 95],
  [' ೨ ', '', 80],
  ['', '98.84', 98.84],
  ['', ',5', 0.5],
])('%j acres and %j guntas are %d guntas', (acres, guntas, expected) => {
  expect(getAreaGuntas({ acres, guntas })).toBe(expected);
});

test.each([
  ['', '0.5', undefined],
  ['100', '', undefined],
  ['', '', 'error.areaRequired'],
  ['', '0.4', 'error.areaTooSmall'],
  ['0', '0', 'error.areaTooSmall'],
  ['100', '0.1', 'error.areaTooLarge'],
  ['2.15', '', 'error.acresNotWhole'],
  ['', '2.15', 'error.guntasLookLikeAcres'],
  ['', '2.10', 'error.guntasLookLikeAcres'],
  ['', '98.845', 'error.guntasDecimals'],
  ['two', '15', 'error.notNumber'],
])('%j acres and %j guntas give the error %s', async (acres, guntas, expected) => {
  const errors = await getFormErrors(cropFormSchema, { ...ONION_FORM, acres, guntas });

  expect(errors.area).toBe(expected);
});

test.each([
  ['1', undefined],
  ['1,00,000', undefined],
  ['', 'error.plantsRequired'],
  ['0', 'error.plantsTooFew'],
  ['100001', 'error.plantsTooMany'],
  ['1.000', 'error.plantsNotWhole'],
  ['-5', 'error.notNumber'],
])('%j plants give the error %s', async (plants, expected) => {
  expect(await getFormErrors(cropFormSchema, { ...PAPAYA_FORM, plants })).toEqual({
    plants: expected,
  });
});

test('choosing another species clears the age', () => {
  const coconutForm = { ...selectSpecies(EMPTY_CROP_FORM, 'coconut'), ageFromYear: 4 };

  expect(selectSpecies(coconutForm, 'mango').ageFromYear).toBeNull();
});

test.each([
  [95, { acres: '2', guntas: '15' }],
  [80, { acres: '2', guntas: '' }],
  [98.84, { acres: '', guntas: '98.84' }],
])('a saved area of %d guntas reopens as %j', (areaGuntas, expected) => {
  expect(convertRecommendationToCropForm(calculateDose('onion', { areaGuntas }))).toMatchObject(
    expected,
  );
});
