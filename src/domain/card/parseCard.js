import { parseNumber } from '../numbers.js';
import { getRating } from '../soil/rating.js';

const LABELS = { oc: /carbon/i, n: /nitrogen/i, p: /phosphorus/i, k: /potassium/i };

export const EMPTY_READING = {
  fields: { oc: null, n: null, p: null, k: null, ph: null },
  extras: { ec: null, s: null, zn: null, b: null, fe: null, mn: null, cu: null },
  unreadReasons: {},
  testDate: null,
  cardNumber: null,
};

/** Reads the number in the block that follows each nutrient's name. */
export function parseCard({ blocks }) {
  const fields = { ...EMPTY_READING.fields };
  for (const [id, label] of Object.entries(LABELS)) {
    const index = blocks.findIndex((block) => label.test(block.text));
    const value = index < 0 ? null : parseNumber(blocks[index + 1]?.text ?? '');
    if (value === null) continue;
    const rating = getRating(id, value);
    fields[id] = { value, range: null, rating, confidence: 0.9, uncertainty: null };
  }
  return { ...EMPTY_READING, fields };
}
