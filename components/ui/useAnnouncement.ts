import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones' screen readers do not speak an alert as it appears; browsers do, and ignore this. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
