import { renderTable } from './html.js';

// These pages print nutrient names beside plausible numbers, and none is a soil test.
const PAGE_WIDTH = 820;

const BAG_PRICES = {
  'Urea (Nitrogen 46%)': 267,
  'DAP (N 18, P2O5 46)': 1350,
  'Muriate of Potash (K2O 60)': 1650,
  'Zinc Sulphate (Zn 21)': 480,
  'Organic manure': 320,
};

export function drawInvoice(random, { farmerName, village, date }) {
  const cellRows = [];
  let total = 0;
  for (const [product, price] of Object.entries(BAG_PRICES)) {
    const bagCount = random.drawInteger(1, 6);
    cellRows.push([product, bagCount, price, bagCount * price]);
    total += bagCount * price;
  }
  const html = `<h1>${village} Agro Traders</h1>
    <h2>Invoice ${random.drawInteger(100, 999)}</h2>
    <div class="details"><span>Sold to: ${farmerName}</span><span>Date: ${date}</span></div>
    ${renderTable('ruled', ['Item', 'Bags', 'Rate (Rs)', 'Amount (Rs)'], cellRows)}
    <h2>Total: Rs ${total}</h2>
    <p>Paid in cash. Keep the bags dry and off the floor.</p>`;
  return { width: PAGE_WIDTH, html };
}

export function drawDoseTable(random) {
  const cellRows = ['Nitrogen (N)', 'Phosphorus (P2O5)', 'Potassium (K2O)'].map((nutrient) => {
    const rainfedDose = 5 * random.drawInteger(5, 15);
    return [nutrient, 2 * rainfedDose, rainfedDose, 'kg/ha'];
  });
  const html = `<h1>Growing ${random.drawItem(['Maize', 'Ragi', 'Sunflower'])}</h1>
    <h2>Recommended fertilizer dose</h2>
    ${renderTable('ruled', ['Nutrient', 'Irrigated', 'Rainfed', 'Unit'], cellRows)}
    <p>Apply half of the nitrogen at sowing and the rest after 30 days.</p>
    <p>Mix 7.5 tonnes of manure into each hectare 3 weeks before sowing.</p>`;
  return { width: PAGE_WIDTH, html };
}
