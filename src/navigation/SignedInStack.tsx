import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { useToast } from '../components/ui';
import { CommandProvider } from '../queries/CommandProvider';
import { AboutScreen } from '../screens/account/AboutScreen';
import { ChangeEmailScreen } from '../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditNameScreen } from '../screens/account/EditNameScreen';
import { HelpScreen } from '../screens/account/HelpScreen';
import { RunDetailScreen } from '../screens/activity/RunDetailScreen';
import { ApplianceSettingsScreen } from '../screens/appliance/ApplianceSettingsScreen';
import { MembersScreen } from '../screens/appliance/MembersScreen';
import { TimeZoneScreen } from '../screens/appliance/TimeZoneScreen';
import { CareRemindersScreen } from '../screens/care/CareRemindersScreen';
import { CoursePickerScreen } from '../screens/courses/CoursePickerScreen';
import { RunSettingsScreen } from '../screens/courses/RunSettingsScreen';
import { AutoDosingScreen } from '../screens/dosing/AutoDosingScreen';
import { DownloadCourseScreen } from '../screens/download/DownloadCourseScreen';
import { CareSymbolsScreen } from '../screens/guide/CareSymbolsScreen';
import { CourseSearchScreen } from '../screens/guide/CourseSearchScreen';
import { MatchLabelScreen } from '../screens/guide/MatchLabelScreen';
import { NotificationListener } from '../screens/notifications/NotificationListener';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { ChangeWifiScreen } from '../screens/register/ChangeWifiScreen';
import { JoinHouseholdScreen } from '../screens/register/JoinHouseholdScreen';
import { RegisterApplianceScreen } from '../screens/register/RegisterApplianceScreen';
import { ReservationDetailScreen } from '../screens/reservation/ReservationDetailScreen';
import { PurchaseSiteScreen } from '../screens/supplies/PurchaseSiteScreen';
import { SuppliesScreen } from '../screens/supplies/SuppliesScreen';
import { WeatherLocationScreen } from '../screens/weather/WeatherLocationScreen';
import { WeatherScreen } from '../screens/weather/WeatherScreen';
import { ApplianceRouteGuard } from './ApplianceRouteGuard';
import { MainTabs } from './MainTabs';
import { ServerSync } from './ServerSync';
import { Stack, useStackOptions } from './Stack';

export function SignedInStack() {
  const screenOptions = useStackOptions();
  const showToast = useToast();

  // Otherwise the next account to sign in would open this account's last link.
  useEffect(() => Linking.clearInitialURL, []);

  return (
    <CommandProvider onDetachedFailure={title => showToast(title, 'danger')}>
      <ServerSync />
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="RegisterAppliance"
          component={RegisterApplianceScreen}
        />
        <Stack.Screen name="ChangeWifi" component={ChangeWifiScreen} />
        <Stack.Screen name="JoinHousehold" component={JoinHouseholdScreen} />
        <Stack.Screen name="CareSymbols" component={CareSymbolsScreen} />
        <Stack.Screen name="MatchLabel" component={MatchLabelScreen} />
        <Stack.Screen name="Weather" component={WeatherScreen} />
        <Stack.Screen
          name="WeatherLocation"
          component={WeatherLocationScreen}
        />
        <Stack.Screen name="EditName" component={EditNameScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Group
          screenLayout={({ route, children }) => (
            <ApplianceRouteGuard route={route}>{children}</ApplianceRouteGuard>
          )}
        >
          <Stack.Screen name="CoursePicker" component={CoursePickerScreen} />
          <Stack.Screen name="RunSettings" component={RunSettingsScreen} />
          <Stack.Screen
            name="ReservationDetail"
            component={ReservationDetailScreen}
          />
          <Stack.Screen name="CourseSearch" component={CourseSearchScreen} />
          <Stack.Screen
            name="DownloadCourse"
            component={DownloadCourseScreen}
          />
          <Stack.Screen name="AutoDosing" component={AutoDosingScreen} />
          <Stack.Screen name="Supplies" component={SuppliesScreen} />
          <Stack.Screen name="PurchaseSite" component={PurchaseSiteScreen} />
          <Stack.Screen name="CareReminders" component={CareRemindersScreen} />
          <Stack.Screen name="RunDetail" component={RunDetailScreen} />
          <Stack.Screen
            name="NotificationSettings"
            component={NotificationSettingsScreen}
          />
          <Stack.Screen
            name="ApplianceSettings"
            component={ApplianceSettingsScreen}
          />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <NotificationListener />
    </CommandProvider>
  );
}
