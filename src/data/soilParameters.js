/** The four nutrients that every report rates 'low', 'medium' or 'high'. */
export const NUTRIENT_IDS = ['oc', 'n', 'p', 'k'];

/** The optional parameters, of which a report keeps only a status. */
export const EXTRA_PARAMETER_IDS = ['ec', 's', 'zn', 'b', 'fe', 'mn', 'cu'];

export const RATINGS = ['low', 'medium', 'high'];

const SALINITY_STATUSES = { adverse: 'saline', favourable: 'normal' };
const SUPPLY_STATUSES = { adverse: 'deficient', favourable: 'sufficient' };

/**
 * The 12 parameters of a soil health card, in card order. `min` and `max` bound a valid value.
 * `mediumMin` and `mediumMax` bound the 'medium' rating. All limits are inclusive and in `unit`.
 */
export const SOIL_PARAMETERS = {
  ph: { symbol: 'pH', unit: null, min: 3, max: 11 },
  ec: { symbol: 'EC', unit: 'dS/m', statuses: SALINITY_STATUSES },
  oc: { symbol: 'OC', unit: '%', min: 0, max: 5, mediumMin: 0.5, mediumMax: 0.75 },
  n: { symbol: 'N', unit: 'kg/ha', min: 0, max: 2000, mediumMin: 280, mediumMax: 560 },
  p: { symbol: 'P₂O₅', unit: 'kg/ha', min: 0, max: 500, mediumMin: 23, mediumMax: 56 },
  k: { symbol: 'K₂O', unit: 'kg/ha', min: 0, max: 3000, mediumMin: 141, mediumMax: 337 },
  s: { symbol: 'S', unit: 'ppm', statuses: SUPPLY_STATUSES },
  zn: { symbol: 'Zn', unit: 'ppm', statuses: SUPPLY_STATUSES },
  b: { symbol: 'B', unit: 'ppm', statuses: SUPPLY_STATUSES },
  fe: { symbol: 'Fe', unit: 'ppm', statuses: SUPPLY_STATUSES },
  mn: { symbol: 'Mn', unit: 'ppm', statuses: SUPPLY_STATUSES },
  cu: { symbol: 'Cu', unit: 'ppm', statuses: SUPPLY_STATUSES },
};
