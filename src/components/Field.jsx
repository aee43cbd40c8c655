import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import Caption from './Caption.jsx';
import Input from './Input.jsx';
import Message from './Message.jsx';

/** An input with its label above it and its `error` text below. */
export default function Field({ label, error, style, ...inputProps }) {
  return (
    <View style={[styles.field, style]}>
      <Caption aria-hidden>{label}</Caption>
      <Input label={label} hasError={Boolean(error)} {...inputProps} />
      {error && <Message text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
