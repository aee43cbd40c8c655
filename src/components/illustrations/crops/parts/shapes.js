import { placeShape } from './geometry.js';

const SEED_PLACEMENTS = [
  [0, -6.5, 75],
  [-7, 4.5, -35],
  [7, 4.5, 40],
];

/** The blunt-ended seed of greengram and blackgram. */
export const OBLONG_SEED =
  'M0 -6.5C4 -6.5 5 -4 5 0C5 4 4 6.5 0 6.5C-4 6.5 -5 4 -5 0C-5 -4 -4 -6.5 0 -6.5Z';

/** Returns the paths of a `SeedPile`. `markShape` is the hilum or the highlight of one seed. */
export function createSeedPile(seedShape, markShape) {
  return {
    seeds: placeShape(seedShape, SEED_PLACEMENTS),
    marks: placeShape(markShape, SEED_PLACEMENTS),
  };
}

/** Returns two copies of `shape`, rotated by `angle` degrees to the left and to the right. */
export function createOppositePair(shape, angle) {
  return placeShape(shape, [
    [0, 0, -angle],
    [0, 0, angle],
  ]);
}
