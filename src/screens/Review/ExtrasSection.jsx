import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Caption from '../../components/Caption.jsx';
import Chip from '../../components/Chip.jsx';
import Notice from '../../components/Notice.jsx';
import { STATUS_STYLES } from '../../components/report/statusStyles.js';
import WrappingRow from '../../components/WrappingRow.jsx';
import { spacing, tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { EXTRA_PARAMETER_IDS, SOIL_PARAMETERS } from '../../data/soilParameters.js';
import { CONFIDENCE_THRESHOLD } from '../../domain/soil/confidence.js';
import OptionalSection from './OptionalSection.jsx';

const StatusField = memo(function StatusField({ parameterId, value, isUncertain, setFieldValue }) {
  const { t } = useTranslation();
  const { symbol, statuses } = SOIL_PARAMETERS[parameterId];
  const name = t(`parameter.${parameterId}`);
  return (
    <View style={styles.field}>
      <AppText bold size="small">{`${name} (${symbol})`}</AppText>
      <WrappingRow minCellWidth="48%">
        {Object.values(statuses).map((status) => (
          <Chip
            key={status}
            role="checkbox"
            {...STATUS_STYLES[status]}
            label={t(`status.${status}`)}
            accessibleLabel={`${name}: ${t(`status.${status}`)}`}
            isSelected={status === value}
            onPress={() => setFieldValue(parameterId, status === value ? null : status)}
          />
        ))}
      </WrappingRow>
      {isUncertain && <Notice tone={tones.uncertain} text={t('uncertain.general')} />}
    </View>
  );
});

/** The optional statuses of salinity, sulphur and the micronutrients. */
export default function ExtrasSection({ form: { values, setFieldValue }, reading }) {
  const { t } = useTranslation();
  const filledCount = EXTRA_PARAMETER_IDS.filter((id) => values[id] !== null).length;
  const uncertainIds = EXTRA_PARAMETER_IDS.filter((id) => {
    const scanned = reading.extras[id];
    return scanned?.confidence < CONFIDENCE_THRESHOLD && scanned.status === values[id];
  });

  return (
    <OptionalSection
      icon="flask"
      title={t('review.extras')}
      summary={
        filledCount > 0
          ? t('review.extrasFilled', { count: filledCount, total: EXTRA_PARAMETER_IDS.length })
          : ''
      }
      isUncertain={uncertainIds.length > 0}
    >
      <Caption>{t('review.extrasHint')}</Caption>
      {EXTRA_PARAMETER_IDS.map((id) => (
        <StatusField
          key={id}
          parameterId={id}
          value={values[id]}
          isUncertain={uncertainIds.includes(id)}
          setFieldValue={setFieldValue}
        />
      ))}
    </OptionalSection>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
