import { escapeHtml, renderDetails, renderTable } from './html.js';

const TABLE_WIDTH = 920;
const PLAIN_WIDTH = 720;

const HEADINGS = {
  serial: 'Sl. No.',
  label: 'Parameter',
  labelWithUnit: 'Parameter',
  value: 'Result',
  unit: 'Unit',
  exponentUnit: 'Unit',
  remark: 'Rating',
  reference: 'Normal Range',
};

const ADVICE = `<h2>Recommendation</h2>
  <p>Apply 100 kg N per hectare in two splits.</p>
  <p>Muriate of Potash: 83 kg/ha</p>`;

function renderCells(row, index, labels) {
  const label = labels[row.id];
  return {
    serial: index + 1,
    label: `<div class="label">${label}</div>`,
    labelWithUnit: row.unit ? `${label} (${row.unit})` : label,
    value: row.printed,
    unit: row.unit,
    exponentUnit: row.unit.replace(/\/(\w+)/, ' $1<sup>-1</sup>'),
    remark: row.remark,
    reference: escapeHtml(row.reference),
  };
}

/** `columns` lists keys of HEADINGS, from left to right. */
export function renderLaboratoryTable(rows, details, { columns, labels, className }) {
  const headings = columns.map((column) => HEADINGS[column]);
  const cellRows = rows.map((row, index) => {
    const cells = renderCells(row, index, labels);
    return columns.map((column) => cells[column]);
  });
  const html = `<h1>${details.village} Soil Testing Laboratory</h1>
    ${renderDetails(details)}
    ${renderTable(className, headings, cellRows)}
    ${ADVICE}`;
  return { width: TABLE_WIDTH, html };
}

export function renderPlainLines(rows, details, labels) {
  const lines = rows.map((row) => `<p>${labels[row.id]}: ${row.printed} ${row.unit}</p>`);
  const html = `<h1>Soil Test Report</h1>${renderDetails(details)}${lines.join('')}${ADVICE}`;
  return { width: PLAIN_WIDTH, html };
}
