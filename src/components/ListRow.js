import { Pressable, StyleSheet } from 'react-native';
import { colors, palettes, sizes, spacing } from '../config/theme';
import { AppText, Icon, Row } from './shared';

/** A pressable row of a ListCard. `trailing` replaces the chevron. */
export default function ListRow({
  icon,
  label,
  value,
  palette = palettes.blue,
  trailing = <Icon name="chevron-right" color={colors.textSecondary} />,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} color={palette.fill} />}
      <Row canWrap gap={0} style={styles.texts}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {value && (
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={styles.value}
          >
            {value}
          </AppText>
        )}
      </Row>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressedRow: { opacity: 0.6 },
  texts: { flex: 1, justifyContent: 'space-between' },
  label: { flexShrink: 1, marginRight: spacing.sm },
  value: { flexShrink: 1 },
});
