import { NUTRIENT_IDS, SOIL_PARAMETERS } from '../../../src/data/soilParameters.js';

/** The classes that an LRI card prints in place of measurements, lowest first. */
export const LRI_CLASSES = {
  ph: ['5.0-5.5', '5.5-6.0', '6.0-6.5', '6.5-7.3', '7.3-7.8', '7.8-8.4', '8.4-9.0', '>9.0'],
  ec: ['<2', '2-4'],
  oc: ['<0.25', '0.25-0.5', '0.5-0.75', '0.75-1.00', '>1.00'],
  n: ['<140', '140-280', '280-560', '560-700', '>700'],
  p: ['<11.5', '11.5-23', '23-57', '57-91', '>91'],
  k: ['<72', '72-145', '145-337', '337-675', '>675'],
  s: ['<10', '10-20', '>20'],
  zn: ['<0.6', '>0.6'],
  b: ['<0.5', '0.5-1.0', '>1.0'],
  fe: ['<4.5', '>4.5'],
  mn: ['<1.0', '>1.0'],
  cu: ['<0.2', '>0.2'],
};

// Each list is indexed by class.
const PH_REMARKS = [...Array(3).fill('Acidic'), 'Neutral', ...Array(4).fill('Alkaline')];
const EC_REMARKS = ['Normal', 'Saline'];
const EC_STATUSES = ['normal', 'saline'];
const NUTRIENT_RATINGS = ['low', 'low', 'medium', 'high', 'high'];
export const NUTRIENT_REMARKS = ['Very Low', 'Low', 'Medium', 'High', 'Very High'];
const SUPPLY_REMARKS_BY_CLASS_COUNT = { 2: ['Low', 'Sufficient'], 3: ['Low', 'Medium', 'High'] };

function getClassRange(classText) {
  if (classText.startsWith('<')) return { min: null, max: Number(classText.slice(1)) };
  if (classText.startsWith('>')) return { min: Number(classText.slice(1)), max: null };
  const [min, max] = classText.split('-').map(Number);
  return { min, max };
}

function describeClass(id, classText) {
  const index = LRI_CLASSES[id].indexOf(classText);
  const field = { value: null, range: getClassRange(classText) };
  if (id === 'ph') return { remark: PH_REMARKS[index], expected: field };
  if (id === 'ec') return { remark: EC_REMARKS[index], expected: { status: EC_STATUSES[index] } };
  if (NUTRIENT_IDS.includes(id)) {
    const rating = NUTRIENT_RATINGS[index];
    return { remark: NUTRIENT_REMARKS[index], expected: { ...field, rating } };
  }
  return {
    remark: SUPPLY_REMARKS_BY_CLASS_COUNT[LRI_CLASSES[id].length][index],
    expected: { status: index === 0 ? 'deficient' : 'sufficient' },
  };
}

/** Returns the rows of `classes`, which maps parameter ids to members of LRI_CLASSES. */
export function createLriRows(classes, { dash = '-', signSpace = '' } = {}) {
  return Object.entries(classes).map(([id, classText]) => ({
    id,
    printed: classText.replace('-', dash).replace(/[<>]/, (sign) => sign + signSpace),
    unit: SOIL_PARAMETERS[id].unit ?? '',
    ...describeClass(id, classText),
  }));
}

/** Draws the rows of `cardCount` cards. A class repeats only after every other has been drawn. */
export function drawLriRowSets(random, cardCount) {
  const remainingClasses = {};
  return Array.from({ length: cardCount }, () => {
    const classes = {};
    for (const [id, classTexts] of Object.entries(LRI_CLASSES)) {
      if (!remainingClasses[id]?.length) remainingClasses[id] = random.shuffleItems(classTexts);
      classes[id] = remainingClasses[id].pop();
    }
    return createLriRows(classes, {
      dash: random.drawItem(['-', '-', ' - ', '–', ' – ']),
      signSpace: random.drawItem(['', ' ']),
    });
  });
}
