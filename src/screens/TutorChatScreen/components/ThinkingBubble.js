import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet } from 'react-native';
import { Row } from '../../../components/shared';
import { palettes, radii, spacing } from '../../../config/theme';
import useReducedMotion from '../../../hooks/useReducedMotion';
import TutorBubble from './TutorBubble';

const CYCLE_DURATION_MS = 1100;
const CYCLE_POSITIONS = [0, 1 / 3, 2 / 3, 1];
// The opacity of each dot at each of CYCLE_POSITIONS.
const DOT_OPACITIES = [
  [1, 0.3, 0.6, 1],
  [0.6, 1, 0.3, 0.6],
  [0.3, 0.6, 1, 0.3],
];

export default function ThinkingBubble() {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [position] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(position, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [position, isMotionReduced]);

  return (
    <TutorBubble
      accessible
      pose="think"
      role="progressbar"
      aria-label={t('tutor.thinking')}
    >
      <Row gap={spacing.xs + 2} style={styles.dots}>
        {DOT_OPACITIES.map((outputRange, index) => {
          const opacity = position.interpolate({
            inputRange: CYCLE_POSITIONS,
            outputRange,
          });
          return (
            <Animated.View key={index} style={[styles.dot, { opacity }]} />
          );
        })}
      </Row>
    </TutorBubble>
  );
}

const styles = StyleSheet.create({
  dots: { padding: spacing.xs },
  dot: {
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    backgroundColor: palettes.blue.fill,
  },
});
