import { Animated } from 'react-native';
import useAnimatedValue from '../../hooks/useAnimatedValue';

const SLIDE_DISTANCE = 360;

/** Slides up into position when mounted. */
export default function SlideUpView({ style, ...viewProps }) {
  const progress = useAnimatedValue(1, { initialValue: 0, durationMs: 220 });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  return (
    <Animated.View
      style={[style, { transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
