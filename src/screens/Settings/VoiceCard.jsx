import Caption from '../../components/Caption.jsx';
import Card from '../../components/Card.jsx';
import Chip from '../../components/Chip.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { useSettings, useTranslation } from '../../context/SettingsContext.jsx';
import { usePlayback } from '../../hooks/usePlayback.js';
import { VOICE_RATES } from '../../services/settingsStorage.js';

const RATE_ICONS = ['walk', 'bicycle', 'car'];

export default function VoiceCard() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { playClips } = usePlayback();

  function selectRate(voiceRate) {
    updateSettings({ voiceRate });
    playClips(['prompt_speed_sample'], voiceRate);
  }

  return (
    <Card>
      <SwitchRow
        icon="volume-high"
        title={t('settings.voice')}
        subtitle={t('settings.voiceHint')}
        isOn={settings.voiceOn}
        onChange={(voiceOn) => updateSettings({ voiceOn })}
      />
      <Caption>{t('settings.voiceSpeed')}</Caption>
      <WrappingRow role="radiogroup">
        {VOICE_RATES.map((rate, index) => (
          <Chip
            key={rate}
            icon={RATE_ICONS[index]}
            label={`${rate}×`}
            isSelected={rate === settings.voiceRate}
            onPress={() => selectRate(rate)}
          />
        ))}
      </WrappingRow>
    </Card>
  );
}
