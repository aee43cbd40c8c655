import { object } from 'yup';
import { getCrop } from '../../data/crops.js';
import { getSpecies, hasPerPlantDose } from '../crop/species.js';
import {
  AREA_GUNTAS_LIMITS,
  GUNTAS_PER_ACRE,
  PLANT_COUNT_LIMITS,
  splitIntoAcres,
} from '../dose/area.js';
import { countDecimals, parseNumber, roundToDecimals } from '../numbers.js';
import { createRule, createTextRule } from './createRule.js';

export const EMPTY_CROP_FORM = {
  speciesId: null,
  cropId: null,
  ageFromYear: null,
  mode: 'area',
  acres: '',
  guntas: '',
  plants: '',
};

/** The variant and the age change the dose severalfold, so only a sole variant is preselected. */
export function selectSpecies(form, speciesId) {
  if (speciesId === form.speciesId) return form;
  const { crops } = getSpecies(speciesId);
  return {
    ...form,
    speciesId,
    cropId: crops.length === 1 ? crops[0].id : null,
    ageFromYear: null,
    mode: hasPerPlantDose(crops[0]) ? 'plants' : 'area',
  };
}

/** Returns the chosen variant, else the first of the species, or null without a species. */
export function getDisplayedCrop({ speciesId, cropId }) {
  if (speciesId === null) return null;
  return cropId === null ? getSpecies(speciesId).crops[0] : getCrop(cropId);
}

export function convertRecommendationToCropForm(recommendation) {
  const { cropId, ageFromYear, mode, areaGuntas, plantCount } = recommendation;
  const { acres, guntas } = splitIntoAcres(areaGuntas ?? 0);
  // Two decimals are valid only in a guntas field that holds the whole area.
  const canSplit = countDecimals(String(guntas)) <= 1;
  const toText = (number) => (number ? String(number) : '');
  return {
    speciesId: getCrop(cropId).speciesId,
    cropId,
    ageFromYear,
    mode,
    acres: canSplit ? toText(acres) : '',
    guntas: toText(canSplit ? guntas : areaGuntas),
    plants: toText(plantCount),
  };
}

function getAcresError({ acres }) {
  if (acres.trim() === '') return null;
  const value = parseNumber(acres);
  if (value === null) return 'error.notNumber';
  return Number.isInteger(value) ? null : 'error.acresNotWhole';
}

/** Farmers write 2 acres 15 guntas as `2.15`, which must not pass as 2.15 guntas. */
function getGuntasError({ guntas }) {
  if (guntas.trim() === '') return null;
  const value = parseNumber(guntas);
  if (value === null) return 'error.notNumber';
  const decimalCount = countDecimals(guntas);
  if (decimalCount > 2) return 'error.guntasDecimals';
  return decimalCount === 2 && value < GUNTAS_PER_ACRE ? 'error.guntasLookLikeAcres' : null;
}

/** Returns the total of the two area fields, or null when both are blank or either is invalid. */
export function getAreaGuntas(form) {
  const acres = parseNumber(form.acres);
  const guntas = parseNumber(form.guntas);
  if (getAcresError(form) || getGuntasError(form) || (acres ?? guntas) === null) return null;
  return roundToDecimals((acres ?? 0) * GUNTAS_PER_ACRE + (guntas ?? 0), 2);
}

export function getAreaError(form) {
  const areaGuntas = getAreaGuntas(form);
  if (areaGuntas === null)
    return getAcresError(form) ?? getGuntasError(form) ?? 'error.areaRequired';
  if (areaGuntas < AREA_GUNTAS_LIMITS.min) return 'error.areaTooSmall';
  return areaGuntas > AREA_GUNTAS_LIMITS.max ? 'error.areaTooLarge' : null;
}

function getPlantsError({ plants }) {
  if (plants.trim() === '') return 'error.plantsRequired';
  const value = parseNumber(plants);
  if (value === null) return 'error.notNumber';
  if (countDecimals(plants) > 0) return 'error.plantsNotWhole';
  if (value < PLANT_COUNT_LIMITS.min) return 'error.plantsTooFew';
  return value > PLANT_COUNT_LIMITS.max ? 'error.plantsTooMany' : null;
}

function getAgeError(form) {
  const needsAge = getDisplayedCrop(form).ageBands.length > 0;
  return needsAge && form.ageFromYear === null ? 'error.ageRequired' : null;
}

function createModeRule(mode, getError) {
  return createTextRule((form) => (form.mode === mode ? getError(form) : null));
}

/** The schema of the crop form, with its fields in screen order. `area` is the two fields' total. */
export const cropFormSchema = object({
  cropId: createRule(({ cropId }) => (cropId === null ? 'error.variantRequired' : null)),
  ageFromYear: createRule(getAgeError),
  area: createModeRule('area', getAreaError),
  acres: createModeRule('area', getAcresError),
  guntas: createModeRule('area', getGuntasError),
  plants: createModeRule('plants', getPlantsError),
});

/** Returns the `selection` of a valid crop form, for `calculateRecommendation`. */
export function convertCropFormToSelection(form, phosphorusSourceId) {
  const { cropId, ageFromYear, mode } = form;
  return {
    cropId,
    ageFromYear,
    mode,
    areaGuntas: mode === 'area' ? getAreaGuntas(form) : null,
    plantCount: mode === 'plants' ? parseNumber(form.plants) : null,
    phosphorusSourceId,
  };
}
