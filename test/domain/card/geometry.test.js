import * as fc from 'fast-check';

import { findUprightRotation } from '../../../src/domain/card/findUprightRotation.js';
import { parseCard } from '../../../src/domain/card/parseCard.js';
import { CLEAR_CARD_RESULT, createRecognitionResult } from '../../fakes/recognizer.js';
import { LABORATORY_ROWS, LRI_ROWS, NATIONAL_ROWS, PORTAL_ROWS } from './cardRows.js';
import { summarizeFields } from './readRows.js';
import { mapLines, mapPoints, mapWords, rotateResult, tiltResult } from './transformResult.js';

const RUN_OPTIONS = { seed: 20240501, numRuns: 30 };

const numberBetween = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);

describe.each([
  ['LRI card', LRI_ROWS],
  ['national card', NATIONAL_ROWS],
  ['portal card', PORTAL_ROWS],
  ['laboratory table', LABORATORY_ROWS],
])('the reading of the %s', (_, rows) => {
  const result = createRecognitionResult(rows);
  const expected = parseCard(result);

  function expectUnchanged(arbitrary, transform) {
    const property = fc.property(arbitrary, (input) => {
      expect(parseCard(transform(input))).toEqual(expected);
    });
    fc.assert(property, RUN_OPTIONS);
  }

  test('does not depend on the order of blocks', () => {
    const shuffledBlocks = fc.shuffledSubarray(result.blocks, { minLength: result.blocks.length });

    expectUnchanged(shuffledBlocks, (blocks) => ({ ...result, blocks }));
  });

  test('does not depend on how words are split into lines', () => {
    const splitLine = (line) => line.elements.map((word) => ({ ...word, elements: [word] }));

    expectUnchanged(fc.func(fc.boolean()), (shouldSplit) =>
      mapLines(result, (line) => (shouldSplit(line.text) ? splitLine(line) : line)),
    );
  });

  test('does not depend on the scale', () => {
    expectUnchanged(numberBetween(0.3, 6), (scale) =>
      mapPoints(result, ({ x, y }) => ({ x: x * scale, y: y * scale })),
    );
  });

  test('does not depend on the rotation', () => {
    expectUnchanged(numberBetween(-180, 180), (degrees) => rotateResult(result, degrees));
  });

  test('does not depend on the perspective', () => {
    const view = fc.tuple(numberBetween(-0.2, 0.2), numberBetween(-0.2, 0.2), numberBetween(-8, 8));

    expectUnchanged(view, ([tiltX, tiltY, degrees]) =>
      tiltResult(rotateResult(result, degrees), tiltX, tiltY),
    );
  });

  test('does not depend on the skew of words without corner points', () => {
    expectUnchanged(numberBetween(-8, 8), (degrees) =>
      mapWords(rotateResult(result, degrees), ({ text, frame }) => ({ text, frame })),
    );
  });

  test('is the same when only lines have geometry', () => {
    expect(parseCard(mapWords(result, ({ text }) => ({ text })))).toEqual(expected);
  });
});

test('reads lines that have no geometry at all', () => {
  const lines = [{ text: 'Organic Carbon 0.42 %' }, { text: 'Nitrogen 250 kg/ha' }];

  expect(summarizeFields(parseCard({ blocks: [{ lines }] }))).toEqual({ oc: '0.42', n: '250' });
});

test('flags a value that lies between two rows', () => {
  const result = mapPoints(CLEAR_CARD_RESULT, ({ x, y }, { text }) => ({
    x,
    y: text === '250' ? y + 15 : y,
  }));

  expect(summarizeFields(parseCard(result)).n).toBe('250 (misalignedValue)');
});

test.each([-0.09, 0.09])('follows rows of level words that slope by %d', (slope) => {
  const result = mapPoints(CLEAR_CARD_RESULT, ({ x, y }, { frame }) => ({
    x,
    y: y + slope * frame.left,
  }));

  expect(summarizeFields(parseCard(result))).toEqual({ oc: '0.42', n: '250', p: '30', k: '400' });
});

test.each([-32, -24, 24, 32])(
  'trusts no value of a column displaced by %d px of a 32 px row',
  (offset) => {
    const result = mapPoints(CLEAR_CARD_RESULT, ({ x, y }, { text }) => ({
      x,
      y: Number(text) ? y + offset : y,
    }));

    const fields = Object.values(parseCard(result).fields);

    expect(fields.filter((field) => field && !field.uncertainty)).toEqual([]);
  },
);

test.each([
  [5, 0],
  [-5, 0],
  [90, 270],
  [175, 180],
  [185, 180],
  [270, 90],
])('turns text at %d° upright by %d°', (degrees, expected) => {
  expect(findUprightRotation(rotateResult(CLEAR_CARD_RESULT, degrees))).toBe(expected);
});

test('reads a value centred between two widely spaced lines of its label', () => {
  const result = createRecognitionResult([
    ['Parameter', 'Test Value', 'Unit'],
    ['Organic Carbon', '0.42', '%'],
    ['Available\nNitrogen (N)', '250', 'kg/ha'],
  ]);
  const spacedResult = mapWords(result, ({ text, frame }) => ({
    text,
    frame: { ...frame, top: frame.top * 1.4 },
  }));

  expect(summarizeFields(parseCard(spacedResult))).toEqual({ oc: '0.42', n: '250' });
});
