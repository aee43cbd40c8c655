/**
 * @typedef {object} Sheet A printed page.
 * @property {string} html
 * @property {number} width In CSS pixels.
 */

const REMARK_TONES = {
  'Very Low': 'severe',
  Deficient: 'severe',
  Saline: 'severe',
  Low: 'poor',
  Acidic: 'poor',
  Alkaline: 'poor',
  Medium: 'fair',
  High: 'good',
  'Very High': 'good',
  Neutral: 'good',
  Normal: 'good',
  Sufficient: 'good',
};

export function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Renders `text` with the class by which a `coloured` ancestor shades `remark`. */
export function renderRemark(remark, text = remark) {
  return remark && `<span class="${REMARK_TONES[remark]}">${text}</span>`;
}

function renderTableRow(tagName, cells) {
  return `<tr>${cells.map((cell) => `<${tagName}>${cell}</${tagName}>`).join('')}</tr>`;
}

/** `headings` and the cells of `cellRows` are HTML. `className` names rules of photo.css. */
export function renderTable(className, headings, cellRows) {
  const body = cellRows.map((cells) => renderTableRow('td', cells)).join('');
  return `<table class="${className}">${renderTableRow('th', headings)}${body}</table>`;
}

export function renderDetails({ farmerName, village, surveyNumber, date }) {
  return `<div class="details">
    <span>Farmer: ${farmerName}</span><span>Survey No: ${surveyNumber}</span>
    <span>Village: ${village}</span><span>Test Date: ${date}</span>
  </div>`;
}
