import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTabVisibility } from '../context/TabVisibility';

/** Has the screen reader speak `message` when it appears or changes, except in a hidden tab. */
export function useAnnouncement(message: string | undefined): void {
  const visibility = useTabVisibility();
  useEffect(() => {
    if (message !== undefined && visibility.getState()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, visibility]);
}
