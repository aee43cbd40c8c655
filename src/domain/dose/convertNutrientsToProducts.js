import { getFertilizer } from '../../data/fertilizers.js';

export const DEFAULT_PHOSPHORUS_SOURCE_ID = 'dap';

/**
 * Returns the unrounded quantity of each product that supplies `n` (N), `p` (P₂O₅) and `k` (K₂O),
 * by fertilizer id and in the unit of the input. The phosphorus source is sized by `p`; urea and
 * MOP supply what it leaves of `n` and `k`.
 */
export function convertNutrientsToProducts(
  { n, p, k },
  phosphorusSourceId = DEFAULT_PHOSPHORUS_SOURCE_ID,
) {
  const source = getFertilizer(phosphorusSourceId);
  if (source.pPct === 0) {
    throw new RangeError(`phosphorusSourceId ${phosphorusSourceId} contains no phosphorus`);
  }
  const sourceQuantity = (p * 100) / source.pPct;
  const remainingN = Math.max(0, n - (sourceQuantity * source.nPct) / 100);
  const remainingK = Math.max(0, k - (sourceQuantity * source.kPct) / 100);
  return {
    urea: (remainingN * 100) / getFertilizer('urea').nPct,
    [phosphorusSourceId]: sourceQuantity,
    mop: (remainingK * 100) / getFertilizer('mop').kPct,
  };
}
