import { StyleSheet, View } from 'react-native';
import { borders, colors, radii } from '../constants/theme.js';
import { useVoiceState } from '../context/VoiceContext.jsx';
import { useScrollIntoView } from './frame/ScrollContent.jsx';

/** Keeps the heading and the previous row in view above the spoken one. */
const TOP_MARGIN = 160;

/** Highlights `children` and scrolls to them while a readout speaks `rowId`. */
export default function SpokenRow({ rowId, style, ...viewProps }) {
  const isSpoken = useVoiceState((state) => state.rowId === rowId);
  const viewRef = useScrollIntoView(isSpoken, TOP_MARGIN);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      testID={isSpoken ? 'spoken-row' : undefined}
      style={[styles.row, style, isSpoken && styles.spoken]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.input },
  spoken: {
    backgroundColor: colors.primaryTint,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: borders.thick,
  },
});
