import {
  EXTRA_PARAMETER_IDS,
  NUTRIENT_IDS,
  SOIL_PARAMETERS,
} from '../../../src/data/soilParameters.js';
import { drawConditions, ILLEGIBLE_BLUR_SIGMA } from './conditions.js';
import { drawDetails } from './details.js';
import {
  drawLaboratoryDocument,
  drawLriDocuments,
  drawMeasuredDocument,
  drawPlainDocument,
  drawUnrelatedDocument,
} from './documents.js';
import { renderLriPanel, renderLriSpread } from './layouts/lri.js';
import { renderNationalCard, renderPortalCard } from './layouts/national.js';
import { drawDoseTable, drawInvoice } from './layouts/unrelated.js';
import { createRandom } from './random.js';
import { blankRows, getExpectedReading } from './rows.js';

const BLANK_PLACEHOLDERS = ['', '--'];

const REFERENCE_FORMAT = { columns: ['serial', 'label', 'value', 'unit', 'reference'] };
const LABORATORY_FORMATS = [
  REFERENCE_FORMAT,
  { columns: ['serial', 'label', 'value', 'exponentUnit', 'remark'] },
  { columns: ['label', 'exponentUnit', 'value', 'remark'] },
  { columns: ['label', 'unit', 'reference', 'value'] },
  { columns: ['serial', 'labelWithUnit', 'remark', 'value'] },
  { columns: ['label', 'value'] },
  { columns: ['label', 'value', 'unit', 'remark'], isElemental: true },
  { columns: ['serial', 'label', 'unit', 'value', 'remark'], nutrientUnit: 'kg/acre' },
  { columns: ['labelWithUnit', 'value'], nutrientUnit: 'kg/acre' },
  { columns: ['label', 'value', 'unit', 'remark'], nutrientUnit: 'mg/kg' },
  { columns: ['serial', 'label', 'value', 'unit'], nutrientUnit: 'mg/kg' },
];

function repeatDraw(count, drawDocument) {
  return Array.from({ length: count }, drawDocument);
}

function drawGovernmentCards(random) {
  return [
    ...drawLriDocuments(random, renderLriPanel, 1),
    ...drawLriDocuments(random, renderLriSpread, 1),
    drawMeasuredDocument(random, renderNationalCard),
    drawMeasuredDocument(random, renderPortalCard),
  ];
}

function blankTwoCells(random, { rows, renderSheet }) {
  const blankIds = [random.drawItem(NUTRIENT_IDS), random.drawItem(EXTRA_PARAMETER_IDS)];
  return { rows: blankRows(rows, blankIds, random.drawItem(BLANK_PLACEHOLDERS)), renderSheet };
}

function blankAllCells({ rows, renderSheet }) {
  return { rows: blankRows(rows, Object.keys(SOIL_PARAMETERS), ''), renderSheet };
}

function drawDocumentsByKind(random) {
  return {
    'lri-panel': drawLriDocuments(random, renderLriPanel, 15),
    'lri-spread': drawLriDocuments(random, renderLriSpread, 6),
    'national-oxide': repeatDraw(5, () => drawMeasuredDocument(random, renderNationalCard)),
    'national-elemental': repeatDraw(3, () =>
      drawMeasuredDocument(random, renderNationalCard, { isElemental: true }),
    ),
    portal: repeatDraw(4, () => drawMeasuredDocument(random, renderPortalCard)),
    laboratory: LABORATORY_FORMATS.map((format) => drawLaboratoryDocument(random, format)),
    plain: repeatDraw(4, () => drawPlainDocument(random)),
    'blank-cells': [
      ...drawGovernmentCards(random),
      drawLaboratoryDocument(random, REFERENCE_FORMAT),
    ].map((soilDocument) => blankTwoCells(random, soilDocument)),
    unfilled: drawGovernmentCards(random).map(blankAllCells),
    illegible: drawGovernmentCards(random),
    invoice: repeatDraw(2, () => drawUnrelatedDocument(random, drawInvoice)),
    'dose-table': repeatDraw(2, () => drawUnrelatedDocument(random, drawDoseTable)),
  };
}

/** Returns `{ name, sheet, conditions, expected }` for each photo in the set of `seed`. */
export function planCards(seed) {
  const random = createRandom(seed);
  const cards = [];
  for (const [kind, documents] of Object.entries(drawDocumentsByKind(random))) {
    const isLegible = kind !== 'illegible';
    for (const [index, { rows, renderSheet }] of documents.entries()) {
      const conditions = drawConditions(random, cards.length);
      cards.push({
        name: `${kind}-${index + 1}.jpg`,
        sheet: renderSheet(rows, drawDetails(random)),
        conditions: isLegible ? conditions : { ...conditions, blurSigma: ILLEGIBLE_BLUR_SIGMA },
        expected: getExpectedReading(isLegible ? rows : []),
      });
    }
  }
  return cards;
}
