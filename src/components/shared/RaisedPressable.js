import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../config/theme';

/** A button face on a darker bottom edge that collapses while pressed. */
export default function RaisedPressable({
  label,
  faceColor = colors.card,
  edgeColor = colors.border,
  radius = radii.lg,
  style,
  faceStyle,
  children,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={[styles.container, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.edge,
              { backgroundColor: edgeColor, borderRadius: radius },
            ]}
          />
          <View
            style={[
              styles.face,
              {
                backgroundColor: faceColor,
                borderColor: edgeColor,
                borderRadius: radius,
              },
              faceStyle,
              pressed && styles.pressedFace,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: sizes.edge },
  edge: { position: 'absolute', top: sizes.edge, right: 0, bottom: 0, left: 0 },
  face: { borderWidth: sizes.border },
  pressedFace: { transform: [{ translateY: sizes.edge }] },
});
