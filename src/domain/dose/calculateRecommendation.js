import { getFertilizer, PARAMETER_ID_BY_EXTRA } from '../../data/fertilizers.js';
import { isPerennial } from '../crop/species.js';
import { roundToDecimals } from '../numbers.js';
import { convertNutrientsToProducts } from './convertNutrientsToProducts.js';
import { createNutrientPlan } from './nutrientPlan.js';
import { countBags, getKgDecimalCount, GRAMS_PER_KG, KG_PER_TONNE, roundKg } from './quantity.js';

/** Increase this when a table or a rule changes any result. */
const CALC_VERSION = '1';

/** Returns the ids of the extras that `soilTest` makes unnecessary. */
export function getUnneededExtraIds({ extraStatuses }) {
  return Object.keys(PARAMETER_ID_BY_EXTRA).filter(
    (fertilizerId) => extraStatuses[PARAMETER_ID_BY_EXTRA[fertilizerId]] === 'sufficient',
  );
}

/** Returns, by fertilizer id, the unrounded quantity applied up to each split. */
function getCumulativeQuantities(plan, phosphorusSourceId, extras) {
  const productsBySplit = plan.cumulativeTargets.map((nutrients) =>
    convertNutrientsToProducts(nutrients, phosphorusSourceId),
  );
  const quantities = {};
  for (const fertilizerId of Object.keys(productsBySplit[0])) {
    quantities[fertilizerId] = productsBySplit.map((products) => products[fertilizerId]);
  }

  const { splits } = plan.crop;
  for (const extra of extras) {
    const quantity = plan.hectares === null ? extra.gPerPlant : extra.kgPerHa * plan.hectares;
    const splitIndex = splits.findIndex((split) => split.timing === extra.timing);
    quantities[extra.fertilizerId] = splits.map((_, index) => (index < splitIndex ? 0 : quantity));
  }
  return quantities;
}

/**
 * Returns the lines of one fertilizer. Each is a difference of rounded cumulative figures, so the
 * quantities and the bags sum to their totals. An unneeded fertilizer keeps one line of zero.
 */
function createLines(fertilizerId, cumulativeQuantities, splits, plantCount) {
  const { bagKg } = getFertilizer(fertilizerId);
  const isPerPlant = plantCount !== null;
  const decimalCount = isPerPlant ? 0 : getKgDecimalCount(Math.max(...cumulativeQuantities));
  const toKg = (quantity) => (isPerPlant ? (quantity * plantCount) / GRAMS_PER_KG : quantity);

  const totals = cumulativeQuantities.map((total) => roundToDecimals(total, decimalCount));
  const lines = totals.map((total, index) => {
    const previousTotal = totals[index - 1] ?? 0;
    const quantity = roundToDecimals(total - previousTotal, decimalCount);
    return {
      fertilizerId,
      timing: splits[index].timing,
      quantityKg: toKg(quantity),
      perPlantG: isPerPlant ? quantity : null,
      bags: countBags(toKg(total), bagKg) - countBags(toKg(previousTotal), bagKg),
      bagKg,
    };
  });
  const nonZeroLines = lines.filter((line) => line.quantityKg !== 0);
  return nonZeroLines.length > 0 ? nonZeroLines : [lines[0]];
}

function getManureKg({ crop, hectares }, plantCount) {
  if (hectares === null) return crop.manureKgPerPlant && crop.manureKgPerPlant * plantCount;
  return crop.manureTonnesPerHa && Math.round(crop.manureTonnesPerHa * KG_PER_TONNE * hectares);
}

/**
 * Returns the recommendation for `selection` on `soilTest`. It is a snapshot: displaying it takes
 * only names from the crop and fertilizer tables.
 *
 * `selection` is `{ cropId, ageFromYear, mode, areaGuntas, plantCount, phosphorusSourceId }`, with
 * null for each field that does not apply.
 */
export function calculateRecommendation(soilTest, selection) {
  const { plantCount, phosphorusSourceId } = selection;
  const plan = createNutrientPlan(soilTest, selection);
  const { crop, ageBand, targets } = plan;

  // The table's extras and manure are adult amounts.
  const isAdult = ageBand === null || ageBand.toYear === null;
  const extras = isAdult ? crop.extras : [];
  const unneededIds = getUnneededExtraIds(soilTest);
  const isUnneeded = (extra) => unneededIds.includes(extra.fertilizerId);
  const neededExtras = extras.filter((extra) => !isUnneeded(extra));

  const quantities = getCumulativeQuantities(plan, phosphorusSourceId, neededExtras);
  const targetScale = plantCount === null ? 1 : plantCount / GRAMS_PER_KG;

  return {
    ...selection,
    ageToYear: ageBand?.toYear ?? null,
    plantsPerHa: plantCount === null ? crop.plantsPerHa : null,
    isYearly: isPerennial(crop),
    factors: plan.factors,
    targetN: roundKg(targets.n * targetScale),
    targetP: roundKg(targets.p * targetScale),
    targetK: roundKg(targets.k * targetScale),
    lines: Object.entries(quantities).flatMap(([fertilizerId, cumulativeQuantities]) =>
      createLines(fertilizerId, cumulativeQuantities, crop.splits, plantCount),
    ),
    schedule: crop.splits.map(({ timing, dayRange, monthRange }) => ({
      timing,
      dayRange,
      monthRange,
    })),
    dayOrigin: crop.dayOrigin ?? 'sowing',
    omittedExtraIds: extras.filter(isUnneeded).map((extra) => extra.fertilizerId),
    manureKg: isAdult ? getManureKg(plan, plantCount) : null,
    sourceId: crop.doseSourceIds[0],
    calcVersion: CALC_VERSION,
  };
}

/** Returns the `selection` from which `recommendation` was calculated. */
export function getSelection(recommendation) {
  const { cropId, ageFromYear, mode, areaGuntas, plantCount, phosphorusSourceId } = recommendation;
  return { cropId, ageFromYear, mode, areaGuntas, plantCount, phosphorusSourceId };
}
