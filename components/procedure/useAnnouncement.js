import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` when it changes. An empty `text` is skipped. */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
