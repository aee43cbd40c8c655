import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { NUTRIENT_IDS } from '../../data/soilParameters.js';
import { getNutrientResult } from '../../domain/report/reportFormat.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import { STATUS_STYLES } from './statusStyles.js';

/** The four ratings of a report. */
export default function RatingTiles({ report }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {NUTRIENT_IDS.map((id) => {
        const rating = getNutrientResult(report, id).rating ?? 'none';
        const { tone, icon } = STATUS_STYLES[rating];
        const word = t(`status.${rating}`);
        return (
          <View
            key={id}
            role="img"
            aria-label={`${t(`parameter.${id}`)}: ${word}`}
            style={[styles.tile, { backgroundColor: tone.fill }]}
          >
            <View style={styles.symbol}>
              <AppText bold size="caption" color={tone.text}>
                {id.toUpperCase()}
              </AppText>
              <Icon name={icon} size="small" color={tone.text} />
            </View>
            <AppText centered size="caption" color={tone.text}>
              {word}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: { flexGrow: 1, minWidth: '23%', padding: spacing.xs, borderRadius: radii.input },
  symbol: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
