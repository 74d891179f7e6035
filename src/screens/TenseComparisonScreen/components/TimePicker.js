import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Mascot from '../../../components/Mascot';
import { Badge, Row, SegmentedControl } from '../../../components/shared';
import { TIME_ICONS, TIMES } from '../../../config/tenses';
import { palettes, spacing } from '../../../config/theme';
import useAnimatedValue from '../../../hooks/useAnimatedValue';
import useLayoutSize from '../../../hooks/useLayoutSize';

const HOP_HEIGHT = 22;

/** Past, now and future, with the mascot hopping to the selected one. */
export default function TimePicker({ value, palette, hasHint, onChange }) {
  const { t } = useTranslation();
  const [width, onLayout] = useLayoutSize('width');
  const position = useAnimatedValue(TIMES.indexOf(value), { durationMs: 450 });
  const transform = [
    {
      translateX: position.interpolate({
        inputRange: [0, 1],
        outputRange: [0, width / TIMES.length],
      }),
    },
    {
      translateY: position.interpolate({
        inputRange: [0, 0.5, 1, 1.5, 2],
        outputRange: [0, -HOP_HEIGHT, 0, -HOP_HEIGHT, 0],
      }),
    },
  ];

  return (
    <View onLayout={onLayout}>
      <Row gap={0} style={styles.mascotRow}>
        <Animated.View style={[styles.mascotSlot, { transform }]}>
          <Mascot width={54} />
        </Animated.View>
        {hasHint && (
          <View style={styles.hint}>
            <Badge
              icon="gesture-tap"
              label={t('comparison.hint')}
              palette={palettes.gold}
            />
          </View>
        )}
      </Row>
      <SegmentedControl
        label={t('comparison.time')}
        options={TIMES.map(time => ({
          value: time,
          label: t(`times.${time}`),
          icon: TIME_ICONS[time],
        }))}
        value={value}
        palette={palette}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mascotRow: { alignItems: 'flex-end', justifyContent: 'space-between' },
  // Stays clear of the mascot, which starts in the middle.
  hint: { maxWidth: '40%', marginBottom: spacing.sm },
  mascotSlot: { width: `${100 / TIMES.length}%`, alignItems: 'center' },
});
