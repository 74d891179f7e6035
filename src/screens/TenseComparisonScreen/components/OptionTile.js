import { StyleSheet } from 'react-native';
import { RaisedPressable } from '../../../components/shared';
import { radii, sizes, spacing } from '../../../config/theme';

/** One of several mutually exclusive options. */
export default function OptionTile({
  isSelected,
  palette,
  style,
  faceStyle,
  ...pressableProps
}) {
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      radius={radii.md}
      faceColor={isSelected ? palette.tint : undefined}
      edgeColor={isSelected ? palette.fill : undefined}
      style={style}
      faceStyle={[styles.face, faceStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
});
