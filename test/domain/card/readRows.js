import { parseCard } from '../../../src/domain/card/parseCard.js';
import { createRecognitionResult } from '../../fakes/recognizer.js';

function formatMeasurement({ value, range, rating }) {
  if (!range) return String(value ?? rating);
  if (range.min === null) return `<${range.max}`;
  return range.max === null ? `>${range.min}` : `${range.min}-${range.max}`;
}

function formatField(field) {
  const measurement = formatMeasurement(field);
  return field.uncertainty ? `${measurement} (${field.uncertainty.reason})` : measurement;
}

/** Returns the fields that were read, such as `{ n: '140-280', p: '4.19 (repairedValue)' }`. */
export function summarizeFields({ fields }) {
  const readFields = Object.entries(fields).filter(([, field]) => field);
  return Object.fromEntries(readFields.map(([id, field]) => [id, formatField(field)]));
}

export function parseRows(...rows) {
  return parseCard(createRecognitionResult(rows));
}

export function readRows(...rows) {
  return summarizeFields(parseRows(...rows));
}
