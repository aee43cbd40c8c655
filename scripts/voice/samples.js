// Operations on mono Float32Array samples, where 1 is full scale.

/** The rate of the diphone database. */
export const SAMPLE_RATE_HZ = 16_000;

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
const LEADING_MARGIN_MS = 20;
const TRAILING_MARGIN_MS = 40;

const MIN_AUDIBLE_RMS_DBFS = -45;
const TARGET_RMS_DBFS = -18;

function convertDecibelsToRatio(decibels) {
  return 10 ** (decibels / 20);
}

function computeRms(samples) {
  if (samples.length === 0) return 0;
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(sumOfSquares / samples.length);
}

export function assertAudible(samples) {
  if (computeRms(samples) < convertDecibelsToRatio(MIN_AUDIBLE_RMS_DBFS)) {
    throw new Error(`Silent clip: RMS level is below ${MIN_AUDIBLE_RMS_DBFS} dBFS`);
  }
}

/**
 * Removes the first and the last of `segments`, which are pauses, from `samples`, leaving a short
 * margin. A level threshold would not work: the database's pauses are as loud as weak consonants.
 */
export function trimPauses(samples, segments) {
  const totalMs = segments.reduce((sum, { durationMs }) => sum + durationMs, 0);
  const startMs = segments[0].durationMs - LEADING_MARGIN_MS;
  const endMs = totalMs - segments.at(-1).durationMs + TRAILING_MARGIN_MS;
  return samples.slice(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
}

export function normalizeLevel(samples) {
  const gain = convertDecibelsToRatio(TARGET_RMS_DBFS) / computeRms(samples);
  return samples.map((sample) => sample * gain);
}
