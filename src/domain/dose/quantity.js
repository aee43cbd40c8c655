import { roundToDecimals } from '../numbers.js';

export const GRAMS_PER_KG = 1000;
export const KG_PER_TONNE = 1000;

/** Returns the decimals of a kilogram that are displayed: grams under 1 kg, else tenths. */
export function getKgDecimalCount(quantityKg) {
  return quantityKg < 1 ? 3 : 1;
}

export function roundKg(quantityKg) {
  return roundToDecimals(quantityKg, getKgDecimalCount(quantityKg));
}

/** A figure is the number and unit that the screen prints and the readout speaks. */
export function getGramFigure(grams) {
  return { numberText: String(Math.round(grams)), unit: 'g' };
}

export function getWeightFigure(quantityKg) {
  const roundedKg = roundKg(quantityKg);
  if (roundedKg < 1) return getGramFigure(roundedKg * GRAMS_PER_KG);
  return { numberText: roundedKg.toFixed(1), unit: 'kg' };
}

/** Returns the figure of one application: per plant where the line has that, else the total. */
export function getLineFigure({ perPlantG, quantityKg }) {
  return perPlantG === null ? getWeightFigure(quantityKg) : getGramFigure(perPlantG);
}

/** Returns the bags that cover the displayed `quantityKg`; 0 for a product without a bag size. */
export function countBags(quantityKg, bagKg) {
  return bagKg === null ? 0 : Math.ceil(roundKg(quantityKg) / bagKg);
}
