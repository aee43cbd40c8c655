import { escapeHtml, renderDetails, renderRemark, renderTable } from './html.js';
import { NATIONAL_LABELS } from './labels.js';

const TABLE_CARD_WIDTH = 920;
const PORTAL_CARD_WIDTH = 1000;
const HEADINGS = ['No.', 'Parameter', 'Test Value', 'Unit', 'Rating', 'Normal Level'];

/** The layout of 2015: one table with a normal level after each value. */
export function renderNationalCard(rows, details) {
  const cellRows = rows.map((row, index) => [
    index + 1,
    NATIONAL_LABELS[row.id],
    row.printed,
    row.unit,
    renderRemark(row.remark),
    `${escapeHtml(row.reference)} ${row.unit}`,
  ]);
  const html = `<h1 class="banner">Soil Health Card</h1>
    ${renderDetails(details)}
    <h2 class="banner">Soil Test Results</h2>
    ${renderTable('national coloured', HEADINGS, cellRows)}`;
  return { width: TABLE_CARD_WIDTH, html };
}

function renderBlock(row) {
  return `<div>
    <div>${NATIONAL_LABELS[row.id]}</div>
    <div><strong>${row.printed}</strong> ${row.unit} ${renderRemark(row.remark)}</div>
    <small>Range: ${escapeHtml(row.reference).replace('-', '–')}</small>
  </div>`;
}

/** The layout of 2023: a block per parameter, with the value and the range below the label. */
export function renderPortalCard(rows, details) {
  const html = `<h1 class="banner">Soil Health Card</h1>
    ${renderDetails(details)}
    <div class="blocks coloured">${rows.map(renderBlock).join('')}</div>`;
  return { width: PORTAL_CARD_WIDTH, html };
}
