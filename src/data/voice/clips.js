import { NAME_CLIPS } from './names.js';
import { NUMBER_CLIPS } from './numbers.js';
import { PHRASE_CLIPS } from './phrases.js';
import { PROMPT_CLIPS } from './prompts.js';

/**
 * Kannada text by clip id. An id is also a file name and must be ASCII snake_case, because Android
 * resolves bundled audio as raw resources. Run `npm run build:voice` after a change.
 */
export const VOICE_CLIPS = { ...NUMBER_CLIPS, ...NAME_CLIPS, ...PHRASE_CLIPS, ...PROMPT_CLIPS };
