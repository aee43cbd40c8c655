import { roundToDecimals } from '../numbers.js';

export const GUNTAS_PER_ACRE = 40;
export const GUNTAS_PER_HECTARE = 98.84;

export const AREA_GUNTAS_LIMITS = { min: 0.5, max: 4000 };
export const PLANT_COUNT_LIMITS = { min: 1, max: 100000 };

export function splitIntoAcres(areaGuntas) {
  return {
    acres: Math.floor(areaGuntas / GUNTAS_PER_ACRE),
    guntas: roundToDecimals(areaGuntas % GUNTAS_PER_ACRE, 2),
  };
}
