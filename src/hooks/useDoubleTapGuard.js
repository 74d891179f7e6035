import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns true for a short interval after mount. A button that appears under the finger is
 * disabled for that interval, so that the second half of a double tap does not press it.
 */
export default function useDoubleTapGuard() {
  const [isGuarding, setIsGuarding] = useState(true);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsGuarding(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return isGuarding;
}
