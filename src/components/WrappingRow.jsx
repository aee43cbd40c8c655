import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';

/** Shares a row among its children, and moves those whose text does not fit to the next line. */
export default function WrappingRow({ minCellWidth, children, ...viewProps }) {
  return (
    <View style={styles.row} {...viewProps}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { minWidth: minCellWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
