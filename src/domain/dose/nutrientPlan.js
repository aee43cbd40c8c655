import { getCrop } from '../../data/crops.js';
import { hasPerPlantDose } from '../crop/species.js';
import { GUNTAS_PER_HECTARE } from './area.js';
import { GRAMS_PER_KG } from './quantity.js';

const FACTOR_BY_RATING = { low: 1.25, medium: 1, high: 0.75 };

/** Returns the multiplier of each nutrient. Without a nitrogen rating, N follows organic carbon. */
export function getDoseFactors({ ocRating, nRating, pRating, kRating }) {
  return {
    n: FACTOR_BY_RATING[nRating ?? ocRating],
    p: FACTOR_BY_RATING[pRating],
    k: FACTOR_BY_RATING[kRating],
  };
}

function getAgeBand(crop, ageFromYear) {
  if (crop.ageBands.length === 0) return null;
  const ageBand = crop.ageBands.find((band) => band.fromYear === ageFromYear);
  if (!ageBand) throw new RangeError(`Crop ${crop.id} has no band for ageFromYear ${ageFromYear}`);
  return ageBand;
}

function scaleNutrients([n, p, k], scale) {
  return { n: n * scale, p: p * scale, k: k * scale };
}

function getMediumSoilDose(crop, ageBand, hectares) {
  if (!hasPerPlantDose(crop)) return scaleNutrients([crop.baseN, crop.baseP, crop.baseK], hectares);
  const { perPlantN, perPlantP, perPlantK } = ageBand ?? crop;
  const scale = hectares === null ? 1 : (hectares * crop.plantsPerHa) / GRAMS_PER_KG;
  return scaleNutrients([perPlantN, perPlantP, perPlantK], scale);
}

function accumulateSplits(splits, targets) {
  let total = { n: 0, p: 0, k: 0 };
  return splits.map(({ nShare, pShare, kShare }) => {
    total = {
      n: total.n + targets.n * nShare,
      p: total.p + targets.p * pShare,
      k: total.k + targets.k * kShare,
    };
    return total;
  });
}

/**
 * Returns the unrounded nutrients that `selection` needs on `soilTest`: the season's `targets`,
 * and `cumulativeTargets` up to each split. They are in kg for an area. For a plant count they are
 * in grams per plant, and `hectares` is null.
 */
export function createNutrientPlan(soilTest, selection) {
  const crop = getCrop(selection.cropId);
  const ageBand = getAgeBand(crop, selection.ageFromYear);
  const hectares = selection.mode === 'area' ? selection.areaGuntas / GUNTAS_PER_HECTARE : null;
  const dose = getMediumSoilDose(crop, ageBand, hectares);
  const factors = getDoseFactors(soilTest);
  const targets = { n: dose.n * factors.n, p: dose.p * factors.p, k: dose.k * factors.k };
  const cumulativeTargets = accumulateSplits(crop.splits, targets);
  return { crop, ageBand, hectares, factors, targets, cumulativeTargets };
}
