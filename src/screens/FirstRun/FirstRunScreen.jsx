import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText.jsx';
import Caption from '../../components/Caption.jsx';
import SpeakerButton from '../../components/frame/SpeakerButton.jsx';
import FieldPicture from '../../components/illustrations/FieldPicture.jsx';
import Logo from '../../components/illustrations/Logo.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { colors, pictureSizes, radii, spacing } from '../../constants/theme.js';
import { useSettings } from '../../context/SettingsContext.jsx';
import { TRANSLATIONS } from '../../i18n/translations.js';
import LanguageButton from './LanguageButton.jsx';

const { kn, en } = TRANSLATIONS;

export default function FirstRunScreen() {
  const insets = useSafeAreaInsets();
  const { settings, updateSettings } = useSettings();
  const [isVoiceChosen, setIsVoiceChosen] = useState(false);

  function setVoice(voiceOn) {
    setIsVoiceChosen(true);
    updateSettings({ voiceOn });
  }

  function selectLanguage(language) {
    const voiceOn = settings.voiceOn && (isVoiceChosen || language === 'kn');
    updateSettings({ language, voiceOn, onboarded: true });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={pictureSizes.feature} />
          <AppText bold size="display" role="heading" color={colors.accent}>
            {kn.t('app.name')}
          </AppText>
          <AppText centered color={colors.textOnDark}>
            {kn.t('app.tagline')}
          </AppText>
          <View style={styles.speaker}>
            <SpeakerButton promptClipIds={['prompt_first_run']} />
          </View>
        </View>
        <FieldPicture />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View>
            <AppText bold centered size="title">
              {kn.t('firstRun.chooseLanguage')}
            </AppText>
            <Caption centered>{en.t('firstRun.chooseLanguage')}</Caption>
          </View>
          <LanguageButton translation={kn} onPress={() => selectLanguage('kn')} />
          <LanguageButton translation={en} onPress={() => selectLanguage('en')} />
          <SwitchRow
            icon="volume-high"
            title={kn.t('settings.voice')}
            subtitle={en.t('settings.voice')}
            isOn={settings.voiceOn}
            onChange={setVoice}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    marginBottom: -spacing.xxl,
    zIndex: 1,
  },
  speaker: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  panel: {
    gap: spacing.md,
    marginTop: -radii.hero,
    padding: spacing.lg,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
});
