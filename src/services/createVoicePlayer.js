import { createObservableState } from './createObservableState.js';
import { delay } from './delay.js';
import { withTimeout } from './withTimeout.js';

const SEGMENT_PAUSE_MS = 500;

/** Longer than the longest clip at the slowest speed. */
const CLIP_TIMEOUT_MS = 20_000;

const IDLE_STATE = { playbackId: null, rowId: null };

/**
 * Returns the app's one sound source. Its state names the current playback and the row that is
 * being spoken.
 */
export function createVoicePlayer(audio) {
  const { getState, setState, subscribe } = createObservableState(IDLE_STATE);
  let controller = null;

  function stopAll() {
    controller?.abort();
    setState(IDLE_STATE);
  }

  /** Leaves any other playback running: the next screen's prompt can start before this call. */
  function stopPlayback(playbackId) {
    if (getState().playbackId === playbackId) stopAll();
  }

  async function playInOrder(segments, rate, signal) {
    for (const [index, { rowId, clipIds }] of segments.entries()) {
      if (index > 0) await delay(SEGMENT_PAUSE_MS);
      if (signal.aborted) return;
      setState({ rowId });
      for (const clipId of clipIds) {
        await withTimeout(audio.playClip(clipId, rate, signal), CLIP_TIMEOUT_MS);
        if (signal.aborted) return;
      }
    }
  }

  /**
   * Replaces the current playback with `segments`. Resolves false if a clip fails. Nothing after
   * that clip is played, because a skipped clip turns 174 into 74.
   */
  async function playSegments(playbackId, segments, rate) {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    setState({ playbackId });
    try {
      await playInOrder(segments, rate, signal);
      return true;
    } catch {
      return false;
    } finally {
      if (!signal.aborted) stopAll();
    }
  }

  return { getState, subscribe, playSegments, stopPlayback, stopAll };
}
