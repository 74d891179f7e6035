import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { FAMILY_PALETTES } from '../../../config/tenses';
import { colors } from '../../../config/theme';
import useAnimatedValue from '../../../hooks/useAnimatedValue';

const PIECE_COUNT = 30;
const PIECE_COLORS = [
  colors.star,
  ...Object.values(FAMILY_PALETTES).map(palette => palette.gradientStart),
];

// Pieces come to rest along both sides, clear of the text in the middle.
function createPiece(index) {
  return {
    style: {
      [index % 2 === 0 ? 'left' : 'right']: `${1 + Math.random() * 17}%`,
      top: `${13 + (index / PIECE_COUNT) * 24}%`,
      backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
    },
    fallDistance: 420 + Math.random() * 300,
    rotationDegrees: 360 + Math.random() * 540,
  };
}

export default function Confetti() {
  const [pieces] = useState(() =>
    Array.from({ length: PIECE_COUNT }, (_, index) => createPiece(index)),
  );
  const progress = useAnimatedValue(1, { initialValue: 0, durationMs: 1800 });
  const interpolateProgress = outputRange =>
    progress.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {pieces.map(({ style, fallDistance, rotationDegrees }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            style,
            {
              transform: [
                { translateY: interpolateProgress([-fallDistance, 0]) },
                {
                  rotate: interpolateProgress([
                    '0deg',
                    `${rotationDegrees}deg`,
                  ]),
                },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  piece: { position: 'absolute', width: 8, height: 15, borderRadius: 3 },
});
