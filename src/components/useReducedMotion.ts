import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** For screen changes and toasts. Sheets and swipes follow the setting through Reanimated. */
export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => listener.remove();
  }, []);
  return isReduced;
}
