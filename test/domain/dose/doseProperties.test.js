import { getFertilizer } from '../../../src/data/fertilizers.js';
import { createNutrientPlan } from '../../../src/domain/dose/nutrientPlan.js';
import { getPurchases } from '../../../src/domain/dose/purchases.js';
import { getLineFigure } from '../../../src/domain/dose/quantity.js';
import { checkEveryDose } from '../../support/doseInputs.js';

function getDisplayedGrams(lineOrPurchase) {
  const { numberText, unit } = getLineFigure(lineOrPurchase);
  return Math.round(Number(numberText) * (unit === 'kg' ? 1000 : 1));
}

/** Returns the supply of one nutrient: in grams per plant, or in kg for an area. */
function getSupply(purchases, nutrientId) {
  let supply = 0;
  for (const { fertilizerId, perPlantG, quantityKg } of purchases) {
    supply += ((perPlantG ?? quantityKg) * getFertilizer(fertilizerId)[`${nutrientId}Pct`]) / 100;
  }
  return supply;
}

test('no quantity is negative or non-finite', () => {
  checkEveryDose(({ lines, targetN, targetP, targetK }) => {
    const quantities = [
      targetN,
      targetP,
      targetK,
      ...lines.flatMap((line) => [line.quantityKg, line.bags]),
    ];
    expect(quantities.filter((quantity) => !Number.isFinite(quantity) || quantity < 0)).toEqual([]);
  });
});

test('the displayed splits sum to the displayed total', () => {
  checkEveryDose((recommendation) => {
    for (const purchase of getPurchases(recommendation)) {
      const lines = recommendation.lines.filter(
        (line) => line.fertilizerId === purchase.fertilizerId,
      );
      expect(lines.reduce((sum, line) => sum + getDisplayedGrams(line), 0)).toBe(
        getDisplayedGrams(purchase),
      );
    }
  });
});

test.each(['n', 'p', 'k'])(
  'the %s supply is its target, or what the phosphorus source alone gives',
  (nutrientId) => {
    checkEveryDose((recommendation, soilTest) => {
      const target = createNutrientPlan(soilTest, recommendation).targets[nutrientId];
      const purchases = getPurchases(recommendation);
      const source = purchases.filter(
        ({ fertilizerId }) => fertilizerId === recommendation.phosphorusSourceId,
      );
      const expected =
        nutrientId === 'p' ? target : Math.max(target, getSupply(source, nutrientId));
      const roundingTolerance = recommendation.mode === 'plants' ? 0.5 : 0.05;

      expect(Math.abs(getSupply(purchases, nutrientId) - expected)).toBeLessThan(roundingTolerance);
    });
  },
);

test('the bags are the fewest that cover the quantity', () => {
  checkEveryDose((recommendation) => {
    const baggedPurchases = getPurchases(recommendation).filter(({ bagKg }) => bagKg !== null);
    for (const { bags, bagKg, quantityKg } of baggedPurchases) {
      expect(bags).toBe(Math.ceil(quantityKg / bagKg));
    }
  });
});
