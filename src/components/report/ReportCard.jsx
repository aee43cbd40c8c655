import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getCrop } from '../../data/crops.js';
import { getTestTime } from '../../domain/report/plots.js';
import AppText from '../AppText.jsx';
import Caption from '../Caption.jsx';
import Card from '../Card.jsx';
import Icon from '../Icon.jsx';
import CropPicture from '../illustrations/CropPicture.jsx';
import Touchable from '../Touchable.jsx';
import RatingTiles from './RatingTiles.jsx';

/** A saved report in a list. A tap opens it. */
export default memo(function ReportCard({ report, ...touchableProps }) {
  const navigation = useNavigation();
  const { formatDate, getShortName } = useTranslation();
  const crops = report.recommendations.map(({ cropId }) => getCrop(cropId));
  const cropNames = [...new Set(crops.map(getShortName))].join(', ');

  return (
    <Touchable
      testID="report-card"
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      {...touchableProps}
    >
      <Card>
        <View style={styles.heading}>
          <CropPicture speciesId={crops[0].speciesId} />
          <View style={styles.texts}>
            <AppText bold>{report.plotName}</AppText>
            {report.farmerName && <AppText size="small">{report.farmerName}</AppText>}
            <Caption>{`${cropNames} · ${formatDate(getTestTime(report))}`}</Caption>
          </View>
          <Icon name="chevron-forward" color={colors.textSecondary} />
        </View>
        <RatingTiles report={report} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
