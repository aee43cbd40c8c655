import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** Resolves the chosen `Date`, or null on cancel. */
function openDialog({ value, maximumDate, confirmLabel, cancelLabel }) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      value,
      maximumDate,
      display: 'spinner',
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

function InlinePicker({ value, maximumDate, language, onChange }) {
  return (
    <DateTimePicker
      value={value}
      maximumDate={maximumDate}
      display="spinner"
      locale={`${language}-IN`}
      themeVariant="light"
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** Android's picker is a system dialog. The iOS picker is a view, which the app puts in a sheet. */
export const datePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
