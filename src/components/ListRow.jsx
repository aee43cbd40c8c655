import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Caption from './Caption.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A tappable row: `leading`, a title over a subtitle and a note, then `trailing` or an icon. */
export default function ListRow({
  leading,
  title,
  subtitle,
  note,
  trailing,
  trailingIcon = 'chevron-forward',
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      label={[title, subtitle, note].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {leading}
      <View style={styles.texts}>
        <AppText bold>{title}</AppText>
        {subtitle && <Caption>{subtitle}</Caption>}
        {note && (
          <Caption bold color={colors.primary}>
            {note}
          </Caption>
        )}
      </View>
      {trailing ?? <Icon name={trailingIcon} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
