import { View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useScrollIntoView } from './frame/ScrollContent.jsx';

/** Scrolls `children` into view when the form's `firstError` is in one of `fieldNames`. */
export default function ErrorAnchor({ fieldNames, firstError, children }) {
  const viewRef = useScrollIntoView(
    fieldNames.includes(firstError?.fieldName) && firstError,
    spacing.lg,
  );
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
