import { StyleSheet } from 'react-native';
import { borders, colors, radii, spacing } from '../constants/theme.js';
import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

/** One option of a selection sheet. */
export default function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="checkmark-circle" /> : undefined}
      trailingIcon="ellipse-outline"
      style={[styles.row, isSelected && styles.selected]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: borders.thick,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryWash },
});
