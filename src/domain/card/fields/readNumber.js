import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { getRating } from '../../soil/rating.js';
import { getMedian, isMajority } from '../../collections.js';
import { hasToken } from '../tokens/tokenize.js';
import { findPrintedRating } from './ratingWord.js';

const INTEGER = /^\d+$/;
/** `035`: no card pads a value with a zero, so a decimal point followed it. */
const ZERO_LED_INTEGER = /^0\d+$/;
const DECIMALS = /\.(\d+)$/;
const DIGIT_GROUP = /,\d{3}$/;

const FRACTIONAL_IDS = ['oc', 'ph'];
const MIN_PEER_COUNT = 2;
const MAX_USUAL_DECIMAL_COUNT = 2;

/** A zero stands for a test that was not done. */
function isValid(parameterId, value) {
  const { min = 0, max = Infinity } = SOIL_PARAMETERS[parameterId];
  return value > 0 && value >= min && value <= max;
}

function isTypical(parameterId, value) {
  const { typicalMin = 0, typicalMax } = SOIL_PARAMETERS[parameterId];
  return value > 0 && value >= typicalMin && value <= typicalMax;
}

const countPrintedDecimals = ({ quantity }) => DECIMALS.exec(quantity.text)?.[1].length ?? 0;

/** Returns the integer with the decimal count of its column, if that makes it typical. */
function restoreDecimalPoint(entry) {
  const decimalCounts = entry.peers.map(countPrintedDecimals).filter((count) => count > 0);
  const decimalCount = getMedian(decimalCounts);
  const isUniform = isMajority(decimalCounts, (count) => count === decimalCount);
  if (decimalCounts.length < MIN_PEER_COUNT || !isUniform) return null;

  const { parameterId } = entry.label;
  const value = entry.quantity.value / 10 ** decimalCount;
  const printedRating = findPrintedRating(entry);
  const isSupported = printedRating
    ? getRating(parameterId, value) === printedRating
    : !isValid(parameterId, entry.quantity.value);
  return isSupported && isTypical(parameterId, value) ? value : null;
}

/** Returns whether an integer stands where a decimal is expected. */
function lacksDecimals(entry) {
  const { parameterId } = entry.label;
  if (FRACTIONAL_IDS.includes(parameterId)) return true;
  if (hasToken(entry, 'rating')) return false;

  const { unit } = SOIL_PARAMETERS[parameterId];
  const peers = entry.peers.filter(({ label }) => SOIL_PARAMETERS[label.parameterId].unit === unit);
  return peers.length >= MIN_PEER_COUNT && isMajority(peers, countPrintedDecimals);
}

/** A third decimal that no other row has is probably a table rule or a doubled digit. */
function hasExtraDecimal(entry) {
  const isLong = (other) => countPrintedDecimals(other) > MAX_USUAL_DECIMAL_COUNT;
  return isLong(entry) && !entry.peers.some(isLong);
}

/** Matches either part of `1 20.5`. */
function isSplitNumber({ cell, index, text }, peers) {
  return [cell.tokens[index - 1], cell.tokens[index + 1]].some(
    (neighbour) =>
      neighbour?.type === 'quantity' &&
      !neighbour.range &&
      !neighbour.isBracketed &&
      (INTEGER.test(text) || INTEGER.test(neighbour.text)) &&
      peers.every((peer) => peer.quantity !== neighbour),
  );
}

const createNumber = (value, ...uncertainties) => ({ value, range: null, uncertainties });

/** Returns `{ value, range: null, uncertainties }` for an entry's number, or null when it is unusable. */
export function readNumber(entry) {
  const { parameterId } = entry.label;
  const { value, text, isRepaired } = entry.quantity;
  const isInteger = INTEGER.test(text);

  if (ZERO_LED_INTEGER.test(text)) {
    const fraction = Number(`0.${text.slice(1)}`);
    return isTypical(parameterId, fraction) ? createNumber(fraction, 'repairedValue') : null;
  }
  if (!isTypical(parameterId, value)) {
    const restored = isInteger ? restoreDecimalPoint(entry) : null;
    if (restored !== null) return createNumber(restored, 'repairedValue');
    if (!isValid(parameterId, value)) return null;
    if (!DIGIT_GROUP.test(text)) return createNumber(value, 'implausibleValue');
  }
  const isSuspect = isInteger ? lacksDecimals(entry) : hasExtraDecimal(entry);
  if (isSuspect || isSplitNumber(entry.quantity, entry.peers)) {
    return createNumber(value, 'implausibleValue');
  }
  return isRepaired ? createNumber(value, 'repairedValue') : createNumber(value);
}
