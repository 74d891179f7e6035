import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, sizes, spacing } from '../../config/theme';
import useContentColumn from '../../hooks/useContentColumn';

/**
 * The root of a screen: safe areas, keyboard avoidance, a fixed `header` and `footer`, and
 * `background` drawn behind them. With `isScrollable` false, `children` fill the remaining space
 * and handle their own scrolling and bottom inset. `hasColumns` widens the content on a tablet.
 */
export default function Screen({
  header,
  footer,
  background,
  backgroundColor = colors.background,
  hasTopInset = true,
  hasColumns = false,
  isScrollable = true,
  contentStyle,
  scrollProps,
  children,
}) {
  const insets = useSafeAreaInsets();
  const column = useContentColumn(hasColumns);
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, hasTopInset && { paddingTop: insets.top }]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              styles.content,
              { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
              contentStyle,
            ]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  footer: {
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
  },
  footerContent: {
    ...contentColumn,
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
