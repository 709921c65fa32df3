import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

type Props = PropsWithChildren<{
  /** Changes when a button in `children` takes another meaning. */
  resetKey?: string;
  style?: ViewProps['style'];
}>;

/**
 * Ignores a touch just after mounting or a reset: it is the second half of the double tap that
 * brought up `children`, and must not confirm or start anything.
 */
export function DoubleTapGuard({ resetKey, style, children }: Props) {
  return (
    <View style={style}>
      {children}
      <TouchBlocker key={resetKey} />
    </View>
  );
}

function TouchBlocker() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isActive) return null;
  return (
    <View
      testID="touchBlocker"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
