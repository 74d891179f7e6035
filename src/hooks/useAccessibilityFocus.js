import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// A view cannot take focus until it is mounted natively and has finished sliding in.
export const FOCUS_DELAY_MS = 400;

/**
 * Returns a ref for the element that takes the screen reader's focus after mount. The screen
 * reader then speaks its label, so the caller must not also announce it.
 */
export default function useAccessibilityFocus() {
  const element = useRef(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      // React detaches the ref before it runs this effect's clean-up.
      if (element.current) {
        AccessibilityInfo.sendAccessibilityEvent(element.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return element;
}
