import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader speak `text` when it changes. On iOS an announcement cuts off the one
 * before it, unless `isQueued`.
 */
export default function useAnnouncement(text, { isQueued = false } = {}) {
  useEffect(() => {
    if (isQueued && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isQueued, text]);
}
