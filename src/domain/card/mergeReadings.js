import { NUTRIENT_IDS } from '../../data/soilParameters.js';
import { mapIds } from '../collections.js';
import { parseNumber } from '../numbers.js';
import { assessConfidence } from './fields/uncertainty.js';

/** A field with one of these reasons has no number that could contradict another reading. */
const UNRELIABLE_REASONS = ['implausibleValue', 'ratingOnly'];
/** A unit, a rating word or a second sample that one recognition missed is printed all the same. */
const EVIDENCE_REASONS = [
  'convertedFromAcre',
  'convertedFromElement',
  'ratingConflict',
  'ratingOnly',
  'misalignedValue',
];

/** Returns whether a second recognition could change the dose. A printed class confirms itself. */
export function needsSecondReading({ fields }) {
  return NUTRIENT_IDS.some((id) => !fields[id]?.range || fields[id].uncertainty);
}

function selectMoreConfident(first, second) {
  if (!first || !second) return first ?? second;
  return second.confidence > first.confidence ? second : first;
}

const getReason = (field) => field.uncertainty?.reason;

function hasEvidenceAgainst(field, number) {
  if (!EVIDENCE_REASONS.includes(getReason(field))) return false;
  return parseNumber(field.uncertainty.printedText ?? '') === number;
}

function mergeFields(first, second) {
  const best = selectMoreConfident(first, second);
  const other = best === first ? second : first;
  if (!other || best.value === null) return best;
  if (hasEvidenceAgainst(other, best.value)) return other;

  const isContradicted =
    other.value !== best.value && !UNRELIABLE_REASONS.includes(getReason(other));
  if (!isContradicted || best.uncertainty) return best;

  const { confidence, reason } = assessConfidence(['repairedValue'], false);
  return {
    ...best,
    confidence,
    uncertainty: { reason, printedText: String(best.value), printedRating: null },
  };
}

function mergeExtras(first, second) {
  const best = selectMoreConfident(first, second);
  if (!first || !second || first.status === second.status) return best;
  return { ...best, confidence: assessConfidence(['repairedValue'], false).confidence };
}

function mergeById(first, second, merge) {
  return mapIds(Object.keys(first), (id) => merge(first[id], second[id]));
}

/**
 * Combines two readings of one card. Each fills the other's gaps, and a number on which they
 * disagree becomes uncertain, which is the only evidence of a digit misread as another digit.
 */
export function mergeReadings(first, second) {
  const fields = mergeById(first.fields, second.fields, mergeFields);
  const unreadReasons = { ...first.unreadReasons, ...second.unreadReasons };
  for (const id of Object.keys(unreadReasons)) {
    // A number in the other reading means that it missed the unit.
    if (fields[id] && getReason(fields[id]) === 'ratingOnly') delete unreadReasons[id];
    else fields[id] = null;
  }
  return {
    fields,
    extras: mergeById(first.extras, second.extras, mergeExtras),
    unreadReasons,
    testDate: first.testDate ?? second.testDate,
    cardNumber: first.cardNumber ?? second.cardNumber,
  };
}
