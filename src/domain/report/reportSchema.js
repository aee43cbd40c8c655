import { array, boolean, number, object, string } from 'yup';
import { hasCrop } from '../../data/crops.js';
import { FERTILIZERS, PARAMETER_ID_BY_EXTRA } from '../../data/fertilizers.js';
import {
  EXTRA_PARAMETER_IDS,
  NUTRIENT_IDS,
  RATINGS,
  SOIL_PARAMETERS,
} from '../../data/soilParameters.js';
import { SOURCES } from '../../data/sources.js';
import { mapIds } from '../collections.js';
import { isValidIsoDate } from '../dates.js';
import { AREA_GUNTAS_LIMITS, PLANT_COUNT_LIMITS } from '../dose/area.js';
import { PHOSPHORUS_SOURCES } from '../dose/phosphorusSources.js';
import { MAX_NAME_LENGTH, REPORT_SCHEMA_VERSION } from './reportFormat.js';

const ID = /^[\w-]{1,64}$/;
const MAX_TIMESTAMP = Date.UTC(9999, 0);
const TIMINGS = ['basal', 'top1', 'top2', 'top3', 'top4', 'top5'];

const createRecord = (fields) => object(fields).noUnknown().defined();
const createChoice = (choices) => string().oneOf(choices).defined();
const createBoundedNumber = ({ min, max }) => number().min(min).max(max).defined();
const createPair = (limits) => array(createBoundedNumber(limits).integer()).length(2).defined();

const id = string().matches(ID).defined();
const name = string().min(1).max(MAX_NAME_LENGTH).defined();
const timestamp = createBoundedNumber({ min: 0, max: MAX_TIMESTAMP });
const amount = createBoundedNumber({ min: 0, max: 9_999_999 });
const year = createBoundedNumber({ min: 1, max: 99 }).integer().nullable();
const timing = createChoice(TIMINGS);
const range = createRecord({ min: amount.nullable(), max: amount.nullable() })
  .nullable()
  .test((value) => !value || value.min !== null || value.max !== null);

const lineSchema = createRecord({
  fertilizerId: createChoice(FERTILIZERS.map((fertilizer) => fertilizer.id)),
  timing,
  quantityKg: amount,
  perPlantG: amount.nullable(),
  bags: amount.integer(),
  bagKg: amount.nullable(),
});

const splitSchema = createRecord({
  timing,
  dayRange: createPair({ min: 0, max: 999 }).nullable(),
  monthRange: createPair({ min: 1, max: 12 }).nullable(),
}).test((split) => (split.dayRange === null) !== (split.monthRange === null));

function hasSizeOfMode({ mode, areaGuntas, plantCount }) {
  return (
    (areaGuntas !== null) === (mode === 'area') && (plantCount !== null) === (mode === 'plants')
  );
}

const recommendationSchema = createRecord({
  id,
  reportId: id,
  cropId: string().defined().test(hasCrop),
  ageFromYear: year,
  ageToYear: year,
  mode: createChoice(['area', 'plants']),
  areaGuntas: createBoundedNumber(AREA_GUNTAS_LIMITS).nullable(),
  plantCount: createBoundedNumber(PLANT_COUNT_LIMITS).integer().nullable(),
  phosphorusSourceId: createChoice(PHOSPHORUS_SOURCES.map((source) => source.id)),
  plantsPerHa: amount.nullable(),
  isYearly: boolean().defined(),
  factors: createRecord({ n: amount, p: amount, k: amount }),
  targetN: amount,
  targetP: amount,
  targetK: amount,
  lines: array(lineSchema).min(1).defined(),
  schedule: array(splitSchema).min(1).defined(),
  dayOrigin: createChoice(['sowing', 'bahar']),
  omittedExtraIds: array(createChoice(Object.keys(PARAMETER_ID_BY_EXTRA))).defined(),
  manureKg: amount.nullable(),
  sourceId: createChoice(Object.keys(SOURCES)),
  calcVersion: name,
}).test(hasSizeOfMode);

const nutrientFields = {};
for (const nutrientId of NUTRIENT_IDS) {
  nutrientFields[`${nutrientId}Raw`] = createBoundedNumber(SOIL_PARAMETERS[nutrientId]).nullable();
  nutrientFields[`${nutrientId}Range`] = range;
  nutrientFields[`${nutrientId}Rating`] = createChoice(RATINGS);
}

const statusFields = mapIds(EXTRA_PARAMETER_IDS, (parameterId) =>
  createChoice(Object.values(SOIL_PARAMETERS[parameterId].statuses)).nullable(),
);

/** The stored format of a report. */
export const reportSchema = createRecord({
  schemaVersion: number().oneOf([REPORT_SCHEMA_VERSION]).defined(),
  id,
  createdAt: timestamp,
  updatedAt: timestamp,
  testDate: string()
    .defined()
    .nullable()
    .test((text) => text === null || isValidIsoDate(text)),
  plotName: name,
  farmerName: name.nullable(),
  cardNumber: name.nullable(),
  imageUri: string().defined().nullable(),
  ...nutrientFields,
  nRating: createChoice(RATINGS).nullable(),
  ph: createBoundedNumber(SOIL_PARAMETERS.ph).nullable(),
  phRange: range,
  extraStatuses: createRecord(statusFields),
  source: createChoice(['camera', 'gallery', 'manual']),
  ocrConfidence: createBoundedNumber({ min: 0, max: 1 }).nullable(),
  editedFields: array(createChoice(Object.keys(SOIL_PARAMETERS))).defined(),
  recommendations: array(recommendationSchema).min(1).defined(),
}).strict();
