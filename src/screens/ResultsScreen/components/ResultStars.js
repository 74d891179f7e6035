import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../../../components/shared';
import { colors, spacing } from '../../../config/theme';
import useAnimatedValue from '../../../hooks/useAnimatedValue';

const STAR_PATH =
  'M50 10l12 26l28 4l-20 20l5 28l-25-14l-25 14l5-28l-20-20l28-4z';
const STAR_SIZES = [62, 84, 62];
const STAR_INTERVAL_MS = 280;
const OVERSHOOT = Easing.out(Easing.back(2));

function StarShape({ size, color }) {
  return (
    <Svg viewBox="0 0 100 100" width={size} height={size}>
      <Path
        d={STAR_PATH}
        fill={color}
        stroke={color}
        strokeWidth={12}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function Star({ index, isEarned }) {
  const size = STAR_SIZES[index];
  const scale = useAnimatedValue(isEarned ? 1 : 0, {
    initialValue: 0,
    durationMs: STAR_INTERVAL_MS,
    delayMs: (index + 1) * STAR_INTERVAL_MS,
    easing: OVERSHOOT,
  });
  return (
    <View style={index === 1 && styles.middleStar}>
      <StarShape size={size} color={colors.starEmpty} />
      <Animated.View
        style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}
      >
        <StarShape size={size} color={colors.star} />
      </Animated.View>
    </View>
  );
}

export default function ResultStars({ starCount }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('results.stars', { starCount })}
      gap={spacing.xs}
      style={styles.row}
    >
      {STAR_SIZES.map((size, index) => (
        <Star key={index} index={index} isEarned={index < starCount} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  middleStar: { marginBottom: spacing.xl + spacing.sm },
});
