import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * True just after mounting, when the second tap of the double tap that opened the component
 * could land on one of its buttons. A button that starts the appliance stays disabled until then.
 */
export function useIsDoubleTapPossible(): boolean {
  const [isPossible, setIsPossible] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsPossible(false),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return isPossible;
}
