import { createHash } from 'node:crypto';

const UINT32_COUNT = 2 ** 32;

/** Returns a pseudorandom source whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawNumber(min, max) {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}:${drawCount}`).digest();
    return min + (digest.readUInt32BE() / UINT32_COUNT) * (max - min);
  }

  /** Both `min` and `max` are possible results. */
  function drawInteger(min, max) {
    return Math.floor(drawNumber(min, max + 1));
  }

  function drawBoolean(probability = 0.5) {
    return drawNumber(0, 1) < probability;
  }

  function drawItem(items) {
    return items[drawInteger(0, items.length - 1)];
  }

  function shuffleItems(items) {
    const shuffled = [];
    for (const item of items) shuffled.splice(drawInteger(0, shuffled.length), 0, item);
    return shuffled;
  }

  return { drawNumber, drawInteger, drawBoolean, drawItem, shuffleItems };
}
