/** 0 to 9999999.99 without digit grouping. There is no clip for a crore. */
const SUPPORTED_NUMBER = /^\d{1,7}(\.\d{1,2})?$/;
const TRAILING_ZEROS = /0+$/;

const SCALES = [
  { clipId: 'lakh', size: 100_000 },
  { clipId: 'thousand', size: 1000 },
];

function inflectClipId(clipId, remainder) {
  return remainder > 0 ? `${clipId}_combining` : clipId;
}

function getIntegerClipIds(integer) {
  if (integer === 0) return ['n0'];

  const clipIds = [];
  let remainder = integer;
  for (const scale of SCALES) {
    const count = Math.floor(remainder / scale.size);
    remainder %= scale.size;
    if (count > 0) clipIds.push(`n${count}`, inflectClipId(scale.clipId, remainder));
  }

  const hundredCount = Math.floor(remainder / 100);
  remainder %= 100;
  if (hundredCount > 0) clipIds.push(inflectClipId(`n${hundredCount * 100}`, remainder));
  if (remainder > 0) clipIds.push(`n${remainder}`);
  return clipIds;
}

function getDecimalClipIds(decimalDigits) {
  const spokenDigits = [...decimalDigits.replace(TRAILING_ZEROS, '')];
  if (spokenDigits.length === 0) return [];
  return ['point', ...spokenDigits.map((digit) => `n${digit}`)];
}

/**
 * Returns the ids of the clips that speak `numberText`, a number as displayed but without digit
 * grouping, such as '174.9'. It takes text so that speech never rounds differently from the screen.
 */
export function getNumberClipIds(numberText) {
  if (!SUPPORTED_NUMBER.test(numberText)) {
    throw new RangeError(
      `numberText must be 0 to 9999999.99, ungrouped, with at most 2 decimals: ${numberText}`,
    );
  }
  const [integerDigits, decimalDigits = ''] = numberText.split('.');
  return [...getIntegerClipIds(Number(integerDigits)), ...getDecimalClipIds(decimalDigits)];
}
