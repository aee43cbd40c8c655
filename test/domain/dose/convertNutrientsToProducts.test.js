import { convertNutrientsToProducts } from '../../../src/domain/dose/convertNutrientsToProducts.js';

function roundQuantities(quantities) {
  return Object.fromEntries(
    Object.entries(quantities).map(([id, quantity]) => [id, Math.round(quantity)]),
  );
}

test.each([
  ['KAU 2016, table 29', { n: 20, p: 10, k: 20 }, 'dap', { urea: 35, dap: 22, mop: 33 }],
  ['KAU 2016, table 29', { n: 40, p: 30, k: 40 }, 'dap', { urea: 61, dap: 65, mop: 67 }],
  ['Agrowmania 2009', { n: 33, p: 85, k: 0 }, 'dap', { urea: 0, dap: 185, mop: 0 }],
  [
    'e-Hinga mango guide',
    { n: 70, p: 25, k: 200 },
    'npk_17_17_17',
    { urea: 98, npk_17_17_17: 147, mop: 292 },
  ],
])('matches the published example of %s for %j', (_, nutrients, sourceId, expected) => {
  expect(roundQuantities(convertNutrientsToProducts(nutrients, sourceId))).toEqual(expected);
});

test('leaves quantities unrounded', () => {
  expect(convertNutrientsToProducts({ n: 100, p: 50, k: 50 }, 'dap').dap).toBeCloseTo(108.69565, 5);
});

test('replaces DAP with SSP and takes all nitrogen from urea', () => {
  expect(convertNutrientsToProducts({ n: 46, p: 16, k: 60 }, 'ssp')).toEqual({
    urea: 100,
    ssp: 100,
    mop: 100,
  });
});

test('rejects a source without phosphorus', () => {
  expect(() => convertNutrientsToProducts({ n: 1, p: 1, k: 1 }, 'urea')).toThrow(
    'phosphorusSourceId urea contains no phosphorus',
  );
});
