import { type PropsWithChildren, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

type Props = PropsWithChildren<{
  /** Changes when the button in `children` takes another meaning. */
  resetKey?: string;
}>;

/**
 * Captures a touch that begins just after mounting or a reset: it is the second half of the double
 * tap that brought up the button, and must not start the appliance.
 */
export function DoubleTapGuard({ resetKey, children }: Props) {
  const shownAtMs = useRef(0);
  useLayoutEffect(() => {
    shownAtMs.current = performance.now();
  }, [resetKey]);

  return (
    <View
      onStartShouldSetResponderCapture={() =>
        performance.now() - shownAtMs.current < DOUBLE_TAP_TIMEOUT_MS
      }
    >
      {children}
    </View>
  );
}
