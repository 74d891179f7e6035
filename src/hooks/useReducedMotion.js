import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

// The setting is read asynchronously, so it is read once at the root: a component that animates
// on mount needs it in its first render.
export function ReducedMotionProvider({ children }) {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  );
}

export default function useReducedMotion() {
  return useContext(ReducedMotionContext);
}
