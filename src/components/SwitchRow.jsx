import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, pictureSizes, radii, spacing } from '../constants/theme.js';
import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

/** The whole row is the control, so the switch inside it only shows the state. */
export default function SwitchRow({ icon, title, subtitle, isOn, onChange }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      leading={<Icon name={icon} />}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: pictureSizes.medium,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: iconSizes.medium,
    height: iconSizes.medium,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
