import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones don't read out an alert as it appears. Browsers do, and there this call does nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
