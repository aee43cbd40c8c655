import isEqual from 'fast-deep-equal';
import { SOIL_PARAMETERS } from '../../data/soilParameters.js';
import { createEntry, isEntryEmpty } from '../../domain/draft/soilEntry.js';

/** Returns the text of a soil form error, or undefined without `errorKey`. */
export function formatEntryError(t, parameterId, errorKey) {
  return errorKey && t(errorKey, SOIL_PARAMETERS[parameterId]);
}

/** Returns why a scanned field is amber, or null once the user has changed `entry`. */
export function formatScanWarning(t, reading, parameterId, entry) {
  const unreadReason = reading.unreadReasons[parameterId];
  if (unreadReason && isEntryEmpty(entry)) return t(`uncertain.${unreadReason}`);

  const field = reading.fields[parameterId];
  if (!field?.uncertainty || !isEqual(entry, createEntry(field))) return null;
  const { reason, printedText, printedRating } = field.uncertainty;
  return t(`uncertain.${reason}`, {
    printedText,
    rating: printedRating && t(`status.${printedRating}`),
    ...SOIL_PARAMETERS[parameterId],
  });
}
