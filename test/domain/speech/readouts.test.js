import { VOICE_CLIPS } from '../../../src/data/voice/clips.js';
import { buildDoseReadout } from '../../../src/domain/speech/readouts.js';
import { calculateDose, checkEveryDose } from '../../support/doseInputs.js';

const getSegmentTexts = (recommendation) =>
  buildDoseReadout(recommendation).map((segment) => segment.clipIds.join(' '));

test('speaks the crop and size, the purchases, then each application', () => {
  expect(getSegmentTexts(calculateDose('ragi_rainfed', { areaGuntas: 55 }))).toEqual([
    'crop_ragi variant_ragi_rainfed n1 unit_acre n15 unit_gunta',
    'what_to_buy',
    'fertilizer_urea n36 point n8 unit_kg n1 unit_bag',
    'fertilizer_dap n60 point n5 unit_kg n2 unit_bag',
    'fertilizer_mop n23 point n2 unit_kg buy_loose',
    'fertilizer_zinc_sulphate n7 unit_kg',
    'when_to_apply',
    'at_sowing',
    'fertilizer_urea n6 point n6 unit_kg',
    'fertilizer_dap n60 point n5 unit_kg',
    'fertilizer_mop n23 point n2 unit_kg',
    'fertilizer_zinc_sulphate n7 unit_kg',
    'n30 range_to n35 after_days',
    'fertilizer_urea n30 point n2 unit_kg',
  ]);
});

test.each([
  'crop_arecanut variant_arecanut_irrigated ordinal_2 year n10 unit_plant',
  'what_to_buy_per_year',
  'month_9 range_to month_10 in_month',
  'fertilizer_dap per_plant n29 unit_g',
])('the readout of ten young palms includes "%s"', (expected) => {
  expect(
    getSegmentTexts(calculateDose('arecanut_irrigated', { ageFromYear: 2, plantCount: 10 })),
  ).toContain(expected);
});

test('says that a zero quantity is not needed', () => {
  expect(getSegmentTexts(calculateDose('blackgram'))).toContain('fertilizer_mop not_needed');
});

test('every readout uses only clips that exist', () => {
  checkEveryDose((recommendation) => {
    const clipIds = buildDoseReadout(recommendation).flatMap((segment) => segment.clipIds);
    expect(clipIds.filter((clipId) => !(clipId in VOICE_CLIPS))).toEqual([]);
  });
});
