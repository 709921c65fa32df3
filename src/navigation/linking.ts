import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { RootStackParamList } from '../types/navigation';

/** Links open screens only; none sends a command or accepts an invitation by itself. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['spinwell://'],
  // Returns the latest link, so an invitation opened while signed out still applies after sign-in.
  getInitialURL: Linking.getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: 'home',
          Guide: 'guide',
          Activity: 'activity',
          Account: 'account',
        },
      },
      RegisterAppliance: 'register',
      JoinHousehold: 'join/:code?',
      CareSymbols: 'care-symbols',
      Weather: 'weather',
      ApplianceSettings: 'appliances/:applianceId/settings',
      ReservationDetail: 'appliances/:applianceId/reservation',
      CareReminders: 'appliances/:applianceId/care',
      Supplies: 'appliances/:applianceId/supplies',
      RunDetail: 'appliances/:applianceId/runs/:runId',
    },
  },
};
