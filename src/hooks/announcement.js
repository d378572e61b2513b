import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak each new `message`, if any. On a phone, `role="alert"` speaks nothing. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
