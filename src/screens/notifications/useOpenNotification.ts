import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import {
  appliancesQueryOptions,
  useSelectedAppliance,
} from '../../queries/appliances';
import { useMarkRead } from '../../queries/notifications';
import type { PushReference } from '../../services/pushGateway';
import { getKindPresentation } from './notificationKinds';

/** Returns a function that marks a notification as read and opens its appliance and screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { selectAppliance } = useSelectedAppliance();
  const markRead = useMarkRead();

  const showTab = (screen: 'Home' | 'Activity') =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));

  return async ({
    notificationId,
    applianceId,
    kind,
    runId,
  }: PushReference & { runId?: string | null }) => {
    markRead.mutate(notificationId);
    // Change Wi-Fi goes on to register the reset appliance, and closing it would discard the pairing.
    if (
      (kind === 'factoryReset' || kind === 'accessLost') &&
      navigation.getState()?.routes.at(-1)?.name === 'ChangeWifi'
    )
      return;

    // On a cold start the list may not be loaded yet. Without it, Activity shows the failure.
    const appliances = await queryClient
      .ensureQueryData(appliancesQueryOptions)
      .catch(() => []);
    if (
      applianceId === null ||
      !appliances.some(({ id }) => id === applianceId)
    ) {
      showTab('Activity');
      return;
    }

    selectAppliance(applianceId);
    const { screen } = getKindPresentation(kind);
    if (runId) navigation.navigate('RunDetail', { applianceId, runId });
    else if (screen === 'Home' || screen === 'Activity') showTab(screen);
    else navigation.navigate(screen, { applianceId });
  };
}
