import { Pressable, StyleSheet, View } from 'react-native';
import { colors, palettes, radii, sizes, spacing } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';

/**
 * `options` is a list of { value, label, icon }; the icon is optional. Set `isCompact` inside a
 * row, where Yoga would let growing segments take the whole width.
 */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  palette = palettes.blue,
  isCompact = false,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.textOnFill : palettes.neutral.edge;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              !isCompact && styles.growingSegment,
              isSelected && { backgroundColor: palette.fill },
              pressed && styles.pressedSegment,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="caption" color={color} style={styles.label}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.lg,
    backgroundColor: colors.track,
  },
  segment: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  growingSegment: { flexGrow: 1 },
  pressedSegment: { opacity: 0.7 },
  label: { fontSize: 16, lineHeight: 22 },
});
