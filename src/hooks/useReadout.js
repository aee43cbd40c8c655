import { useEffect } from 'react';
import { useTranslation } from '../context/SettingsContext.jsx';
import { useToast } from '../context/ToastContext.jsx';
import { useVoiceState } from '../context/VoiceContext.jsx';
import { usePlayback } from './usePlayback.js';

/** Starts and stops `buildReadout(content)`. A change of `content` stops the outdated readout. */
export function useReadout(buildReadout, content) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { playbackId, playSegments, stopPlayback } = usePlayback();
  const isPlaying = useVoiceState((state) => state.playbackId === playbackId);

  useEffect(() => stopPlayback, [content, stopPlayback]);

  async function playReadout() {
    const isSuccessful = await playSegments(buildReadout(content));
    if (!isSuccessful) showToast('error', t('voice.failed'));
  }

  return { isPlaying, toggleReadout: isPlaying ? stopPlayback : playReadout };
}
