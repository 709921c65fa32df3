import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it changes, and with `onMount` its first value too. */
export function useAnnouncement(
  message: string | null | undefined,
  { onMount = false } = {},
) {
  const previousMessage = useRef(onMount ? null : message);

  useEffect(() => {
    if (message && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}
