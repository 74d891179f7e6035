import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

/** Lays children out horizontally, centred on the cross axis. */
export default function Row({
  gap = spacing.md,
  canWrap = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        canWrap && styles.wrapping,
        { rowGap: gap, columnGap: gap },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
