import { Animated, StyleSheet, View } from 'react-native';
import { colors, palettes, radii } from '../../config/theme';
import useAnimatedValue from '../../hooks/useAnimatedValue';
import useLayoutSize from '../../hooks/useLayoutSize';

/** `fraction` is between 0 and 1. */
export default function ProgressBar({
  label,
  fraction,
  color = palettes.correct.fill,
  style,
}) {
  const [trackWidth, onLayout] = useLayoutSize('width');
  const animatedFraction = useAnimatedValue(fraction, { durationMs: 450 });
  const translateX = animatedFraction.interpolate({
    inputRange: [0, 1],
    outputRange: [-trackWidth, 0],
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, style]}
      onLayout={onLayout}
    >
      {trackWidth !== null && (
        <Animated.View
          style={[
            styles.fill,
            { backgroundColor: color, transform: [{ translateX }] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.pill },
});
