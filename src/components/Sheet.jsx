import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme.js';
import { useTranslation } from '../context/SettingsContext.jsx';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import Overlay from './Overlay.jsx';

/** A bottom sheet. It is shown while it is mounted. */
export default function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText bold size="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={colors.text}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingBottom: 0,
  },
  title: { flex: 1 },
});
