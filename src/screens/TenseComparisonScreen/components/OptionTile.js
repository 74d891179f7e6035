import { StyleSheet } from 'react-native';
import { RaisedPressable } from '../../../components/shared';
import { radii, sizes, spacing } from '../../../config/theme';

/** One picture in a row of mutually exclusive options. */
export default function OptionTile({ isSelected, palette, ...pressableProps }) {
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      radius={radii.md}
      faceColor={isSelected ? palette.tint : undefined}
      edgeColor={isSelected ? palette.fill : undefined}
      style={styles.tile}
      faceStyle={styles.face}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  face: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
});
