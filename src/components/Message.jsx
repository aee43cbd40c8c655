import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

/** An icon and a sentence in the colour of `tone`. A screen reader announces an error. */
export default function Message({ tone = tones.error, icon = 'alert-circle', title, text }) {
  return (
    <View
      accessible
      role={tone === tones.error ? 'alert' : undefined}
      aria-live="polite"
      style={styles.row}
    >
      <Icon name={icon} color={tone.text} />
      <View style={styles.texts}>
        {title && (
          <AppText bold size="small" color={tone.text}>
            {title}
          </AppText>
        )}
        <AppText size="small" color={tone.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
