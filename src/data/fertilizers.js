import fertilizers from './fertilizers.json' with { type: 'json' };

export const FERTILIZERS = fertilizers;

const fertilizersById = new Map(FERTILIZERS.map((fertilizer) => [fertilizer.id, fertilizer]));

export function getFertilizer(fertilizerId) {
  const fertilizer = fertilizersById.get(fertilizerId);
  if (!fertilizer) throw new RangeError(`Unknown fertilizerId: ${fertilizerId}`);
  return fertilizer;
}

/** The soil parameter that each micronutrient product corrects. */
export const PARAMETER_ID_BY_EXTRA = { zinc_sulphate: 'zn', borax: 'b', ferrous_sulphate: 'fe' };

/** The phosphorus sources that also supply sulphur. */
export const SULPHUR_SOURCE_IDS = ['ssp', 'npk_20_20_0_13'];
