/** A position followed by three digits and any number of digit pairs before them. */
const INDIAN_GROUP_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

/** Groups the digits of a number or numeric string in the Indian way: 12,34,567.5. */
export function formatNumber(number) {
  const [integer, fraction] = String(number).split('.');
  const groupedInteger = integer.replace(INDIAN_GROUP_BOUNDARY, ',');
  return fraction === undefined ? groupedInteger : `${groupedInteger}.${fraction}`;
}
