import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { roundToDecimals } from '../../numbers.js';
import { getRangeRating, getRating } from '../../soil/rating.js';
import { isMajority } from '../../collections.js';
import { hasKnownBounds } from '../printedClasses.js';
import { getDigits } from '../strings.js';
import { hasToken } from '../tokens/tokenize.js';
import { findPrintedRating } from './ratingWord.js';

const ACRES_PER_HECTARE = 2.471;
const CONVERTED_DECIMAL_COUNT = 1;
const ELEMENT_IN_UNIT = /^kg ?[pk]\b/i;

export function rateMeasurement(nutrientId, { value, range }) {
  return range ? getRangeRating(nutrientId, range) : getRating(nutrientId, value);
}

function scaleMeasurement({ value, range }, factor) {
  const scale = (number) =>
    number === null ? null : roundToDecimals(number * factor, CONVERTED_DECIMAL_COUNT);
  return { value: scale(value), range: range && { min: scale(range.min), max: scale(range.max) } };
}

function namesOxide({ label, tokens }) {
  return [label, ...tokens].some((token) => token.isOxide);
}

/** Matches `as P` and `kg P/ha`. */
function namesElement({ label, tokens }) {
  return [label, ...tokens].some(
    ({ isElement, unit, text }) => isElement || (unit && ELEMENT_IN_UNIT.test(text)),
  );
}

function findReferences({ tokens, quantity }) {
  return tokens.filter((token) => token.type === 'quantity' && token !== quantity);
}

/** Compares digits only, since a range that loses its dash becomes one number or two. */
function hasElementalReference(entry) {
  const { elementalRanges = [] } = SOIL_PARAMETERS[entry.label.parameterId];
  const elementalDigits = elementalRanges.map(getDigits);
  const numbers = findReferences(entry).map(({ text }) => getDigits(text));
  const pairs = numbers.slice(1).map((digits, index) => numbers[index] + digits);
  return [...numbers, ...pairs].some((digits) => elementalDigits.includes(digits));
}

function hasOxideReference(entry) {
  const { parameterId } = entry.label;
  return findReferences(entry).some(({ range }) => range && hasKnownBounds(parameterId, range));
}

/** A card reports P and K alike, so one row's range stands in for the other's unread one. */
function followsElementalPeer(entry) {
  return !namesOxide(entry) && !hasOxideReference(entry) && entry.peers.some(hasElementalReference);
}

/** Returns whether the card shows that it reports P or K as the element. */
function isElemental(entry, measurement, areaFactor) {
  const { parameterId } = entry.label;
  const { oxideFactor } = SOIL_PARAMETERS[parameterId];
  if (!oxideFactor) return false;
  if (namesElement(entry) || hasElementalReference(entry) || followsElementalPeer(entry))
    return true;

  const agreesWithWord = (factor) =>
    rateMeasurement(parameterId, scaleMeasurement(measurement, factor)) ===
    findPrintedRating(entry);
  return (
    !namesOxide(entry) && !agreesWithWord(areaFactor) && agreesWithWord(areaFactor * oxideFactor)
  );
}

/** Returns whether the rating word that could show an element was not recognized. */
function lacksDecidingWord(entry, measurement) {
  const { parameterId } = entry.label;
  const { oxideFactor } = SOIL_PARAMETERS[parameterId];
  const isRated = (row) => hasToken(row, 'rating');
  if (!oxideFactor || namesOxide(entry) || hasOxideReference(entry)) return false;
  if (isRated(entry) || !isMajority(entry.peers, isRated)) return false;

  const converted = scaleMeasurement(measurement, oxideFactor);
  return rateMeasurement(parameterId, converted) !== rateMeasurement(parameterId, measurement);
}

/** Converts a measurement of N, P or K to kg/ha of N, P₂O₅ or K₂O, on printed evidence only. */
export function convertUnits(entry, measurement) {
  const uncertainties = [...measurement.uncertainties];
  let factor = 1;
  if (entry.unit === 'kg/acre') {
    factor = ACRES_PER_HECTARE;
    uncertainties.push('convertedFromAcre');
  }
  if (isElemental(entry, measurement, factor)) {
    factor *= SOIL_PARAMETERS[entry.label.parameterId].oxideFactor;
    uncertainties.push('convertedFromElement');
  } else if (lacksDecidingWord(entry, measurement)) {
    uncertainties.push('repairedValue');
  }
  const converted = factor === 1 ? measurement : scaleMeasurement(measurement, factor);
  return { ...converted, uncertainties };
}
