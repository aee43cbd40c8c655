import { audio as deviceAudio } from '../../src/adapters/audio.js';

export const audio = {
  /** A browser refuses to play sound before the first tap. */
  async playClip(clipId, rate, signal) {
    if (navigator.userActivation.hasBeenActive) await deviceAudio.playClip(clipId, rate, signal);
  },
};
