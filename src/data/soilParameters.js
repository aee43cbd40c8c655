/** The four nutrients that every report rates 'low', 'medium' or 'high'. */
export const NUTRIENT_IDS = ['oc', 'n', 'p', 'k'];

/** The optional parameters, of which a report keeps only a status. */
export const EXTRA_PARAMETER_IDS = ['ec', 's', 'zn', 'b', 'fe', 'mn', 'cu'];

export const RATINGS = ['low', 'medium', 'high'];

const SALINITY_STATUSES = { adverse: 'saline', favourable: 'normal' };
const SUPPLY_STATUSES = { adverse: 'deficient', favourable: 'sufficient' };

/**
 * The 12 parameters of a soil health card, in card order. All limits are inclusive and in `unit`.
 *
 * - `names`: lower-case label words. `element`: the symbol of an oxide's element.
 * - `min`, `max`: a valid value. `typicalMin`, `typicalMax`: a scanned value that is plausible.
 * - `mediumMin`, `mediumMax`: the 'medium' rating.
 * - `criticalLimit`: the lowest value that is 'saline' or 'sufficient'.
 * - `classLimits`: the boundaries of the classes that an LRI card prints in place of a number.
 * - `oxideFactor`: converts the element to its oxide. `elementalRanges`: the normal ranges by
 *   which a card shows that it reports the element.
 */
export const SOIL_PARAMETERS = {
  ph: {
    symbol: 'pH',
    unit: null,
    names: ['ರಸಸಾರ'],
    min: 3,
    max: 11,
    typicalMin: 4,
    typicalMax: 10,
    classLimits: [4.5, 5, 5.5, 6, 6.5, 7.3, 7.8, 8.4, 9],
  },
  ec: {
    symbol: 'EC',
    unit: 'dS/m',
    names: ['conductivity', 'ವಾಹಕತೆ'],
    statuses: SALINITY_STATUSES,
    typicalMax: 10,
    criticalLimit: 2,
    classLimits: [2, 4, 8, 16],
  },
  oc: {
    symbol: 'OC',
    unit: '%',
    names: ['carbon', 'ಇಂಗಾಲ'],
    min: 0,
    max: 5,
    typicalMin: 0.05,
    typicalMax: 2.5,
    mediumMin: 0.5,
    mediumMax: 0.75,
    classLimits: [0.25, 0.5, 0.75, 1],
  },
  n: {
    symbol: 'N',
    unit: 'kg/ha',
    names: ['nitrogen', 'ಸಾರಜನಕ'],
    min: 0,
    max: 2000,
    typicalMin: 50,
    typicalMax: 900,
    mediumMin: 280,
    mediumMax: 560,
    classLimits: [140, 280, 560, 700],
  },
  p: {
    symbol: 'P₂O₅',
    unit: 'kg/ha',
    names: ['phosphorus', 'phosphate', 'ರಂಜಕ'],
    element: 'P',
    min: 0,
    max: 500,
    typicalMin: 2,
    typicalMax: 150,
    mediumMin: 23,
    mediumMax: 56,
    classLimits: [11.5, 23, 57, 91],
    oxideFactor: 2.29,
    elementalRanges: ['10-24.6', '10-25', '11-22', '11-25', '11-26'],
  },
  k: {
    symbol: 'K₂O',
    unit: 'kg/ha',
    names: ['potassium', 'potash', 'ಪೊಟ್ಯಾಶ್', 'ಪೊಟ್ಯಾಷ್', 'ಪೊಟ್ಯಾಸಿಯಂ', 'ಪೊಟ್ಯಾಶಿಯಂ'],
    element: 'K',
    min: 0,
    max: 3000,
    typicalMin: 30,
    typicalMax: 1000,
    mediumMin: 141,
    mediumMax: 337,
    classLimits: [72, 145, 337, 675],
    oxideFactor: 1.2,
    elementalRanges: ['108-280', '110-280', '118-280', '120-280'],
  },
  s: {
    symbol: 'S',
    unit: 'ppm',
    names: ['sulphur', 'sulfur', 'ಗಂಧಕ'],
    statuses: SUPPLY_STATUSES,
    typicalMax: 100,
    criticalLimit: 10,
    classLimits: [10, 20],
  },
  zn: {
    symbol: 'Zn',
    unit: 'ppm',
    names: ['zinc', 'ಸತು'],
    statuses: SUPPLY_STATUSES,
    typicalMax: 10,
    criticalLimit: 0.6,
    classLimits: [0.6],
  },
  b: {
    symbol: 'B',
    unit: 'ppm',
    names: ['boron', 'ಬೋರಾನ್'],
    statuses: SUPPLY_STATUSES,
    typicalMax: 5,
    criticalLimit: 0.5,
    classLimits: [0.5, 1],
  },
  fe: {
    symbol: 'Fe',
    unit: 'ppm',
    names: ['iron', 'ಕಬ್ಬಿಣ'],
    statuses: SUPPLY_STATUSES,
    typicalMax: 100,
    criticalLimit: 4.5,
    classLimits: [4.5],
  },
  mn: {
    symbol: 'Mn',
    unit: 'ppm',
    names: ['manganese', 'ಮ್ಯಾಂಗನೀಸ್'],
    statuses: SUPPLY_STATUSES,
    typicalMax: 100,
    criticalLimit: 2,
    classLimits: [1],
  },
  cu: {
    symbol: 'Cu',
    unit: 'ppm',
    names: ['copper', 'ತಾಮ್ರ'],
    statuses: SUPPLY_STATUSES,
    typicalMax: 10,
    criticalLimit: 0.2,
    classLimits: [0.2],
  },
};
