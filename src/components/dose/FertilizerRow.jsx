import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import FertilizerBag from '../illustrations/FertilizerBag.jsx';
import SpokenRow from '../SpokenRow.jsx';

/** A row of the dose that a readout can highlight: the fertilizer's picture beside `children`. */
export default function FertilizerRow({ rowId, fertilizerId, pictureSize, children }) {
  return (
    <SpokenRow accessible rowId={rowId} style={styles.row}>
      <FertilizerBag fertilizerId={fertilizerId} size={pictureSize} />
      <View style={styles.texts}>{children}</View>
    </SpokenRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
