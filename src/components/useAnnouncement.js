import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useIsPreloaded} from '../store/PreloadContext';

/**
 * Has the screen reader speak `message` on mount and whenever it changes.
 * @param {string | null | undefined | false} message Falsy values are skipped.
 */
export default function useAnnouncement(message) {
  const isPreloaded = useIsPreloaded();
  useEffect(() => {
    if (message && !isPreloaded) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isPreloaded]);
}
