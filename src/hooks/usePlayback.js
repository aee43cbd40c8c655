import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useSettings } from '../context/SettingsContext.jsx';
import { useVoicePlayer } from '../context/VoiceContext.jsx';

/** Plays sounds that belong to the calling component. They stop when its screen is left. */
export function usePlayback() {
  const player = useVoicePlayer();
  const playbackId = useId();
  const { voiceOn, voiceRate } = useSettings().settings;

  const stopPlayback = useCallback(() => player.stopPlayback(playbackId), [player, playbackId]);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  const playSegments = (segments, rate = voiceRate) =>
    player.playSegments(playbackId, segments, rate);
  const playClips = (clipIds, rate) => playSegments([{ rowId: null, clipIds }], rate);

  /** Plays only while voice guidance is on. */
  function playGuidance(clipIds) {
    if (voiceOn) playClips(clipIds);
  }

  return { playbackId, playSegments, playClips, playGuidance, stopPlayback };
}
