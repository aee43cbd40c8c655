import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';

/** A label with `value` at the right, or on the next line when both do not fit. */
export default function ValueRow({ label, value, isProminent }) {
  return (
    <View style={styles.row}>
      <AppText bold={isProminent} style={styles.label}>
        {label}
      </AppText>
      <AppText bold size={isProminent ? 'figure' : 'body'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
