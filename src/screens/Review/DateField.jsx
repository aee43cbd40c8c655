import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.jsx';
import Caption from '../../components/Caption.jsx';
import IconButton from '../../components/IconButton.jsx';
import Message from '../../components/Message.jsx';
import Sheet from '../../components/Sheet.jsx';
import { colors, spacing } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { parseIsoDate, toIsoDate } from '../../domain/dates.js';
import { useToday } from '../../hooks/useToday.js';

/** The test date. `value` is an ISO date or null. */
export default function DateField({ value, error, onChange }) {
  const { t, language, formatDate } = useTranslation();
  const { openDialog, InlinePicker } = useAdapters().datePicker;
  const maximumDate = parseIsoDate(useToday());
  const [sheetDate, setSheetDate] = useState(null);

  async function openPicker() {
    const initialDate = value ? parseIsoDate(value) : maximumDate;
    if (InlinePicker) {
      setSheetDate(initialDate);
      return;
    }
    const labels = { confirmLabel: t('common.done'), cancelLabel: t('common.cancel') };
    const date = await openDialog({ value: initialDate, maximumDate, ...labels });
    if (date) onChange(toIsoDate(date));
  }

  function confirmSheet() {
    onChange(toIsoDate(sheetDate));
    setSheetDate(null);
  }

  return (
    <View style={styles.field}>
      <Caption>{t('field.testDate')}</Caption>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="calendar"
          label={value ? formatDate(parseIsoDate(value)) : t('review.chooseDate')}
          onPress={openPicker}
          style={styles.button}
        />
        {value && (
          <IconButton
            icon="close-circle"
            label={t('review.clearDate')}
            color={colors.textSecondary}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {error && <Message text={error} />}
      {sheetDate && (
        <Sheet title={t('field.testDate')} onClose={() => setSheetDate(null)}>
          <View style={styles.sheetContent}>
            <InlinePicker
              value={sheetDate}
              maximumDate={maximumDate}
              language={language}
              onChange={setSheetDate}
            />
            <Button icon="checkmark" label={t('common.done')} onPress={confirmSheet} />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
  sheetContent: { gap: spacing.lg, padding: spacing.lg },
});
