import { isValidIsoDate } from '../../dates.js';
import { sortBy } from '../../collections.js';
import { findNearLine, MAX_LINE_OFFSET } from '../page/geometry.js';

const MAX_VALUE_GAP = 20;

/** In order of preference. */
const DATE_LABELS = [
  /date of (?:soil )?(?:test|analysis)\w*(?: report)?|(?:test|analysis)\w* date|tested on|ಪರೀಕ್ಷ\S* ದಿನಾಂಕ/i,
  /date of (?:report|issue)\w*|(?:report|issue)\w* date|(?:reported|issued) on/i,
  /date of (?:soil )?(?:sampl|collect)\w*(?: collection| received)?|(?:sampl|collect)\w* date|(?:collected|sampled) on/i,
  /^dated?(?! of)|^(?:ಮಾದರಿ.*)?ದಿನಾಂಕ/i,
];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_FIRST_DATE = /^(20\d\d)[-/.](\d\d)[-/.](\d\d)(?!\d)/;
const DAY_FIRST_DATE =
  /^(\d\d?)(?:st|nd|rd|th)?[-/. ]+(\d\d?|[a-z]{3,9})[-/., ]+(?:20)?(\d\d)(?!\w)/i;

const CARD_NUMBER_LABEL = /(?:health card|^card|shc) (?:number|no|id)\b|ಕಾರ್ಡ್ ಸಂಖ್ಯೆ/i;
/** Runs to the last `No`, to cover `Survey No., Khasra No./ Dag No.`. */
const SURVEY_NUMBER_LABEL =
  /\b(?:survey|sy)\b(?:[ .,/]*(?:khasra|dag|hissa|number|no)\b)+|(?:ಸರ್ವೆ|ಸರ್ವೇ)\D*(?:ಸಂಖ್ಯೆ|ನಂಬರ್|ನಂ)/i;
const CARD_NUMBER = /^(?=\S*\d)[a-z\d][a-z\d/-]{3,39}(?=,? |$)/i;
const SURVEY_NUMBER = /^\d[a-z\d/*-]{0,39}(?=,? |$)/i;

const LEADING_PUNCTUATION = /^[ :=.,)|-]+/;

/** Returns the text that follows `match` in its cell and in the cells to the right. */
function getTextAfter(match, cell, cells) {
  const nextCells = findNearLine(cells, cell, MAX_LINE_OFFSET).filter(
    ({ left }) => left >= cell.right && left - cell.right <= MAX_VALUE_GAP,
  );
  const texts = sortBy(nextCells, ({ left }) => left).map(({ text }) => text);
  const remainder = cell.text.slice(match.index + match[0].length);
  return [remainder, ...texts].join(' ').replace(LEADING_PUNCTUATION, '');
}

function findLabelledValue(cells, labelPattern, parseValue) {
  for (const cell of cells) {
    const match = labelPattern.exec(cell.text);
    const value = match && parseValue(getTextAfter(match, cell, cells));
    if (value) return value;
  }
  return null;
}

function parseDateParts(text) {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) return yearFirst.slice(1);

  const dayFirst = DAY_FIRST_DATE.exec(text);
  if (!dayFirst) return [];
  const [, day, month, year] = dayFirst;
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  return [`20${year}`, String(monthNumber), day];
}

function parseDate(text) {
  const isoDate = parseDateParts(text)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return isValidIsoDate(isoDate) ? isoDate : null;
}

/** Returns the labelled test, report or sampling date as `YYYY-MM-DD`, or null. */
export function findTestDate(cells) {
  const dates = DATE_LABELS.map((label) => findLabelledValue(cells, label, parseDate));
  return dates.find(Boolean) ?? null;
}

/** Returns the labelled card number, else the survey number, or null. */
export function findCardNumber(cells) {
  return (
    findLabelledValue(cells, CARD_NUMBER_LABEL, (text) => CARD_NUMBER.exec(text)?.[0]) ??
    findLabelledValue(cells, SURVEY_NUMBER_LABEL, (text) => SURVEY_NUMBER.exec(text)?.[0])
  );
}
