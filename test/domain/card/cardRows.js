/** An LRI result table, with its Kannada text as the noise that a Latin recognizer returns. */
export const LRI_ROWS = [
  ['3.xo', 'Qabo (Parameter)', 'Bde (Test Value)', 'w63 (Unit)', 'zo (Remarks)'],
  ['01', 'dxwd (pH)', '6.5-7.3', '-', '363x'],
  ['02', 'Qcba 3 (EC)', '<2', 'B.x/ae', 'ode 3'],
  ['03', 'mda 9orm (OC)', '0.25-0.5', 'Besm', '383'],
  ['04', 'e9 mdws (N)', '140-280', '8.mo/3', '383'],
  ['05', 'e9 dow3 (P205)', '23-57', '8.mo/3', 'sbg'],
  ['06', 'e9 Zoe3 (K20)', '337-675', '8.mo/3', '903'],
  ['07', 'e9 rog3 (S)', '<10', '2.2.00', '383'],
  ['08', 'e9 33 (Zn)', '>0.6', '2.2.00', 'wgx'],
  ['09', 'e9 3oew (B)', '0.5-1.0', '2.2.00', 'sbg'],
  ['10', 'e9 38e (Fe)', '<4.5', '2.2.00', '383'],
  ['11', 'e9 wort (Mn)', '>1.0', '2.2.00', 'wgx'],
  ['12', 'e9 3w (Cu)', '>0.2', '2.2.00', 'wgx'],
];

export const NATIONAL_ROWS = [
  ['Sr.No.', 'Parameter', 'Test Value', 'Unit', 'Rating', 'Normal Level'],
  ['1', 'pH', '7.20', '', 'Neutral', '7, Neutral'],
  ['2', 'EC', '0.31', 'dS/m', 'Normal', '0 - 1 dS/m'],
  ['3', 'Organic Carbon (OC)', '0.62', '%', 'Medium', '0.51 - 0.75%'],
  ['4', 'Available Nitrogen (N)', '213.25', 'kg/ha', 'Low', '280 - 560 kg/ha'],
  ['5', 'Available Phosphorus (P)', '61.40', 'kg/ha', 'High', '23 - 57 kg/ha'],
  ['6', 'Available Potassium (K)', '188.16', 'kg/ha', 'Medium', '145 - 337 kg/ha'],
  ['7', 'Available Sulphur (S)', '8.20', 'ppm', 'Deficient', '> 10 ppm'],
  ['8', 'Available Zinc (Zn)', '0.94', 'ppm', 'Sufficient', '> 0.6 ppm'],
];

export const PORTAL_ROWS = [
  ['Available Nitrogen (N)', 'Available Phosphorus (P)', 'Available Potassium (K)'],
  ['213.25 kg/ha', '61.40 kg/ha', '188.16 kg/ha'],
  ['Range: 280 – 560', 'Range: 23 – 57', 'Range: 145 – 337'],
  [],
  ['pH', 'EC', 'Organic Carbon (OC)'],
  ['7.20', '0.31 dS/m', '0.62 w%'],
  ['Range: 5.5 – 8.5', 'Range: < 1', 'Range: 0.5 – 0.75'],
];

export const LABORATORY_ROWS = [
  ['Available K2O (kg/ha)', '188.16'],
  ['Soil pH (1:2.5)', '7.20'],
  ['Available N (kg/ha)', '213.25'],
  ['Organic carbon (%)', '0.62'],
  ['Available P2O5 (kg/ha)', '61.40'],
];
