import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The `aria-live` that goes with `useAnnouncement`. Android honours it too, and would say everything twice. */
export const LIVE_ON_WEB = Platform.OS === 'web' ? 'polite' : undefined;

/** Phones don't read out an alert as it appears. Browsers do, and there this call does nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
