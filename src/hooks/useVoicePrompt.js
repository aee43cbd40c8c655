import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSettings } from '../context/SettingsContext.jsx';
import { usePlayback } from './usePlayback.js';

/**
 * With guidance on, plays `clipIds` when the screen gains focus and when they change. Returns a
 * function that plays them regardless of the setting.
 */
export function useVoicePrompt(clipIds) {
  const { playClips } = usePlayback();
  const { voiceOn } = useSettings().settings;
  const isFocused = useIsFocused();
  const promptKey = clipIds.join();

  const playPrompt = () => playClips(clipIds);
  const playCurrentPrompt = useEffectEvent(playPrompt);

  useEffect(() => {
    if (isFocused && voiceOn) playCurrentPrompt();
  }, [isFocused, voiceOn, promptKey]);

  return playPrompt;
}
