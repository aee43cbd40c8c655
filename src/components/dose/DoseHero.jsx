import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { buildDoseReadout } from '../../domain/speech/readouts.js';
import { useReadout } from '../../hooks/useReadout.js';
import Button from '../Button.jsx';
import CropSummary from './CropSummary.jsx';

export default function DoseHero({ recommendation }) {
  const { t } = useTranslation();
  const { isPlaying, toggleReadout } = useReadout(buildDoseReadout, recommendation);
  return (
    <View style={styles.hero}>
      <CropSummary recommendation={recommendation} color={colors.textOnDark} />
      <Button
        variant="accent"
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'voice.stopReadout' : 'dose.play')}
        onPress={toggleReadout}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
});
