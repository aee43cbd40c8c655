/** A scanned field with a lower confidence is shown in amber. */
export const CONFIDENCE_THRESHOLD = 0.7;
