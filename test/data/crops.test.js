import { CROPS } from '../../src/data/crops.js';
import { FERTILIZERS } from '../../src/data/fertilizers.js';
import { SOURCES } from '../../src/data/sources.js';
import { getSpecies } from '../../src/domain/crop/species.js';

const sumShares = (crop, name) => crop.splits.reduce((sum, split) => sum + split[name], 0);
const getAgeLimits = (crop) => crop.ageBands.map((band) => band.fromYear).join();

const CROP_RULES = {
  'has both names': (crop) => /[a-z]/.test(crop.nameEn) && /\p{Script=Kannada}/u.test(crop.nameKn),
  'has its variant in both languages or in neither': (crop) =>
    (crop.variantEn === null) === (crop.variantKn === null),
  'cites only known sources': (crop) =>
    [...crop.doseSourceIds, ...crop.scheduleSourceIds].every((id) => id in SOURCES),
  'has a first source with a Kannada title': (crop) => SOURCES[crop.doseSourceIds[0]].shortTitleKn,
  'has shares that sum to 1': (crop) =>
    ['nShare', 'pShare', 'kShare'].every((name) => Math.abs(sumShares(crop, name) - 1) < 1e-9),
  'has days or months for each split': (crop) =>
    crop.splits.every((split) => (split.dayRange === null) !== (split.monthRange === null)),
  'has contiguous age bands from year 1': ({ ageBands }) =>
    ageBands.every((band, index) => band.fromYear === (ageBands[index - 1]?.toYear ?? 0) + 1),
  'has an open last age band': ({ ageBands }) =>
    ageBands.length === 0 || ageBands.at(-1).toYear === null,
  'shares its age bands with its species': (crop) =>
    getAgeLimits(crop) === getAgeLimits(getSpecies(crop.speciesId).crops[0]),
  'applies each extra at one of its splits': ({ extras, splits }) =>
    extras.every((extra) => splits.some((split) => split.timing === extra.timing)),
};

test.each(Object.entries(CROP_RULES))('every crop %s', (_, isValid) => {
  expect(CROPS.filter((crop) => !isValid(crop)).map((crop) => crop.id)).toEqual([]);
});

test.each([
  ['crop', CROPS],
  ['fertilizer', FERTILIZERS],
])('%s ids are unique', (_, rows) => {
  expect(new Set(rows.map((row) => row.id)).size).toBe(rows.length);
});
