import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { RunOptions } from '../api/generated';

type ApplianceParams = { applianceId: string };

export type TabParamList = {
  Home: undefined;
  Guide: undefined;
  Activity: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  EditName: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Help: undefined;
  About: undefined;
  DeleteAccount: undefined;

  CoursePicker: ApplianceParams & { intent?: 'reserve' };
  RunSettings: ApplianceParams & {
    courseId: string;
    options?: RunOptions;
    finishAt?: string;
    careSymbolIds?: string[];
    intent?: 'reserve';
  };
  ReservationDetail: ApplianceParams;

  RegisterAppliance: undefined;
  /** Not `ApplianceParams`: such a route closes with its appliance, and this one outlives a factory reset. */
  ChangeWifi: { expectedApplianceId: string; nickname: string };
  JoinHousehold: { code?: string } | undefined;
  ApplianceSettings: ApplianceParams;
  Members: ApplianceParams;
  TimeZone: ApplianceParams;

  CourseSearch: ApplianceParams & { intent?: 'reserve' };
  CareSymbols: undefined;
  MatchLabel: undefined;
  DownloadCourse: ApplianceParams;
  Weather: undefined;
  WeatherLocation: undefined;

  AutoDosing: ApplianceParams;
  Supplies: ApplianceParams;
  PurchaseSite: ApplianceParams & { tank: 'detergent' | 'softener' };
  CareReminders: ApplianceParams;

  RunDetail: ApplianceParams & { runId: string };
  NotificationSettings: ApplianceParams;
};

export type RootStackScreenProps<Route extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Route>;

export type TabScreenProps<Route extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Route>,
    RootStackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
