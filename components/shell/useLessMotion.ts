import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the phone is set to reduce motion. Reanimated's own hook would start that library before the first screen. */
export function useLessMotion(): boolean {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setReduced), []);
  return isReduced;
}
