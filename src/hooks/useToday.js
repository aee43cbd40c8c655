import { useState } from 'react';
import { toIsoDate } from '../domain/dates.js';

/** Returns the ISO date on which the calling component mounted. */
export function useToday() {
  const [today] = useState(() => toIsoDate(Date.now()));
  return today;
}
