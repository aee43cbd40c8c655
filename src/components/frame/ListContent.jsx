import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';

/** Screen heights of rows that stay mounted. The default of 21 is too heavy for a cheap phone. */
const WINDOW_SIZE = 3;

/** Rows are added in small batches, a frame apart, so that no batch delays a tap. */
const ROWS_PER_BATCH = 2;
const FRAME_MS = 16;

function Separator() {
  return <View style={styles.separator} />;
}

/** The virtualized counterpart of `ScrollContent`. */
export default function ListContent(listProps) {
  return (
    <FlatList
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={FRAME_MS}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  separator: { height: spacing.md },
});
