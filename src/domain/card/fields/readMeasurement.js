import { isMajority } from '../collections.js';
import { readNumber } from './readNumber.js';
import { readRange, repairClass } from './readRange.js';

const MIN_RANGE_PEER_COUNT = 3;

/** Returns `{ value, range, doubts }` in the printed unit, or null when the entry has neither. */
export function readMeasurement(entry) {
  const { label, quantity, peers } = entry;
  if (!quantity) return null;
  if (quantity.range) return readRange(label.parameterId, quantity);

  const number = readNumber(entry);
  const repairedClass = repairClass(label.parameterId, quantity);
  const isAmongRanges =
    peers.length >= MIN_RANGE_PEER_COUNT && isMajority(peers, (peer) => peer.quantity.range);
  if (!isAmongRanges || !number) return number ?? repairedClass;

  // Among ranges, a number is probably a range that lost its sign, its dash or one bound.
  return repairedClass ?? { ...number, doubts: ['implausibleValue'] };
}
