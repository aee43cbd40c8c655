import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { isMajority } from '../../collections.js';
import { readNumber } from './readNumber.js';
import { readRange, repairClass } from './readRange.js';

const MIN_RANGE_PEER_COUNT = 3;
const MIN_DAMAGED_PEER_COUNT = 2;
const MIN_DAMAGED_PEER_SHARE = 1 / 3;

/** Printed units that are accepted in place of a parameter's own. */
const ALTERNATIVE_UNITS = { 'kg/ha': 'kg/acre', '%': '% by weight' };

const hasRange = ({ quantity }) => quantity.range !== null;
const hasNumber = ({ quantity }) => quantity.range === null;

function hasUsableUnit({ label, unit }) {
  const ownUnit = SOIL_PARAMETERS[label.parameterId].unit;
  return [null, ownUnit, ALTERNATIVE_UNITS[ownUnit]].includes(unit);
}

/** A range that lost its dash is one number or two. */
function repairNumberToClass({ label, tokens, quantity }) {
  const next = tokens[tokens.indexOf(quantity) + 1];
  const joinedClass =
    next?.type === 'quantity' &&
    repairClass(label.parameterId, { text: quantity.text + next.text });
  return joinedClass || repairClass(label.parameterId, quantity);
}

/** Where many numbers are visibly misread or displaced, one that looks right may be so too. */
function isPoorlyRecognized(peers) {
  const damagedPeers = peers.filter(hasNumber).filter(({ label, tokens, quantity }) => {
    const number = readNumber({ label, tokens, quantity, peers });
    return !number || number.uncertainties.length > 0;
  });
  return (
    damagedPeers.length >= Math.max(MIN_DAMAGED_PEER_COUNT, MIN_DAMAGED_PEER_SHARE * peers.length)
  );
}

/** Returns `{ value, range, uncertainties }` in the printed unit, or null when the entry has neither. */
export function readMeasurement(entry) {
  const { label, quantity, peers } = entry;
  if (!quantity || !hasUsableUnit(entry)) return null;
  if (quantity.range) return readRange(label.parameterId, quantity);

  const number = readNumber(entry);
  if (!number) return isMajority(peers, hasNumber) ? null : repairNumberToClass(entry);

  // Among ranges, a number is probably a range that lost its sign, its dash or one bound.
  const uncertainNumber = { ...number, uncertainties: [...number.uncertainties, 'repairedValue'] };
  if (peers.length >= MIN_RANGE_PEER_COUNT && isMajority(peers, hasRange)) {
    return repairNumberToClass(entry) ?? uncertainNumber;
  }
  return isPoorlyRecognized(peers) ? uncertainNumber : number;
}
