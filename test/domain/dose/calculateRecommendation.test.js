import { getApplications, getPurchases } from '../../../src/domain/dose/purchases.js';
import { calculateDose } from '../../support/doseInputs.js';

function getPurchase(recommendation, fertilizerId) {
  return getPurchases(recommendation).find((purchase) => purchase.fertilizerId === fertilizerId);
}

const getFertilizerIds = (recommendation) =>
  getPurchases(recommendation).map((purchase) => purchase.fertilizerId);

describe('targets', () => {
  test.each([
    ['low', 125],
    ['medium', 100],
    ['high', 75],
  ])('matches the LRI card: maize on %s soil needs %d kg N/ha', (nRating, expected) => {
    expect(calculateDose('maize_rainfed', {}, { nRating }).targetN).toBe(expected);
  });

  test('follows organic carbon without a nitrogen rating', () => {
    expect(calculateDose('maize_rainfed', {}, { nRating: null, ocRating: 'low' }).targetN).toBe(
      125,
    );
  });

  test('ignores organic carbon beside a nitrogen rating', () => {
    expect(calculateDose('maize_rainfed', {}, { ocRating: 'low' }).targetN).toBe(100);
  });

  test('takes the area dose of a young tree from its age band and density', () => {
    expect(calculateDose('arecanut_irrigated', { ageFromYear: 2 }).targetN).toBe(91.9);
  });

  test('refuses a tree crop without an age', () => {
    expect(() => calculateDose('coconut', { plantCount: 10 })).toThrow(
      'no band for ageFromYear null',
    );
  });
});

describe('quantities', () => {
  test('multiplies the rounded grams by the plant count', () => {
    const recommendation = calculateDose('arecanut_irrigated', { ageFromYear: 2, plantCount: 600 });

    expect(getPurchase(recommendation, 'dap')).toMatchObject({ perPlantG: 59, quantityKg: 35.4 });
  });

  test('keeps grams in a total under 1 kg', () => {
    expect(getPurchase(calculateDose('ragi_rainfed', { areaGuntas: 0.5 }), 'mop').quantityKg).toBe(
      0.211,
    );
  });

  test('lists an unneeded fertilizer as a zero purchase', () => {
    expect(getPurchase(calculateDose('blackgram'), 'mop')).toMatchObject({
      quantityKg: 0,
      bags: 0,
    });
  });

  test('credits the nitrogen of basal DAP to the next split', () => {
    const ureaLines = getApplications(calculateDose('ginger'))
      .flatMap(({ lines }) => lines)
      .filter((line) => line.fertilizerId === 'urea');

    expect(ureaLines).toMatchObject([
      { timing: 'top1', quantityKg: 66.2 },
      { timing: 'top2', quantityKg: 108.7 },
    ]);
  });
});

describe('bags', () => {
  test('counts urea in 45 kg bags', () => {
    const recommendation = calculateDose('paddy_irrigated', { areaGuntas: 55 });

    expect(getPurchase(recommendation, 'urea')).toMatchObject({ quantityKg: 97.3, bags: 3 });
  });

  test('counts from the displayed total', () => {
    const recommendation = calculateDose('paddy_irrigated', { areaGuntas: 45.5 });

    expect(getPurchase(recommendation, 'dap')).toMatchObject({ quantityKg: 50, bags: 1 });
  });

  test.each([
    [22.6, true],
    [22.7, false],
  ])('marks the DAP of %d guntas as loose: %s', (areaGuntas, expected) => {
    expect(getPurchase(calculateDose('paddy_irrigated', { areaGuntas }), 'dap').isLoose).toBe(
      expected,
    );
  });

  test('counts none for a product without a bag size', () => {
    expect(getPurchase(calculateDose('ragi_rainfed'), 'zinc_sulphate')).toMatchObject({
      bags: 0,
      isLoose: false,
    });
  });
});

describe('extras and manure', () => {
  test.each([
    [null, ['urea', 'dap', 'mop', 'zinc_sulphate']],
    ['deficient', ['urea', 'dap', 'mop', 'zinc_sulphate']],
    ['sufficient', ['urea', 'dap', 'mop']],
  ])('with a zinc status of %s, ragi needs %j', (zn, expected) => {
    expect(getFertilizerIds(calculateDose('ragi_rainfed', {}, { extraStatuses: { zn } }))).toEqual(
      expected,
    );
  });

  test('gives a young tree no extras', () => {
    const recommendation = calculateDose('arecanut_irrigated', { ageFromYear: 2, plantCount: 10 });

    expect(getFertilizerIds(recommendation)).toEqual(['urea', 'dap', 'mop']);
  });

  test('applies an extra at its own timing', () => {
    const { lines } = calculateDose('arecanut_irrigated', { ageFromYear: 3, plantCount: 10 });

    expect(lines.filter((line) => line.fertilizerId === 'borax')).toMatchObject([
      { timing: 'top1', perPlantG: 5 },
    ]);
  });

  test.each([
    [2, null],
    [3, 120],
  ])('ten palms of year %d need %s kg of manure', (ageFromYear, expected) => {
    expect(calculateDose('arecanut_irrigated', { ageFromYear, plantCount: 10 }).manureKg).toBe(
      expected,
    );
  });
});
