import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Caption from '../../components/Caption.jsx';
import Card from '../../components/Card.jsx';
import Chip from '../../components/Chip.jsx';
import Input from '../../components/Input.jsx';
import Message from '../../components/Message.jsx';
import { STATUS_STYLES } from '../../components/report/statusStyles.js';
import SpokenRow from '../../components/SpokenRow.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { radii, spacing, tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { RATINGS, SOIL_PARAMETERS } from '../../data/soilParameters.js';
import { createTypedEntry, isEntryEmpty, selectRating } from '../../domain/draft/soilEntry.js';
import { formatEntryError, formatScanWarning } from './soilMessages.js';

function getTone(error, warning) {
  if (error) return tones.error;
  return warning ? tones.uncertain : null;
}

/** `isAbsent` is true for nitrogen once the user has said that the card lacks it. */
export default memo(function NutrientField({
  nutrientId,
  entry,
  errorKey,
  reading,
  isAbsent,
  setFieldValue,
}) {
  const { t } = useTranslation();
  const { symbol, unit } = SOIL_PARAMETERS[nutrientId];
  const name = t(`parameter.${nutrientId}`);
  const error = formatEntryError(t, nutrientId, errorKey);
  const warning = !isAbsent && formatScanWarning(t, reading, nutrientId, entry);

  return (
    <SpokenRow rowId={nutrientId} style={styles.spokenRow}>
      <Card tone={getTone(error, warning)}>
        <View style={styles.heading}>
          <View style={styles.half}>
            <AppText bold>{name}</AppText>
            <Caption size="caption">{`${symbol} · ${t(`unit.${unit}`)}`}</Caption>
          </View>
          {!isAbsent && (
            <Input
              isNumeric
              label={name}
              hasError={Boolean(error)}
              selectTextOnFocus={entry.range !== null}
              value={entry.text}
              onChangeText={(text) => setFieldValue(nutrientId, createTypedEntry(nutrientId, text))}
              style={styles.half}
            />
          )}
        </View>
        {isAbsent ? (
          <Caption>{t('target.followsCarbon')}</Caption>
        ) : (
          <WrappingRow role="radiogroup">
            {RATINGS.map((rating) => (
              <Chip
                key={rating}
                {...STATUS_STYLES[rating]}
                label={t(`status.${rating}`)}
                accessibleLabel={`${name}: ${t(`status.${rating}`)}`}
                isSelected={entry.rating === rating}
                onPress={() => setFieldValue(nutrientId, selectRating(entry, rating))}
              />
            ))}
          </WrappingRow>
        )}
        {warning && <Message tone={tones.uncertain} text={warning} />}
        {error && <Message text={error} />}
        {nutrientId === 'n' && isEntryEmpty(entry) && (
          <Chip
            role="checkbox"
            icon={isAbsent ? 'checkbox' : 'square-outline'}
            label={t('review.noNitrogen')}
            isSelected={isAbsent}
            onPress={() => setFieldValue('hasNoNitrogen', !isAbsent)}
          />
        )}
      </Card>
    </SpokenRow>
  );
});

const styles = StyleSheet.create({
  spokenRow: { borderRadius: radii.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  half: { flex: 1 },
});
