function formatRange({ min, max }) {
  if (min === null) return `<${max}`;
  if (max === null) return `>${min}`;
  // A card prints 5.5–6.0, not 5.5–6.
  const hasFraction = !Number.isInteger(min) || !Number.isInteger(max);
  const formatLimit = (limit) => (hasFraction && Number.isInteger(limit) ? `${limit}.0` : limit);
  return `${formatLimit(min)}–${formatLimit(max)}`;
}

/** Returns a value or a range as a card prints it, or null when there is neither. */
export function formatSoilValue({ value, range }) {
  if (range !== null) return formatRange(range);
  return value === null ? null : String(value);
}
