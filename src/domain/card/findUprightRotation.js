import { findTextAngle } from './page/deskew.js';
import { extractWords } from './page/words.js';

/** Returns the clockwise rotation, 0, 90, 180 or 270, that makes the recognized text upright. */
export function findUprightRotation(recognitionResult) {
  const angle = findTextAngle(extractWords(recognitionResult)) ?? 0;
  const quarterTurnCount = Math.round(angle / (Math.PI / 2));
  return (360 - 90 * quarterTurnCount) % 360;
}
