import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, palettes, sizes, spacing } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import RaisedPressable from './RaisedPressable';

function getButtonColors(variant, palette) {
  return {
    filled: { face: palette.fill, edge: palette.edge, text: colors.textOnFill },
    outlined: { face: colors.card, edge: colors.border, text: palette.edge },
    plain: { face: 'transparent', edge: 'transparent', text: palette.edge },
    disabled: {
      face: palettes.neutral.tint,
      edge: colors.border,
      text: colors.textSecondary,
    },
  }[variant];
}

/** `variant` is filled, outlined or plain. `children` follow the label, such as a count. */
export default function Button({
  label,
  icon,
  variant = 'filled',
  palette = palettes.blue,
  isCompact = false,
  textVariant = isCompact ? 'label' : 'heading',
  isDisabled = false,
  isLoading = false,
  faceStyle,
  children,
  ...pressableProps
}) {
  const { face, edge, text } = getButtonColors(
    isDisabled ? 'disabled' : variant,
    palette,
  );
  return (
    <RaisedPressable
      label={label}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      faceColor={face}
      edgeColor={edge}
      faceStyle={[
        styles.face,
        variant === 'filled' && { borderColor: face },
        isCompact && styles.compactFace,
        faceStyle,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={text} />}
      <AppText variant={textVariant} color={text} style={styles.label}>
        {label}
      </AppText>
      {children}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compactFace: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
