import { getCrop } from '../../data/crops.js';

export function getCropClipIds(cropId) {
  const { speciesId, variantKn } = getCrop(cropId);
  return variantKn ? [`crop_${speciesId}`, `variant_${cropId}`] : [`crop_${speciesId}`];
}

export function getAgeClipIds(fromYear, toYear) {
  if (fromYear === null) return [];
  if (toYear === null) return [`ordinal_${fromYear}`, 'year_and_later'];
  if (toYear === fromYear) return [`ordinal_${fromYear}`, 'year'];
  return [`ordinal_${fromYear}`, 'year_to', `ordinal_${toYear}`, 'year'];
}

/** Returns the clips that name the latest choice in a crop form and ask for the next one. */
export function getCropPromptClipIds({ speciesId, cropId, ageFromYear, mode }) {
  if (cropId === null) return [`crop_${speciesId}`, 'prompt_variant'];
  const { ageBands } = getCrop(cropId);
  if (ageBands.length === 0) return [...getCropClipIds(cropId), `prompt_${mode}`];

  const ageBand = ageBands.find((band) => band.fromYear === ageFromYear);
  if (!ageBand) return [...getCropClipIds(cropId), 'prompt_age'];
  return [...getAgeClipIds(ageBand.fromYear, ageBand.toYear), `prompt_${mode}`];
}
