import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createVoicePlayer } from '../services/createVoicePlayer.js';
import { useAdapters } from './AdaptersContext.js';
import { useSettings } from './SettingsContext.jsx';

const VoiceContext = createContext(null);

export function VoiceProvider({ children }) {
  const { audio, system } = useAdapters();
  const { voiceOn } = useSettings().settings;
  const [player] = useState(() => createVoicePlayer(audio));

  useEffect(() => {
    if (!voiceOn) player.stopAll();
  }, [player, voiceOn]);

  // A readout can outlast the screen timeout, which would send the app to the background.
  const isPlaying = useSyncExternalStore(
    player.subscribe,
    () => player.getState().playbackId !== null,
  );
  useEffect(() => {
    system.setScreenAwake(isPlaying);
  }, [isPlaying, system]);

  // Without this, a clip pauses in the background and resumes in mid-sentence.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') player.stopAll();
    });
    return () => subscription.remove();
  }, [player]);

  return <VoiceContext value={player}>{children}</VoiceContext>;
}

export function useVoicePlayer() {
  return useContext(VoiceContext);
}

/** Returns `select(state)` of the player, and renders again only when that value changes. */
export function useVoiceState(select) {
  const { subscribe, getState } = useVoicePlayer();
  return useSyncExternalStore(subscribe, () => select(getState()));
}
