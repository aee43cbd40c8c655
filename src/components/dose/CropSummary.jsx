import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getCrop } from '../../data/crops.js';
import AppText from '../AppText.jsx';
import CropPicture from '../illustrations/CropPicture.jsx';

/** The crop, variant and size of a recommendation, in text of `color`. */
export default function CropSummary({ recommendation, color }) {
  const { formatSize, getRowText, getShortName } = useTranslation();
  const crop = getCrop(recommendation.cropId);
  const variant = getRowText(crop, 'variant');
  return (
    <View accessible style={styles.row}>
      <CropPicture speciesId={crop.speciesId} size="large" />
      <View style={styles.texts}>
        <AppText bold size="title" color={color}>
          {getShortName(crop)}
        </AppText>
        {variant && (
          <AppText size="small" color={color}>
            {variant}
          </AppText>
        )}
        <AppText bold color={color}>
          {formatSize(recommendation)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
