import { useState } from 'react';

/** Returns a view's `dimension` (width or height), null until measured, and its onLayout handler. */
export default function useLayoutSize(dimension) {
  const [size, setSize] = useState(null);
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout[dimension])];
}
