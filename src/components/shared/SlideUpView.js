import { Animated } from 'react-native';
import useAnimatedValue from '../../hooks/useAnimatedValue';

/** Slides up from its own bottom edge when mounted. */
export default function SlideUpView({ style, ...viewProps }) {
  const progress = useAnimatedValue(1, { initialValue: 0, durationMs: 220 });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['100%', '0%'],
  });
  return (
    <Animated.View
      style={[style, { transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
