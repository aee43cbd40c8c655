import { CROPS } from '../../data/crops.js';
import { normalizeText } from '../text.js';

const WORD_SEPARATOR = /[ -]/g;

/** `red gram`, `red-gram` and `redgram` are the same name. */
function toSearchKey(text) {
  return normalizeText(text).replace(WORD_SEPARATOR, '');
}

function createSpecies(id) {
  const crops = CROPS.filter((crop) => crop.speciesId === id);
  const { nameEn, nameKn, category } = crops[0];
  const names = [nameEn, nameKn, ...crops.flatMap((crop) => crop.aliases)];
  return { id, nameEn, nameKn, category, crops, searchKeys: names.map(toSearchKey) };
}

export const SPECIES = [...new Set(CROPS.map((crop) => crop.speciesId))].map(createSpecies);

export function getSpecies(speciesId) {
  return SPECIES.find((species) => species.id === speciesId);
}

/** Returns the species with a name or alias that contains `query`. A null `category` is any. */
export function searchSpecies(query, category) {
  const queryKey = toSearchKey(query);
  return SPECIES.filter(
    (species) =>
      (category === null || species.category === category) &&
      species.searchKeys.some((key) => key.includes(queryKey)),
  );
}

export function hasPerPlantDose(crop) {
  return crop.perPlantN !== null;
}

export function isPerennial(crop) {
  return hasPerPlantDose(crop) || crop.splits[0].monthRange !== null;
}
