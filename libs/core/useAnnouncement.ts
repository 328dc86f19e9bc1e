import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say each new message. VoiceOver has no live regions to do it for us. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
