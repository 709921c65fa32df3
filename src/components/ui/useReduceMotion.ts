import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Motion stays off until the asynchronous system setting has been read.
let isMotionReduced = true;

function subscribeToReduceMotion(onChange: () => void) {
  function updateSetting(isEnabled: boolean) {
    isMotionReduced = isEnabled;
    onChange();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    updateSetting,
  );
  return () => subscription.remove();
}

export function useReduceMotion() {
  return useSyncExternalStore(subscribeToReduceMotion, () => isMotionReduced);
}
