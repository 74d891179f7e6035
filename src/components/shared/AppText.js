import { Text } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  typography,
  VARIANT_MAX_FONT_SCALES,
} from '../../config/theme';

export default function AppText({
  variant = 'body',
  color = colors.text,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color }, style]}
      {...textProps}
    />
  );
}
