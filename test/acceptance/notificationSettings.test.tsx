import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { PushPermission } from '../../src/services/pushGateway';
import { createFakePushGateway } from '../fakes/pushGateway';
import { pressButton } from '../support/interactions';
import { renderAppWithPush } from '../support/notifications';
import { getStack } from '../support/stack/getStack';

async function openSettings({
  modelCode = 'SW-DD900',
  permission = 'granted' as PushPermission,
} = {}) {
  const { owner, appliance } = await (
    await getStack()
  ).createHousehold({ modelCode });
  const { app, pushGateway } = await renderAppWithPush(
    owner,
    createFakePushGateway({ permission }),
  );
  app.navigate('NotificationSettings', { applianceId: appliance.id });
  await screen.findByRole('switch', { name: 'Run finished' });
  const getSavedPrefs = async () =>
    (await owner.api.get(`/appliances/${appliance.id}/notification-prefs`))
      .data;
  return { app, pushGateway, getSavedPrefs };
}

const getToggle = (name: string) => screen.getByRole('switch', { name });

it('all five toggles are on by default', async () => {
  await openSettings();

  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(5);
});

it('the toggle of a feature that the model lacks is hidden', async () => {
  await openSettings({ modelCode: 'SW-T300' });

  expect(getToggle('Care reminders')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Low detergent' })).toBeNull();
});

it('two toggles pressed in quick succession are both saved', async () => {
  const { getSavedPrefs } = await openSettings();

  fireEvent.press(getToggle('Unload reminder'));
  fireEvent.press(getToggle('Low detergent'));

  await waitFor(async () =>
    expect(await getSavedPrefs()).toMatchObject({
      unloadReminder: false,
      lowSupply: false,
    }),
  );
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

it('a failed save is reported and restores the toggle', async () => {
  const { app } = await openSettings();
  app.setServerMode('refuse');

  fireEvent.press(getToggle('Errors'));

  expect(await screen.findByText(/“Errors” wasn’t saved/)).toBeOnTheScreen();
  await waitFor(() => expect(getToggle('Errors')).toBeChecked());
});

it('a denied permission is explained with a link to the system settings', async () => {
  const openSystemSettings = jest
    .spyOn(Linking, 'openSettings')
    .mockResolvedValue();
  await openSettings({ permission: 'denied' });

  await pressButton('Open phone settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('the warning disappears on return from granting the permission in the system settings', async () => {
  const { app, pushGateway } = await openSettings({ permission: 'denied' });
  await screen.findByText('Notifications are off on this phone');

  app.moveToBackground();
  pushGateway.permission = 'granted';
  app.moveToForeground();

  await waitFor(() =>
    expect(
      screen.queryByText('Notifications are off on this phone'),
    ).not.toBeOnTheScreen(),
  );
});

it('an undetermined permission can be requested from the screen', async () => {
  const { pushGateway } = await openSettings({ permission: 'undetermined' });

  await pressButton('Allow notifications');

  await waitFor(() =>
    expect(
      screen.queryByRole('button', { name: 'Allow notifications' }),
    ).not.toBeOnTheScreen(),
  );
  expect(pushGateway.promptCount).toBe(1);
});
