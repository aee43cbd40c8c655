import { roundKg } from './quantity.js';

/** Below this share of a bag, loose fertilizer is enough. */
const LOOSE_BAG_SHARE = 0.5;

function sumField(lines, fieldName) {
  return lines.reduce((total, line) => total + line[fieldName], 0);
}

function createPurchase(lines) {
  const { fertilizerId, bagKg, perPlantG } = lines[0];
  const quantityKg = roundKg(sumField(lines, 'quantityKg'));
  return {
    fertilizerId,
    quantityKg,
    perPlantG: perPlantG === null ? null : sumField(lines, 'perPlantG'),
    bags: sumField(lines, 'bags'),
    bagKg,
    isLoose: bagKg !== null && quantityKg > 0 && quantityKg < bagKg * LOOSE_BAG_SHARE,
  };
}

/** Returns what to buy: the totals of each fertilizer in `recommendation`. */
export function getPurchases({ lines }) {
  const fertilizerIds = [...new Set(lines.map((line) => line.fertilizerId))];
  return fertilizerIds.map((id) =>
    createPurchase(lines.filter((line) => line.fertilizerId === id)),
  );
}

/** Returns when to apply: each split of `recommendation` that has a quantity, with its lines. */
export function getApplications({ schedule, lines }) {
  return schedule
    .map((split) => ({
      ...split,
      lines: lines.filter((line) => line.timing === split.timing && line.quantityKg > 0),
    }))
    .filter((application) => application.lines.length > 0);
}
