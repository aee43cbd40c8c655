import crops from './crops.json' with { type: 'json' };

/** One row per variant of a species. Saved reports refer to rows by id, so an id is permanent. */
export const CROPS = crops;

export const CROP_CATEGORIES = [...new Set(CROPS.map((crop) => crop.category))];

const cropsById = new Map(CROPS.map((crop) => [crop.id, crop]));

export function hasCrop(cropId) {
  return cropsById.has(cropId);
}

export function getCrop(cropId) {
  if (!hasCrop(cropId)) throw new RangeError(`Unknown cropId: ${cropId}`);
  return cropsById.get(cropId);
}
