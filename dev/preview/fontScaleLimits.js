import { typography, VARIANT_MAX_FONT_SCALES } from '../../src/config/theme';

/**
 * react-native-web drops maxFontSizeMultiplier. This style sheet applies each variant's limit
 * instead, and recognises the variant by its inline font size and line height.
 */
export function createFontScaleStyleSheet() {
  const styleSheet = new CSSStyleSheet();
  for (const [variant, maxScale] of Object.entries(VARIANT_MAX_FONT_SCALES)) {
    const { fontSize, lineHeight } = typography[variant];
    styleSheet.insertRule(
      `[style*='font-size: ${fontSize}px; line-height: ${lineHeight}px'] { --max-text-scale: ${maxScale} }`,
    );
  }
  return styleSheet;
}
