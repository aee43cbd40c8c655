const RADIX = 36;

/** Returns an id that is unique across phones in practice, and safe as a file name. */
export function createId() {
  return `${Date.now().toString(RADIX)}-${Math.random().toString(RADIX).slice(2, 10)}`;
}
