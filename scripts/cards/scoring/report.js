import { EXTRA_PARAMETER_IDS, NUTRIENT_IDS } from '../../../src/data/soilParameters.js';

const PARAMETER_GROUPS = { 'OC, N, P, K': NUTRIENT_IDS, pH: ['ph'], Extras: EXTRA_PARAMETER_IDS };

const CORRECT_OUTCOMES = ['correct', 'correctAmber', 'correctRequiredAmber'];
const MISS_LABELS = {
  empty: 'Empty',
  wrongAmber: 'Wrong but amber',
  wrongWithoutAmber: 'Wrong without amber',
  missingAmber: 'Uncertain without amber',
  falsePositive: 'Read where null is expected',
};

export function isMiss({ outcome }) {
  return outcome in MISS_LABELS;
}

function formatShare(count, total) {
  return total === 0 ? '-' : `${((100 * count) / total).toFixed(1)}%`;
}

function countOutcomes(scores, outcomes) {
  return scores.filter(({ outcome }) => outcomes.includes(outcome)).length;
}

function summarizeGroup(scores) {
  const legibleCount = scores.filter(({ expected }) => expected !== null).length;
  const correctCount = countOutcomes(scores, CORRECT_OUTCOMES);
  const unrecognized = scores.filter((score) => isMiss(score) && score.isRecognized === false);
  const missCounts = Object.entries(MISS_LABELS).map(([outcome, label]) => [
    label,
    countOutcomes(scores, [outcome]),
  ]);
  return {
    'Legible fields': legibleCount,
    'Fields where null is expected': scores.length - legibleCount,
    Correct: correctCount,
    ...Object.fromEntries(missCounts),
    'Misses absent from the recognized text': unrecognized.length,
    'Correct share': formatShare(correctCount, legibleCount),
    'Correct share, those misses aside': formatShare(
      correctCount,
      legibleCount - unrecognized.length,
    ),
    'Amber share of correct': formatShare(
      countOutcomes(scores, ['correctAmber']),
      countOutcomes(scores, ['correct', 'correctAmber']),
    ),
  };
}

/** Returns `{ [measure]: { [parameter group]: figure } }`, the shape that console.table prints. */
export function summarizeScores(scores) {
  const table = {};
  for (const [group, ids] of Object.entries(PARAMETER_GROUPS)) {
    const groupScores = scores.filter(({ id }) => ids.includes(id));
    if (groupScores.length === 0) continue;
    for (const [measure, figure] of Object.entries(summarizeGroup(groupScores))) {
      table[measure] = { ...table[measure], [group]: figure };
    }
  }
  return table;
}

function formatRange({ min, max }) {
  if (min === null) return `<${max}`;
  if (max === null) return `>${min}`;
  return `${min}-${max}`;
}

function formatField(field) {
  if (field === null) return 'nothing';
  const { value, range, rating, status } = field;
  const parts = [range ? formatRange(range) : value?.toString(), rating, status];
  return parts.filter(Boolean).join(' ');
}

export function formatMiss({ id, outcome, expected, actual, isRecognized }) {
  const comparison = `expected ${formatField(expected)}, read ${formatField(actual)}`;
  const line = `${id}: ${MISS_LABELS[outcome]}: ${comparison}`;
  if (isRecognized === null) return line;
  return `${line}; printed value ${isRecognized ? 'in' : 'absent from'} the recognized text`;
}
