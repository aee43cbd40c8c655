import { LRI_ROWS } from './cardRows.js';
import { parseRows } from './readRows.js';

const readExtras = (row) => parseRows(['Organic carbon', '0.42'], ['Nitrogen', '250'], row).extras;

test('reads the lowest LRI class as deficient and any other as sufficient', () => {
  expect(parseRows(...LRI_ROWS).extras).toEqual({
    ec: { status: 'normal', confidence: 0.95 },
    s: { status: 'deficient', confidence: 0.95 },
    zn: { status: 'sufficient', confidence: 0.95 },
    b: { status: 'sufficient', confidence: 0.95 },
    fe: { status: 'deficient', confidence: 0.95 },
    mn: { status: 'sufficient', confidence: 0.95 },
    cu: { status: 'sufficient', confidence: 0.95 },
  });
});

test.each([
  ['Electrical conductivity', '0.4', 'normal', 'ec'],
  ['Electrical conductivity', '2.6', 'saline', 'ec'],
  ['Zinc', '0.59', 'deficient', 'zn'],
  ['Zinc', '0.6', 'sufficient', 'zn'],
  ['Manganese', '1.8', 'deficient', 'mn'],
])('reads %s of %s as %s', (label, value, status, id) => {
  expect(readExtras([label, value])[id]).toEqual({ status, confidence: 0.85 });
});

test.each([
  ['Low', 'deficient'],
  ['Deficient', 'deficient'],
  ['Medium', 'sufficient'],
  ['ಸಾಕಷ್ಟು', 'sufficient'],
])('reads the word %s alone as an uncertain %s', (word, status) => {
  expect(readExtras(['Sulphur', '', word]).s).toEqual({ status, confidence: 0.45 });
});

test('keeps the printed status, as uncertain, when the number disagrees', () => {
  expect(readExtras(['Iron', '32', 'Deficient']).fe).toEqual({
    status: 'deficient',
    confidence: 0.4,
  });
});

test('ignores a dose of zinc sulphate', () => {
  expect(readExtras(['Zinc sulphate', '2.5']).zn).toBeNull();
});

test('ignores a value in kg/ha', () => {
  expect(readExtras(['Sulphur', '15', 'kg/ha']).s).toBeNull();
});
