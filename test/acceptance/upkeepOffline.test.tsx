import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';

import { QUERY_CACHE_KEY } from '../../src/queries/persistence';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

/** Home shows the first appliance; the returned one is never opened online. */
async function launchWithSecondAppliance() {
  const stack = await getStack();
  const { owner } = await stack.createHousehold();
  const { appliance } = await stack.createHousehold({
    owner,
    nickname: 'Garage',
  });
  await appliance.setStatus({ tankLevels: { detergent: 'low' } });
  const app = await renderApp({ user: owner });
  await screen.findByText('Both tanks OK');
  return { app, owner, applianceId: appliance.id };
}

function waitForCachedText(text: string) {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toContain(text),
  );
}

function waitForCachedQuery(resource: string, applianceId: string) {
  return waitForCachedText(JSON.stringify([resource, applianceId]));
}

it('the care reminders of an appliance that was never opened show offline', async () => {
  const { app, applianceId } = await launchWithSecondAppliance();
  await waitForCachedQuery('careReminders', applianceId);
  app.setNetworkConnected(false);
  await app.restart();

  app.navigate('CareReminders', { applianceId });

  expect(await screen.findByText('7 days to go')).toBeOnTheScreen();
});

it('the supplies of an appliance that was never opened show offline', async () => {
  const { app, applianceId } = await launchWithSecondAppliance();
  for (const resource of ['status', 'orders', 'purchaseSettings']) {
    await waitForCachedQuery(resource, applianceId);
  }
  app.setNetworkConnected(false);
  await app.restart();

  app.navigate('Supplies', { applianceId });

  const card = within(await screen.findByLabelText('Detergent'));
  expect(card.getByText('Low')).toBeOnTheScreen();
});

it('an edit from another phone reaches the offline copy', async () => {
  const { app, owner, applianceId } = await launchWithSecondAppliance();
  await waitForCachedQuery('careReminders', applianceId);
  await owner.api.put(`/appliances/${applianceId}/care-reminders/tub`, {
    intervalDays: 45,
  });
  await waitForCachedText('"intervalDays":45');
  app.setNetworkConnected(false);

  app.navigate('CareReminders', { applianceId });

  expect(await screen.findByText('45 days to go')).toBeOnTheScreen();
});
