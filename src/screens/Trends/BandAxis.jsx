import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { colors, fontSizes, LINE_HEIGHT_RATIO, spacing, tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { SOIL_PARAMETERS } from '../../data/soilParameters.js';
import { BAND_HEIGHT, BAND_RATINGS } from './chartLayout.js';

const HALF_LINE_HEIGHT = (fontSizes.caption * LINE_HEIGHT_RATIO) / 2;

/** The name of each rating band, and the two limits between them. */
export default function BandAxis({ nutrientId }) {
  const { t } = useTranslation();
  const { mediumMin, mediumMax } = SOIL_PARAMETERS[nutrientId];
  return (
    <View>
      {BAND_RATINGS.map((rating) => (
        <View key={rating} style={[styles.band, { backgroundColor: tones[rating].fill }]}>
          <AppText centered size="caption" allowFontScaling={false} color={tones[rating].text}>
            {t(`status.${rating}`)}
          </AppText>
        </View>
      ))}
      {[mediumMax, mediumMin].map((limit, index) => (
        <View
          key={limit}
          style={[styles.limit, { top: (index + 1) * BAND_HEIGHT - HALF_LINE_HEIGHT }]}
        >
          <AppText size="caption" allowFontScaling={false} color={colors.textSecondary}>
            {limit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: BAND_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.xs },
  limit: {
    position: 'absolute',
    alignSelf: 'center',
  },
});
