import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../config/theme';
import Icon from './Icon';

/** The circular face of an IconButton, for use inside a larger pressable. */
export function IconCircle({
  icon,
  color = colors.text,
  backgroundColor = colors.card,
}) {
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon name={icon} size={26} color={color} />
    </View>
  );
}

export default function IconButton({
  label,
  icon,
  color,
  backgroundColor,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => pressed && styles.pressed}
      {...pressableProps}
    >
      <IconCircle icon={icon} color={color} backgroundColor={backgroundColor} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7, transform: [{ scale: 0.92 }] },
});
