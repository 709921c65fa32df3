import { configure } from '@testing-library/react-native';
import { Dimensions, Platform, ReactNativeVersion } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [
    { timeZone: process.env.TZ, uses24hourClock: true },
  ]),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// React Native loads these on first use. With an empty transform cache that can take a minute,
// which would count against the first test's timeout.
for (const exportName of [
  'ActivityIndicator',
  'Animated',
  'AppState',
  'FlatList',
  'KeyboardAvoidingView',
  'Modal',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'SectionList',
  'StatusBar',
  'TextInput',
]) {
  void jest.requireActual('react-native')[exportName];
}

// The presets report a font scale of 2. Android keeps it, so that both layouts are tested.
if (Platform.OS === 'ios') {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
}

// The preset reports version 1000, for which the stack navigator uses a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

configure({ asyncUtilTimeout: 30_000 });
