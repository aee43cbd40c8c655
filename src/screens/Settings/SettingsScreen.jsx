import { Platform } from 'react-native';
import Card from '../../components/Card.jsx';
import Chip from '../../components/Chip.jsx';
import Screen from '../../components/frame/Screen.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import Message from '../../components/Message.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { tones } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useSettings, useTranslation } from '../../context/SettingsContext.jsx';
import { TRANSLATIONS } from '../../i18n/translations.js';
import BackupCard from './BackupCard.jsx';
import DeleteAllButton from './DeleteAllButton.jsx';
import VoiceCard from './VoiceCard.jsx';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { appVersion } = useAdapters().system;

  return (
    <Screen title={t('settings.title')} promptClipIds={['prompt_settings']}>
      <ScrollContent>
        <Card title={t('settings.language')}>
          <WrappingRow role="radiogroup">
            {Object.entries(TRANSLATIONS).map(([language, translation]) => (
              <Chip
                key={language}
                icon={language === settings.language ? 'checkmark-circle' : 'ellipse-outline'}
                label={translation.t('language.name')}
                isSelected={language === settings.language}
                onPress={() => updateSettings({ language })}
              />
            ))}
          </WrappingRow>
        </Card>
        <VoiceCard />
        <BackupCard />
        <Card title={t('about.title')} subtitle={t('about.version', { version: appVersion })}>
          <Message tone={tones.neutral} icon="lock-closed" text={t('about.privacy')} />
          {Platform.OS === 'ios' && (
            <Message tone={tones.neutral} icon="cloud" text={t('about.iCloud')} />
          )}
          <Message tone={tones.neutral} icon="information-circle" text={t('about.limits')} />
        </Card>
        <DeleteAllButton />
      </ScrollContent>
    </Screen>
  );
}
