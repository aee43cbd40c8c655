import { StyleSheet, View } from 'react-native';
import { colors, pictureSizes, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getTestTime } from '../../domain/report/plots.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import DashedRule from '../DashedRule.jsx';
import ApplicationCard from '../dose/ApplicationCard.jsx';
import CropSummary from '../dose/CropSummary.jsx';
import PurchaseCard from '../dose/PurchaseCard.jsx';
import SourceLine from '../dose/SourceLine.jsx';
import Logo from '../illustrations/Logo.jsx';
import ValueRow from '../ValueRow.jsx';
import RatingTiles from './RatingTiles.jsx';

/** The content of the shared image. It omits the card photo, which shows personal details. */
export default function ShareSlip({ ref, report, recommendation, onLayout }) {
  const { t, formatDate } = useTranslation();
  // A captured view must be opaque and not collapsable.
  return (
    <View ref={ref} collapsable={false} testID="share-slip" onLayout={onLayout} style={styles.slip}>
      <View style={styles.brand}>
        <Logo size={pictureSizes.small} />
        <AppText bold size="title" color={colors.accent} style={styles.appName}>
          {t('app.name')}
        </AppText>
        <AppText size="small" color={colors.textOnDark}>
          {formatDate(getTestTime(report))}
        </AppText>
      </View>
      <View style={styles.content}>
        <Card>
          <CropSummary recommendation={recommendation} />
          <DashedRule />
          <View>
            {report.farmerName && (
              <ValueRow label={t('field.farmerName')} value={report.farmerName} />
            )}
            <ValueRow label={t('field.plotName')} value={report.plotName} />
          </View>
          <RatingTiles report={report} />
        </Card>
        <PurchaseCard recommendation={recommendation} />
        <ApplicationCard recommendation={recommendation} />
        <SourceLine recommendation={recommendation} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slip: { backgroundColor: colors.primaryTint },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.header,
  },
  appName: { flex: 1 },
  content: { gap: spacing.sm, padding: spacing.sm },
});
