import * as fc from 'fast-check';

import { SOIL_PARAMETERS } from '../../../src/data/soilParameters.js';
import { EMPTY_READING, parseCard } from '../../../src/domain/card/parseCard.js';
import { LABORATORY_ROWS, LRI_ROWS, NATIONAL_ROWS, PORTAL_ROWS } from './cardRows.js';
import { parseRows } from './readRows.js';

const RUN_OPTIONS = { seed: 20240501, numRuns: 200 };

const CARD_TEXTS = [LABORATORY_ROWS, LRI_ROWS, NATIONAL_ROWS, PORTAL_ROWS].flat(2);
const text = fc.oneof(
  { arbitrary: fc.constantFrom(...CARD_TEXTS, 'kg/acre'), weight: 5 },
  { arbitrary: fc.nat(4000).map(String), weight: 1 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const table = fc.array(fc.array(text, { maxLength: 6 }), { minLength: 4, maxLength: 14 });

function expectOfEveryField(assertField) {
  const property = fc.property(table, (rows) => {
    for (const [id, field] of Object.entries(parseRows(...rows).fields)) {
      if (field) assertField(field, SOIL_PARAMETERS[id]);
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

test('reads nothing from an arbitrary value', () => {
  const property = fc.property(fc.anything(), (value) => {
    expect(parseCard(value)).toBe(EMPTY_READING);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('never throws on arbitrary text and geometry', () => {
  const number = fc.oneof(fc.double(), fc.nat(300), fc.nat(300));
  const frame = fc.record({ left: number, top: number, width: number, height: number });
  const cornerPoints = fc.array(fc.record({ x: number, y: number }), {
    minLength: 3,
    maxLength: 4,
  });
  const createNode = (children) =>
    fc.record({ text, frame, cornerPoints, ...children }, { requiredKeys: [] });
  const line = createNode({ elements: fc.array(fc.option(createNode())) });
  const property = fc.property(fc.array(line), (lines) => {
    expect(() => parseCard({ blocks: [{ lines }] })).not.toThrow();
  });

  fc.assert(property, RUN_OPTIONS);
});

test('gives a reason exactly when the confidence is below 0.7', () => {
  expectOfEveryField(({ confidence, uncertainty }) => {
    expect(uncertainty !== null).toBe(confidence < 0.7);
  });
});

test('returns no value above the allowed maximum', () => {
  expectOfEveryField(({ value, range }, { max }) => {
    expect(value ?? range?.max ?? 0).toBeLessThanOrEqual(max);
  });
});
