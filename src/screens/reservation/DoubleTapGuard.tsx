import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Captures a touch that begins just after mounting: it is the second half of the double tap that
 * opened the screen or sheet, and must not start the appliance.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [mountedAtMs] = useState(() => performance.now());
  return (
    <View
      onStartShouldSetResponderCapture={() =>
        performance.now() - mountedAtMs < DOUBLE_TAP_TIMEOUT_MS
      }
    >
      {children}
    </View>
  );
}
