import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../constants/theme.js';
import { useTranslation } from '../context/SettingsContext.jsx';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import Caption from './Caption.jsx';
import Disc from './Disc.jsx';
import Icon from './Icon.jsx';
import Overlay from './Overlay.jsx';

/** Asks for a confirmation. It is shown while it is mounted. */
export default function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const tone = isDestructive ? tones.low : tones.success;
  return (
    <Overlay onClose={onCancel} style={styles.overlay}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Disc color={tone.fill}>
            <Icon name={icon} color={tone.text} />
          </Disc>
          <AppText bold centered size="title" role="heading">
            {title}
          </AppText>
        </View>
        <Caption centered size="body">
          {message}
        </Caption>
        <Button
          icon={icon}
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button
          icon="arrow-undo"
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  dialog: { flexGrow: 0, borderRadius: radii.hero, backgroundColor: colors.surface },
  content: { gap: spacing.md, padding: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.sm },
});
