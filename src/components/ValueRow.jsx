import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, fontSizes, spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';

/** A label with `value` at the right, or on the next line when both do not fit. */
export default function ValueRow({ label, value, unit, isProminent }) {
  return (
    <View style={styles.row}>
      <AppText bold={isProminent} style={styles.label}>
        {label}
      </AppText>
      <AppText bold size={isProminent ? 'figure' : 'body'} style={styles.value}>
        {value}
        {unit && <Text style={styles.unit}>{` ${unit}`}</Text>}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
  unit: { color: colors.textSecondary, fontFamily: fonts.regular, fontSize: fontSizes.body },
});
