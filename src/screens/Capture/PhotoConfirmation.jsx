import { Image, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Screen from '../../components/frame/Screen.jsx';
import { colors, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

export default function PhotoConfirmation({ uri, onConfirm, onRetake }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant="secondary"
        icon="camera-reverse"
        label={t('capture.retake')}
        onPress={onRetake}
      />
      <Button icon="checkmark" label={t('capture.usePhoto')} onPress={onConfirm} />
    </>
  );
  return (
    <Screen
      isDark
      title={t('capture.title')}
      promptClipIds={['prompt_confirm_photo']}
      footer={footer}
    >
      <AppText bold centered color={colors.textOnDark} style={styles.question}>
        {t('capture.confirm')}
      </AppText>
      <Image
        alt={t('photo.label')}
        source={{ uri }}
        resizeMode="contain"
        resizeMethod="resize"
        style={styles.photo}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.lg },
  photo: { flex: 1, marginBottom: spacing.lg },
});
