import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  palettes,
  radii,
  sizes,
  spacing,
  typography,
} from '../../config/theme';
import Row from './Row';

/** A bordered text input between optional `leading` and `trailing` elements. */
export default function TextField({
  label,
  variant = 'body',
  palette,
  leading,
  trailing,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = typography[variant];
  const idleBorderColor = isFocused ? palettes.blue.fill : colors.timelineAxis;
  return (
    <Row
      gap={spacing.sm}
      style={[
        styles.field,
        { borderColor: palette?.fill ?? idleBorderColor },
        style,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize, color: palette?.edge ?? colors.text },
        ]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderRadius: radii.lg,
    paddingHorizontal: spacing.lg,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2 * sizes.border,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
});
