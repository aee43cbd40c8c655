/** Records each clip. A clip plays until the test calls `finish` or `fail` on it, or it is stopped. */
export function createFakeAudio() {
  const clips = [];
  return {
    clips,
    getPlayingClipIds: () => clips.filter((clip) => clip.isPlaying).map((clip) => clip.id),

    playClip(id, rate, signal) {
      const clip = { id, rate, isPlaying: true };
      clips.push(clip);
      return new Promise((resolve, reject) => {
        clip.finish = resolve;
        clip.fail = () => reject(new Error(`Clip ${id} failed`));
        signal.onabort = resolve;
      }).finally(() => {
        clip.isPlaying = false;
      });
    },
  };
}
