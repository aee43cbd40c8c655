import { NUTRIENT_IDS, SOIL_PARAMETERS } from '../../../../src/data/soilParameters.js';
import { LRI_CLASSES, NUTRIENT_REMARKS } from '../lriRows.js';
import { escapeHtml, renderRemark, renderTable } from './html.js';

const PANEL_WIDTH = 860;
const SPREAD_WIDTH = 1560;

const NAMES = {
  ph: 'ರಸಸಾರ',
  ec: 'ವಿದ್ಯುತ್ ವಾಹಕತೆ',
  oc: 'ಸಾವಯವ ಇಂಗಾಲ',
  n: 'ಲಭ್ಯ ಸಾರಜನಕ',
  p: 'ಲಭ್ಯ ರಂಜಕ',
  k: 'ಲಭ್ಯ ಪೊಟ್ಯಾಶ್',
  s: 'ಲಭ್ಯ ಗಂಧಕ',
  zn: 'ಲಭ್ಯ ಸತು',
  b: 'ಲಭ್ಯ ಬೋರಾನ್',
  fe: 'ಲಭ್ಯ ಕಬ್ಬಿಣ',
  mn: 'ಲಭ್ಯ ಮ್ಯಾಂಗನೀಸ್',
  cu: 'ಲಭ್ಯ ತಾಮ್ರ',
};

const UNITS = { '': '-', 'dS/m': 'ಡೆ.ಸೈ/ಮೀ', '%': 'ಶೇಕಡಾ', 'kg/ha': 'ಕಿ.ಗ್ರಾಂ/ಹೆ', ppm: 'ಪಿ.ಪಿ.ಎಂ' };

const REMARKS = {
  'Very Low': 'ಅತಿ ಕಡಿಮೆ',
  Low: 'ಕಡಿಮೆ',
  Medium: 'ಮಧ್ಯಮ',
  High: 'ಅಧಿಕ',
  'Very High': 'ಅತ್ಯಧಿಕ',
  Sufficient: 'ಸಾಕಷ್ಟು',
  Acidic: 'ಆಮ್ಲೀಯ',
  Neutral: 'ತಟಸ್ಥ',
  Alkaline: 'ಕ್ಷಾರೀಯ',
  Normal: 'ಸಾಮಾನ್ಯ',
  Saline: 'ಲವಣಯುಕ್ತ',
};

const HEADINGS = [
  'ಕ್ರ.ಸಂ',
  'ನಿಯತಾಂಕ<br>(Parameter)',
  'ಪರೀಕ್ಷಾ ಮೌಲ್ಯ<br>(Test Value)',
  'ಘಟಕ<br>(Unit)',
  'ಷರಾ<br>(Remarks)',
];

const AMENDMENTS = [
  ['ಗಂಧಕ (S)', 'ಜಿಪ್ಸಂ', '100'],
  ['ಸತು (Zn)', 'ಸತುವಿನ ಸಲ್ಫೇಟ್', '10-25'],
  ['ಬೋರಾನ್ (B)', 'ಬೋರಾಕ್ಸ್', '5'],
];

function renderResults(rows, { surveyNumber }) {
  const cellRows = rows.map((row, index) => [
    String(index + 1).padStart(2, '0'),
    // NFKC replaces subscript digits with the plain digits that the card prints.
    `${NAMES[row.id]} <b>(${SOIL_PARAMETERS[row.id].symbol.normalize('NFKC')})</b>`,
    escapeHtml(row.printed),
    UNITS[row.unit],
    renderRemark(row.remark, REMARKS[row.remark]),
  ]);
  return `<h1>ಮಣ್ಣು ಆರೋಗ್ಯ ಚೀಟಿ (Soil Health Card)</h1>
    <p>ಸರ್ವೆ ಸಂಖ್ಯೆ (Survey No): ${surveyNumber}</p>
    ${renderTable('ruled centred coloured', HEADINGS, cellRows)}
    <p>ಪ್ರತಿ 3 ವರ್ಷಕ್ಕೊಮ್ಮೆ ನಿಮ್ಮ ಹೊಲದ ಮಣ್ಣನ್ನು ಪರೀಕ್ಷೆ ಮಾಡಿಸಿ.</p>`;
}

/** Its ranges and symbols are level with the result rows, and none of them is a result. */
function renderAdvice() {
  const classHeadings = ['ಪೋಷಕಾಂಶ', ...NUTRIENT_REMARKS.map((remark) => REMARKS[remark])];
  const classRows = NUTRIENT_IDS.map((id) => [NAMES[id], ...LRI_CLASSES[id].map(escapeHtml)]);
  return `<h1>ರೈತರಿಗೆ ಸಲಹೆ</h1>
    <h2>ಫಲವತ್ತತೆಯ ವರ್ಗಗಳು</h2>
    ${renderTable('ruled centred', classHeadings, classRows)}
    <h2>ಕೊರತೆ ಇದ್ದರೆ ಕೊಡಬೇಕಾದ ಗೊಬ್ಬರ</h2>
    ${renderTable('ruled centred', ['ಪೋಷಕಾಂಶ', 'ಗೊಬ್ಬರ', UNITS['kg/ha']], AMENDMENTS)}
    <p>N, P2O5, K2O ಕಡಿಮೆ ಇದ್ದರೆ 25% ಹೆಚ್ಚು ಗೊಬ್ಬರ ಕೊಡಿ. ಅಧಿಕ ಇದ್ದರೆ 25% ಕಡಿಮೆ ಕೊಡಿ.</p>
    <p>ರಸಸಾರ (pH) 6.5 ಕ್ಕಿಂತ ಕಡಿಮೆ ಇದ್ದರೆ ಸುಣ್ಣ, 8.5 ಕ್ಕಿಂತ ಹೆಚ್ಚು ಇದ್ದರೆ ಜಿಪ್ಸಂ ಬಳಸಿ.</p>`;
}

export function renderLriPanel(rows, details) {
  return { width: PANEL_WIDTH, html: renderResults(rows, details) };
}

export function renderLriSpread(rows, details) {
  const html = `<div class="spread">
    <section>${renderResults(rows, details)}</section><section>${renderAdvice()}</section>
  </div>`;
  return { width: SPREAD_WIDTH, html };
}
