import { delay } from './delay.js';

/**
 * Calls `processBatch(batch, startIndex)` on consecutive slices of `items`. Between slices it
 * yields to the event loop, so that the screen redraws and answers taps.
 */
export async function runInBatches(items, batchSize, processBatch) {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await delay(0);
    await processBatch(items.slice(startIndex, startIndex + batchSize), startIndex);
  }
}
