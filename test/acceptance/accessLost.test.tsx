import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderAppWithPush } from '../support/notifications';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

const BANNER_TITLE = 'Laundry room is no longer shared with you';
const TOAST_MESSAGE = 'Laundry room is no longer in your account';

async function openAsSharedUser({ hasPush = true } = {}) {
  const stack = await getStack();
  const household = await stack.createHousehold();
  const member = await stack.addMember(household);
  const app = hasPush
    ? (await renderAppWithPush(member)).app
    : await renderApp({ user: member });
  await screen.findByText('Ready');
  const path = `/appliances/${household.appliance.id}/members/${member.id}`;
  return {
    app,
    applianceId: household.appliance.id,
    removeMember: () => household.owner.api.delete(path),
  };
}

it('shows one banner and no toast when the owner removes the user', async () => {
  const { removeMember } = await openAsSharedUser();

  await removeMember();

  await screen.findByText(BANNER_TITLE);
  await waitFor(() =>
    expect(screen.queryByText('Ready')).not.toBeOnTheScreen(),
  );
  await screen.findByLabelText('Activity, 1 unread');
  expect(screen.queryByText(TOAST_MESSAGE)).not.toBeOnTheScreen();
  expect(screen.queryByText(/more in Activity/)).not.toBeOnTheScreen();
});

it('shows the banner for a removal that no event or push reported', async () => {
  const { app, removeMember } = await openAsSharedUser({ hasPush: false });
  await waitFor(() => expect(app.getOpenStreamCount()).toBe(1));
  app.moveToBackground();
  await waitFor(() => expect(app.getOpenStreamCount()).toBe(0));
  await removeMember();

  app.moveToForeground();

  expect(await screen.findByText(BANNER_TITLE)).toBeVisible();
  expect(screen.queryByText(TOAST_MESSAGE)).not.toBeOnTheScreen();
});

it('opens Activity from the banner', async () => {
  const { app, removeMember } = await openAsSharedUser();
  await removeMember();

  await pressButton(new RegExp(BANNER_TITLE));

  await waitFor(() => expect(app.getRouteName()).toBe('Activity'));
});

it('shows a toast and no banner when the user leaves', async () => {
  const { app, applianceId } = await openAsSharedUser();
  app.navigate('Members', { applianceId });

  await pressButton('Leave household');
  await pressButton('Leave');

  expect(await screen.findByText(TOAST_MESSAGE)).toBeVisible();
  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});
