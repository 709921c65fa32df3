import Ionicons from '@expo/vector-icons/Ionicons';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';
import { useUnreadCount } from '../queries/notifications';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { fontFamilies, typography } from '../theme';
import type { TabParamList } from '../types/navigation';
import { useRegistrationPrompt } from './useRegistrationPrompt';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;

const TAB_ICONS = {
  Home: 'home',
  Guide: 'shirt',
  Activity: 'notifications',
  Account: 'person',
} as const;

function getUnreadOptions(unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};
  return {
    tabBarBadge:
      unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `Activity, ${unreadCount} unread`,
  };
}

export function MainTabs() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  useRegistrationPrompt();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.captionStrong,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
        ],
        tabBarBadgeStyle: [styles.badge, { color: colors.onStatus }],
        tabBarIcon: ({ focused, color }) => {
          const icon = TAB_ICONS[route.name];
          return (
            <Ionicons
              name={focused ? icon : `${icon}-outline`}
              size={24}
              color={color}
              aria-hidden
            />
          );
        },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={getUnreadOptions(unreadCount)}
      />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 2, elevation: 0 },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 11 },
});
