import { StyleSheet, View } from 'react-native';
import ValueRow from '../../components/ValueRow.jsx';
import { colors, radii, spacing } from '../../constants/theme.js';

export default function ProgressBar({ label, percent }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <ValueRow label={label} value={`${percent}%`} />
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  track: { borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primary },
});
