import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { borders, colors, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getFertilizer } from '../../data/fertilizers.js';
import { getApplications } from '../../domain/dose/purchases.js';
import { getLineFigure } from '../../domain/dose/quantity.js';
import { getApplicationRowId, getLineRowId } from '../../domain/speech/readouts.js';
import AppText from '../AppText.jsx';
import Caption from '../Caption.jsx';
import Card from '../Card.jsx';
import Disc from '../Disc.jsx';
import SpokenRow from '../SpokenRow.jsx';
import ValueRow from '../ValueRow.jsx';
import FertilizerRow from './FertilizerRow.jsx';

function formatTiming(t, { dayRange, monthRange }, dayOrigin) {
  if (monthRange) {
    const [from, to] = monthRange.map((month) => t(`month.long.${month}`));
    return t(from === to ? 'timing.month' : 'timing.months', { from, to });
  }
  const [from, to] = dayRange;
  if (to === 0) return t(`timing.at.${dayOrigin}`);
  return t(from === to ? 'timing.day' : 'timing.days', { from, to });
}

function Application({ recommendation, application, number }) {
  const { t, formatFigure, getShortName } = useTranslation();
  const { dayOrigin } = recommendation;
  const isAfterOrigin = application.dayRange?.[1] > 0;
  const kind = t(application.timing === 'basal' ? 'timing.basal' : 'timing.topDressing');
  return (
    <View style={styles.application}>
      <View style={styles.timeline}>
        <Disc size="small" color={colors.primary}>
          <AppText bold size="small" allowFontScaling={false} color={colors.textOnDark}>
            {number}
          </AppText>
        </Disc>
        <View style={styles.connector} />
      </View>
      <View style={styles.content}>
        <SpokenRow
          accessible
          rowId={getApplicationRowId(recommendation, application)}
          style={styles.heading}
        >
          <AppText bold>{formatTiming(t, application, dayOrigin)}</AppText>
          {application.dayRange && (
            <Caption size="caption">
              {isAfterOrigin ? t(`timing.from.${dayOrigin}`, { kind }) : kind}
            </Caption>
          )}
        </SpokenRow>
        {application.lines.map((line) => {
          const quantity = formatFigure(getLineFigure(line));
          return (
            <FertilizerRow
              key={line.fertilizerId}
              rowId={getLineRowId(recommendation, line)}
              fertilizerId={line.fertilizerId}
              pictureSize="small"
            >
              <ValueRow
                label={getShortName(getFertilizer(line.fertilizerId))}
                value={line.perPlantG === null ? quantity : t('dose.perPlant', { quantity })}
              />
            </FertilizerRow>
          );
        })}
      </View>
    </View>
  );
}

/** When to apply. */
export default memo(function ApplicationCard({ recommendation }) {
  const { t } = useTranslation();
  return (
    <Card title={t('dose.apply')} testID="applications">
      {getApplications(recommendation).map((application, index) => (
        <Application
          key={application.timing}
          recommendation={recommendation}
          application={application}
          number={index + 1}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  application: { flexDirection: 'row', gap: spacing.md },
  timeline: { alignItems: 'center' },
  connector: { flex: 1, width: borders.thick, backgroundColor: colors.primaryBorder },
  content: { flex: 1 },
  heading: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: borders.thick,
  },
});
