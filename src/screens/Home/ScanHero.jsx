import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import SoilCardPicture from '../../components/illustrations/SoilCardPicture.jsx';
import { colors, pictureSizes, radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

export default function ScanHero({ onScan }) {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <View style={styles.circle} />
      <View style={styles.row}>
        <AppText bold size="title" color={colors.textOnDark} style={styles.question}>
          {t('home.question')}
        </AppText>
        <View>
          <SoilCardPicture width={pictureSizes.feature} cornerColor={colors.accent} />
        </View>
      </View>
      <Button variant="accent" icon="camera" label={t('home.scan')} onPress={onScan} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  circle: {
    position: 'absolute',
    top: -spacing.xl,
    right: -spacing.xl,
    width: pictureSizes.hero,
    height: pictureSizes.hero,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  question: { flex: 1 },
});
