import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';

import { useReduceMotion } from '../components/ui';
import type { RootStackParamList } from '../types/navigation';

export const Stack = createStackNavigator<RootStackParamList>();

export function useStackOptions(): StackNavigationOptions {
  return {
    // Each screen draws its own header.
    headerShown: false,
    animation: useReduceMotion() ? 'none' : 'default',
    cardStyle: { flex: 1 },
  };
}
