import { FERTILIZERS } from '../../data/fertilizers.js';
import { DEFAULT_PHOSPHORUS_SOURCE_ID } from './convertNutrientsToProducts.js';
import { createNutrientPlan } from './nutrientPlan.js';

/** The N or K₂O that a complex may supply ahead of plan, as a share of the season's target. */
const MAX_EXCESS_SHARE = 0.25;

/** Keeps an excess of exactly `MAX_EXCESS_SHARE` suitable at every area. */
const FLOAT_TOLERANCE = 1e-9;

export const PHOSPHORUS_SOURCES = FERTILIZERS.filter((fertilizer) => fertilizer.pPct > 0);

function isWithinPlan(source, { targets, cumulativeTargets }) {
  return cumulativeTargets.every((planned) => {
    const excessN = (planned.p * source.nPct) / source.pPct - planned.n;
    const excessK = (planned.p * source.kPct) / source.pPct - planned.k;
    return (
      excessN <= targets.n * MAX_EXCESS_SHARE + FLOAT_TOLERANCE &&
      excessK <= targets.k * MAX_EXCESS_SHARE + FLOAT_TOLERANCE
    );
  });
}

/** Returns the id of DAP, then the ids of the products that can replace it for `selection`. */
export function getSuitablePhosphorusSourceIds(soilTest, selection) {
  const plan = createNutrientPlan(soilTest, selection);
  return PHOSPHORUS_SOURCES.filter(
    (source) => source.id === DEFAULT_PHOSPHORUS_SOURCE_ID || isWithinPlan(source, plan),
  ).map((source) => source.id);
}
