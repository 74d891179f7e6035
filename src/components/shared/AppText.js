import { Text } from 'react-native';
import { colors, MAX_FONT_SCALE, typography } from '../../config/theme';

export default function AppText({
  variant = 'body',
  color = colors.text,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, style]}
      {...textProps}
    />
  );
}
