import { findMinBy } from '../collections.js';

/** Each is below `CONFIDENCE_THRESHOLD`. A field reports its doubt with the lowest confidence. */
const CONFIDENCE_BY_DOUBT = {
  implausibleValue: 0.35,
  ratingConflict: 0.4,
  ratingOnly: 0.45,
  convertedFromAcre: 0.5,
  convertedFromElement: 0.52,
  repairedValue: 0.55,
  misalignedValue: 0.6,
  weakLabel: 0.65,
};

const UNCONFIRMED_CONFIDENCE = 0.85;
const CONFIRMED_CONFIDENCE = 0.95;

/**
 * Returns `{ confidence, reason }`, where `reason` is the gravest of `doubts` or null.
 * `isConfirmed` says that the value is a printed class or agrees with the card's rating word.
 */
export function assessDoubts(doubts, isConfirmed) {
  const reason = findMinBy(doubts, (doubt) => CONFIDENCE_BY_DOUBT[doubt]);
  if (reason) return { confidence: CONFIDENCE_BY_DOUBT[reason], reason };
  return { confidence: isConfirmed ? CONFIRMED_CONFIDENCE : UNCONFIRMED_CONFIDENCE, reason };
}
