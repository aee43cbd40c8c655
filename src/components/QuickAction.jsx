import { StyleSheet } from 'react-native';
import AppText from './AppText.jsx';
import Disc from './Disc.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import { spacing } from '../constants/theme.js';

/** A disc in `tone` with an icon, above a label. Several share a row in equal columns. */
export default function QuickAction({ icon, label, tone, labelColor, ...touchableProps }) {
  return (
    <Touchable label={label} style={styles.action} {...touchableProps}>
      <Disc color={tone.fill}>
        <Icon name={icon} color={tone.text} />
      </Disc>
      <AppText bold centered size="small" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  label: { alignSelf: 'stretch' },
});
