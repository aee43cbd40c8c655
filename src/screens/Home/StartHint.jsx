import { StyleSheet, View } from 'react-native';
import Caption from '../../components/Caption.jsx';
import Icon from '../../components/Icon.jsx';
import CropPicture from '../../components/illustrations/CropPicture.jsx';
import FertilizerBag from '../../components/illustrations/FertilizerBag.jsx';
import SoilCardPicture from '../../components/illustrations/SoilCardPicture.jsx';
import { colors, pictureSizes, radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

/** The hint for a new user, and the same in pictures: card, crop, fertilizer. */
export default function StartHint() {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <View style={styles.pictures}>
        <SoilCardPicture width={pictureSizes.large} cornerColor={colors.primary} />
        <Icon name="arrow-forward" size="small" />
        <CropPicture speciesId="ragi" size="large" />
        <Icon name="arrow-forward" size="small" />
        <FertilizerBag fertilizerId="urea" size="large" />
      </View>
      <Caption centered>{t('home.hint')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  pictures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});
