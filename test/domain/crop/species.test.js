import { searchSpecies } from '../../../src/domain/crop/species.js';

test.each([
  [' RAGI ', 'ragi'],
  ['ಅಡಿಕೆ', 'arecanut'],
  ['supari', 'arecanut'],
  ['red gram', 'redgram'],
])('the search %j finds %s', (query, expected) => {
  expect(searchSpecies(query, null).map((species) => species.id)).toEqual([expected]);
});

test('an empty search lists all 51 species', () => {
  expect(searchSpecies('', null)).toHaveLength(51);
});
