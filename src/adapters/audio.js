import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { CLIP_FILES } from '../../assets/voice/index.js';

function playToEnd(player, rate, signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', resolve);
    player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
      if (error) reject(new Error(`Playback failed: ${error}`));
      else if (didJustFinish) resolve();
    });
    player.setPlaybackRate(rate);
    player.play();
  });
}

export const audio = {
  /**
   * iOS defaults `playsInSilentMode` to false. In any other `interruptionMode`, Android takes and
   * returns the audio focus for each word of a readout.
   */
  configureSession: () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),

  /**
   * Resolves when the clip ends or `signal` aborts, and rejects when it fails. Each clip has its
   * own player, because an iOS playlist skips a failed clip without an error.
   */
  async playClip(clipId, rate, signal) {
    const player = createAudioPlayer(CLIP_FILES[clipId], { keepAudioSessionActive: true });
    try {
      await playToEnd(player, rate, signal);
    } finally {
      // `remove` only unregisters the player: it neither stops nor frees it.
      player.pause();
      player.remove();
      player.release();
    }
  },
};
