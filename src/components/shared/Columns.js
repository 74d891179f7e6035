import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import useIsWideLayout from '../../hooks/useIsWideLayout';

/** Stacks its children, or in the wide layout gives each an equal column. A fragment is one child. */
export default function Columns({
  gap = spacing.md,
  alignItems = 'flex-start',
  children,
}) {
  const isWide = useIsWideLayout();
  return (
    <View style={isWide ? [styles.row, { alignItems }] : { gap }}>
      {Children.map(children, child => (
        <View style={[{ gap }, isWide && styles.column]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
