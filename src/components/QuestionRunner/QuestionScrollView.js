import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { contentColumn, spacing } from '../../config/theme';
import useIsWideLayout from '../../hooks/useIsWideLayout';

/** A question and its options. With `hasFeedback` it keeps its end, the marked options, in view. */
export default function QuestionScrollView({
  hasFeedback,
  isCompact,
  style,
  onContentHeight,
  children,
}) {
  const scrollView = useRef(null);
  const isWide = useIsWideLayout();

  function revealEnd() {
    if (hasFeedback) {
      scrollView.current.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={style}
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compactContent,
        isWide && !isCompact && styles.wideContent,
      ]}
      onLayout={revealEnd}
      onContentSizeChange={(width, height) => {
        onContentHeight?.(height);
        revealEnd();
      }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.lg, paddingVertical: spacing.md },
  compactContent: { gap: spacing.sm, paddingVertical: spacing.xs },
  wideContent: { paddingTop: spacing.xxl },
});
