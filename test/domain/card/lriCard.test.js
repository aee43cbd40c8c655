import { LRI_ROWS } from './cardRows.js';
import { parseRows, readRows } from './readRows.js';

const LABEL_INDEX = 1;
const VALUE_INDEX = 2;

const LEGEND_ROWS = [
  ['mda 9orm', '<0.25', '0.25-0.5', '0.5-0.75'],
  ['e9 mdws', '<140', '140-280', '280-560'],
  ['e9 dow3', '<11.5', '11.5-23', '23-57'],
  ['e9 Zoe3', '<72', '72-145', '145-337'],
];

function replaceCell(symbol, cellIndex, text) {
  return LRI_ROWS.map((row) =>
    row[LABEL_INDEX].includes(symbol) ? row.with(cellIndex, text) : row,
  );
}

/** Puts each legend row beside the result row of the same nutrient. */
function addLegend(rows) {
  return rows.map((row, index) => [...row, ...(LEGEND_ROWS[index - 3] ?? [])]);
}

test.each([
  ['the panel', LRI_ROWS],
  ['the panel without its header', LRI_ROWS.slice(1)],
  ['the spread', addLegend(LRI_ROWS)],
])('reads the classes of %s', (_, rows) => {
  expect(readRows(...rows)).toEqual({
    ph: '6.5-7.3',
    oc: '0.25-0.5',
    n: '140-280',
    p: '23-57',
    k: '337-675',
  });
});

test('reads a class among Kannada noise in a single phrase', () => {
  expect(readRows(['05 ©23, dows (P205) 23-57 3.790/a3'])).toEqual({ p: '23-57' });
});

test('keeps a class as a range without a number', () => {
  expect(parseRows(...LRI_ROWS).fields.n).toEqual({
    value: null,
    range: { min: 140, max: 280 },
    rating: 'low',
    confidence: 0.95,
    uncertainty: null,
  });
});

test.each([
  ['p', '<23', 'low', '(P205)'],
  ['k', '> 337', 'high', '(K20)'],
  ['k', '72 – 145', 'low', '(K20)'],
  ['oc', '>1.00', 'high', '(OC)'],
])('rates %s of %s as %s', (id, text, rating, symbol) => {
  const { fields } = parseRows(...replaceCell(symbol, VALUE_INDEX, text));

  expect(fields[id]).toMatchObject({ rating, uncertainty: null });
});

test.each([
  ['2357', '23-57', 'p', '(P205)'],
  ['23 57', '23-57', 'p', '(P205)'],
  ['23.57', '23-57', 'p', '(P205)'],
  ['05-0.75', '0.5-0.75', 'oc', '(OC)'],
  ['0.50.75', '0.5-0.75', 'oc', '(OC)'],
  ['>100', '>1', 'oc', '(OC)'],
  ['140-286', '140-280', 'n', '(N)'],
  ['l40-28O', '140-280', 'n', '(N)'],
  ['700', '>700', 'n', '(N)'],
])('repairs %s to the class %s', (text, expected, id, symbol) => {
  expect(readRows(...replaceCell(symbol, VALUE_INDEX, text))[id]).toBe(
    `${expected} (repairedValue)`,
  );
});

test('flags a range that spans several ratings', () => {
  expect(readRows(...replaceCell('(N)', VALUE_INDEX, '>140')).n).toBe('>140 (repairedValue)');
});

test('leaves one bound of a range empty', () => {
  expect(readRows(...replaceCell('(N)', VALUE_INDEX, '280')).n).toBeUndefined();
});

test('rejects the class of another nutrient', () => {
  expect(readRows(...replaceCell('(K20)', VALUE_INDEX, '23-57')).k).toBeUndefined();
});

test('identifies a row that lost its label by its class', () => {
  expect(readRows(...replaceCell('(N)', LABEL_INDEX, '')).n).toBe('140-280');
});

test('flags classes that lost every label', () => {
  const rows = LRI_ROWS.map((row) => row.with(LABEL_INDEX, ''));

  expect(readRows(...rows).n).toBe('140-280 (weakLabel)');
});

test('leaves a blank value empty beside the legend', () => {
  expect(readRows(...addLegend(replaceCell('(N)', VALUE_INDEX, ''))).n).toBeUndefined();
});

test.each([
  ['with', 0],
  ['without', 1],
])('reads nothing from an unfilled spread %s its header', (_, firstRowIndex) => {
  const blankRows = LRI_ROWS.map((row, index) => (index > 0 ? row.with(VALUE_INDEX, '') : row));

  expect(readRows(...addLegend(blankRows).slice(firstRowIndex))).toEqual({});
});

test('reads nothing from the legend alone', () => {
  expect(readRows(...LEGEND_ROWS)).toEqual({});
});

test('flags a number whose Kannada unit is unread', () => {
  const rows = [
    ['mda (OC)', '0.42', 'Besm'],
    ['e9 mdws (N)', '112.5', '8.mo/a3d'],
  ];

  expect(readRows(...rows)).toEqual({ oc: '0.42', n: '112.5 (weakLabel)' });
});

test('ignores a symbol in the noise of a Kannada name', () => {
  expect(parseRows(['04 Fe 23 (N) 140-280']).extras.fe).toBeNull();
});
