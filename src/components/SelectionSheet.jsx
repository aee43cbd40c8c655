import { StyleSheet } from 'react-native';
import ListContent from './frame/ListContent.jsx';
import Sheet from './Sheet.jsx';

/** Enough rows to fill the sheet, so that it opens at its final height. */
const INITIAL_ROW_COUNT = 8;

/** A sheet that is as tall as its list needs. `listProps` go to `ListContent`. */
export default function SelectionSheet({ title, onClose, ...listProps }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListContent initialNumToRender={INITIAL_ROW_COUNT} style={styles.list} {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
