import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';

/** Screen heights of rows that stay mounted. The default of 21 is too heavy for a cheap phone. */
const WINDOW_SIZE = 7;

function Separator() {
  return <View style={styles.separator} />;
}

/** The virtualized counterpart of `ScrollContent`. */
export default function ListContent({ initialNumToRender = 4, ...listProps }) {
  return (
    <FlatList
      initialNumToRender={initialNumToRender}
      maxToRenderPerBatch={initialNumToRender}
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
