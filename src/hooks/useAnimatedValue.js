import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import useReducedMotion from './useReducedMotion';

const EASE_OUT = Easing.out(Easing.cubic);

/**
 * Returns an Animated.Value that follows `targetValue`, instantly under reduced motion. Interpolate
 * it to numbers or degrees only: the native driver reads a percentage as 0.
 */
export default function useAnimatedValue(
  targetValue,
  { initialValue = targetValue, durationMs, delayMs = 0, easing = EASE_OUT },
) {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(
    () => new Animated.Value(isMotionReduced ? targetValue : initialValue),
  );

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(targetValue);
      return undefined;
    }
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: durationMs,
      delay: delayMs,
      easing,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, durationMs, delayMs, easing, isMotionReduced]);

  return value;
}
