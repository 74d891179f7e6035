import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

const CELL_PADDING = (spacing.sm + 2) / 2;

/** Two equal columns. A child that needs more than half the width takes a whole row. */
export default function TwoColumnGrid({ children }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Just under half, so that pixel rounding cannot wrap the second cell.
  cell: {
    flexGrow: 1,
    minWidth: '49.8%',
    maxWidth: '100%',
    padding: CELL_PADDING,
  },
});
