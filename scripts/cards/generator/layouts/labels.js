/** Phosphorus and potassium name no oxide here: only the normal level shows which is printed. */
export const NATIONAL_LABELS = {
  ph: 'pH',
  ec: 'EC',
  oc: 'Organic Carbon (OC)',
  n: 'Available Nitrogen (N)',
  p: 'Available Phosphorus (P)',
  k: 'Available Potassium (K)',
  s: 'Available Sulphur (S)',
  zn: 'Available Zinc (Zn)',
  b: 'Available Boron (B)',
  fe: 'Available Iron (Fe)',
  mn: 'Available Manganese (Mn)',
  cu: 'Available Copper (Cu)',
};

export const OXIDE_LABELS = {
  ...NATIONAL_LABELS,
  ec: 'Electrical Conductivity',
  p: 'Available Phosphorus (P2O5)',
  k: 'Available Potassium (K2O)',
};

export const ELEMENTAL_LABELS = {
  ...NATIONAL_LABELS,
  n: 'Available Nitrogen as N',
  p: 'Available Phosphorus as P',
  k: 'Available Potassium as K',
};

export const SHORT_LABELS = {
  ph: 'Soil pH',
  ec: 'EC',
  oc: 'Organic carbon',
  n: 'Nitrogen',
  p: 'Phosphorus',
  k: 'Potassium',
  s: 'Sulphur',
  zn: 'Zinc',
  b: 'Boron',
  fe: 'Iron',
  mn: 'Manganese',
  cu: 'Copper',
};

export const METHOD_LABELS = {
  ph: 'pH (1:2.5)',
  ec: 'EC (1:2.5)',
  oc: 'Organic Carbon',
  n: 'Available N',
  p: 'Available P<sub>2</sub>O<sub>5</sub>',
  k: 'Available K<sub>2</sub>O',
  s: 'Available S',
  zn: 'Zinc (DTPA)',
  b: 'Boron (hot water)',
  fe: 'Iron (DTPA)',
  mn: 'Manganese (DTPA)',
  cu: 'Copper (DTPA)',
};
