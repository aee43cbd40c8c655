import { colors } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { useVoicePlayer, useVoiceState } from '../../context/VoiceContext.jsx';
import { useVoicePrompt } from '../../hooks/useVoicePrompt.js';
import IconButton from '../IconButton.jsx';

/** Plays the screen's prompt on entry and on a tap. During any sound, a tap stops it. */
export default function SpeakerButton({ promptClipIds }) {
  const { t } = useTranslation();
  const playPrompt = useVoicePrompt(promptClipIds);
  const { stopAll } = useVoicePlayer();
  const isPlaying = useVoiceState((state) => state.playbackId !== null);

  return isPlaying ? (
    <IconButton
      icon="volume-high"
      label={t('voice.stop')}
      color={colors.header}
      fill={colors.accent}
      onPress={stopAll}
    />
  ) : (
    <IconButton
      icon="volume-high"
      label={t('voice.playPrompt')}
      color={colors.textOnDark}
      onPress={playPrompt}
    />
  );
}
