import * as fc from 'fast-check';
import { CROPS } from '../../src/data/crops.js';
import { RATINGS } from '../../src/data/soilParameters.js';
import { calculateRecommendation } from '../../src/domain/dose/calculateRecommendation.js';
import { PHOSPHORUS_SOURCES } from '../../src/domain/dose/phosphorusSources.js';

export const MEDIUM_SOIL_TEST = {
  ocRating: 'medium',
  nRating: 'medium',
  pRating: 'medium',
  kRating: 'medium',
  ph: null,
  phRange: null,
  testDate: null,
  extraStatuses: {},
};

/** Returns the selection of one hectare with DAP, or of `plantCount` plants where that is given. */
export function createSelection(cropId, overrides = {}) {
  const size = overrides.plantCount
    ? { mode: 'plants', areaGuntas: null }
    : { mode: 'area', areaGuntas: 98.84, plantCount: null };
  return { cropId, ageFromYear: null, phosphorusSourceId: 'dap', ...size, ...overrides };
}

export function calculateDose(cropId, selectionOverrides, soilOverrides) {
  return calculateRecommendation(
    { ...MEDIUM_SOIL_TEST, ...soilOverrides },
    createSelection(cropId, selectionOverrides),
  );
}

const rating = fc.constantFrom(...RATINGS);
const ratings = fc.record({ nRating: rating, pRating: rating, kRating: rating });
const area = fc.record({ areaGuntas: fc.integer({ min: 50, max: 400_000 }).map((n) => n / 100) });
const plants = fc.record({ plantCount: fc.integer({ min: 1, max: 100_000 }) });

/** Calls `check(recommendation, soilTest)` for every crop and source, on seeded ratings and sizes. */
export function checkEveryDose(check) {
  for (const [seed, crop] of CROPS.entries()) {
    const size = crop.perPlantN === null ? area : fc.oneof(area, plants);
    const ages = crop.ageBands.length > 0 ? crop.ageBands.map((band) => band.fromYear) : [null];
    const property = fc.property(
      ratings,
      size,
      fc.constantFrom(...ages),
      (soil, sizeFields, ageFromYear) => {
        for (const { id: phosphorusSourceId } of PHOSPHORUS_SOURCES) {
          const selection = { ...sizeFields, ageFromYear, phosphorusSourceId };
          check(calculateDose(crop.id, selection, soil), { ...MEDIUM_SOIL_TEST, ...soil });
        }
      },
    );
    fc.assert(property, { seed, numRuns: 8 });
  }
}
