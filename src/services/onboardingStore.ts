import AsyncStorage from '@react-native-async-storage/async-storage';

const ONBOARDING_STORAGE_KEY = 'spinwell.onboardingComplete';

export async function hasSeenOnboarding(): Promise<boolean> {
  return (await AsyncStorage.getItem(ONBOARDING_STORAGE_KEY)) !== null;
}

export function markOnboardingSeen(): Promise<void> {
  return AsyncStorage.setItem(ONBOARDING_STORAGE_KEY, 'true');
}
