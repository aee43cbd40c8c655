import { findMinBy } from '../../collections.js';

/** Each is below `CONFIDENCE_THRESHOLD`. A field reports its reason with the lowest confidence. */
const CONFIDENCE_BY_REASON = {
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
 * Returns `{ confidence, reason }`, where `reason` is the lowest-confidence one of `uncertainties` or null.
 * `isConfirmed` says that the value is a printed class or agrees with the card's rating word.
 */
export function assessConfidence(uncertainties, isConfirmed) {
  const reason = findMinBy(uncertainties, (name) => CONFIDENCE_BY_REASON[name]);
  if (reason) return { confidence: CONFIDENCE_BY_REASON[reason], reason };
  return { confidence: isConfirmed ? CONFIRMED_CONFIDENCE : UNCONFIRMED_CONFIDENCE, reason };
}
