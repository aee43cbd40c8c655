const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the local calendar day of a `Date` or timestamp as `YYYY-MM-DD`. */
export function toIsoDate(time) {
  const date = new Date(time);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Returns local noon on `isoDate`. `new Date(isoDate)` would give midnight in UTC. */
export function parseIsoDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function isValidIsoDate(text) {
  return ISO_DATE.test(text) && toIsoDate(parseIsoDate(text)) === text;
}
