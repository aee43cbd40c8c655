import { NUTRIENT_IDS } from '../../data/soilParameters.js';

/** Returns how well the draft's card was read: 'none' without a scan, else from worst to best. */
export function getScanStatus({ source, reading, savedReport }) {
  if (source === 'manual' || savedReport !== null) return 'none';
  const { fields, unreadReasons } = reading;
  const missedIds = NUTRIENT_IDS.filter((id) => fields[id] === null && !unreadReasons[id]);
  if (missedIds.length === NUTRIENT_IDS.length) return 'unread';
  if (missedIds.length > 0) return 'incomplete';
  return NUTRIENT_IDS.some((id) => unreadReasons[id] || fields[id].uncertainty)
    ? 'uncertain'
    : 'read';
}
