import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

export const ONBOARDING_STORAGE_KEY = 'spinwell.onboardingComplete';

export function markOnboardingComplete() {
  // A failed write only repeats the introduction at the next launch.
  AsyncStorage.setItem(ONBOARDING_STORAGE_KEY, 'true').catch(() => {});
}

export function useOnboarding() {
  const [isComplete, setIsComplete] = useState<boolean>();

  useEffect(() => {
    AsyncStorage.getItem(ONBOARDING_STORAGE_KEY).then(
      storedValue => setIsComplete(storedValue !== null),
      () => setIsComplete(true),
    );
  }, []);

  return { isLoaded: isComplete !== undefined, isComplete };
}
