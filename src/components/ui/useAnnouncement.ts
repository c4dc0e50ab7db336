import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones do not speak a view just because its role is alert or status, as browsers do. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
