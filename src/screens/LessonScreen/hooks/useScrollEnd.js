import { useRef } from 'react';

const END_THRESHOLD = 80;

/**
 * Returns ScrollView props that call `onEndReached` once, when the end of the content is
 * visible. That includes content that fits without scrolling.
 */
export default function useScrollEnd(onEndReached) {
  const metrics = useRef({ viewportHeight: 0, contentHeight: 0, offset: 0 });
  const hasReachedEnd = useRef(false);

  function updateMetrics(changes) {
    const { viewportHeight, contentHeight, offset } = Object.assign(
      metrics.current,
      changes,
    );
    const isMeasured = viewportHeight > 0 && contentHeight > 0;
    const isAtEnd = offset + viewportHeight >= contentHeight - END_THRESHOLD;
    if (isMeasured && isAtEnd && !hasReachedEnd.current) {
      hasReachedEnd.current = true;
      onEndReached();
    }
  }

  return {
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) =>
      updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (width, height) =>
      updateMetrics({ contentHeight: height }),
    onScroll: ({ nativeEvent }) =>
      updateMetrics({ offset: nativeEvent.contentOffset.y }),
  };
}
