import { StyleSheet, View } from 'react-native';
import { borders, radii, spacing, tones } from '../constants/theme.js';
import Message from './Message.jsx';

/** A message in a tinted box. `children` are its actions. */
export default function Notice({ tone = tones.advice, children, ...messageProps }) {
  return (
    <View
      style={[styles.notice, { backgroundColor: tone.fill, borderColor: tone.border ?? tone.fill }]}
    >
      <Message tone={tone} {...messageProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: borders.thin,
  },
});
