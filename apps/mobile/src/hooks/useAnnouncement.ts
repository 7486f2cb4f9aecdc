import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `text` out when it changes, on iOS, where `aria-live` has no effect. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
