import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderAppWithPush } from '../support/notifications';
import { getStack } from '../support/stack/getStack';

it('with the error toggle off, a finish followed by an error sends one push, for the finish', async () => {
  const stack = await getStack();
  const { owner, appliance } = await stack.createHousehold();
  const { app, pushGateway } = await renderAppWithPush(owner);
  app.navigate('NotificationSettings', { applianceId: appliance.id });
  expect(
    await screen.findByRole('switch', { name: 'Run finished' }),
  ).toBeChecked();
  fireEvent.press(screen.getByRole('switch', { name: 'Errors' }));
  await waitFor(async () => {
    const { data: prefs } = await owner.api.get(
      `/appliances/${appliance.id}/notification-prefs`,
    );
    expect(prefs).toMatchObject({ finished: true, error: false });
  });

  await appliance.startAtPanel('standard');
  await appliance.setStatus({ state: 'finished' });
  await appliance.setStatus({ state: 'error', errorCode: 'E01' });
  await stack.runPeriodicTasks();

  await waitFor(() =>
    expect(pushGateway.sentPushes).toMatchObject([
      { kind: 'runFinished', title: 'Laundry room has finished' },
    ]),
  );
  expect(await stack.listPushes()).toHaveLength(1);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByLabelText('Activity, 2 unread')).toBeOnTheScreen();
  expect(screen.queryByText('Laundry room needs attention')).toBeNull();
});
