import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { QUERY_CACHE_KEY } from '../../src/queries/persistence';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

async function openScreen(
  routeName,
  { role = 'owner', modelCode = 'SW-DD900' } = {},
) {
  const stack = await getStack();
  const household = await stack.createHousehold({ modelCode });
  const member = await stack.addMember(household);
  const app = await renderApp({
    user: role === 'owner' ? household.owner : member,
  });
  await screen.findByText('Ready');
  app.navigate(routeName, { applianceId: household.appliance.id });
  return {
    ...household,
    member,
    app,
    path: `/appliances/${household.appliance.id}`,
  };
}

async function createInvitationCode() {
  const { owner, appliance } = await (await getStack()).createHousehold();
  return (await owner.api.post(`/appliances/${appliance.id}/invitations`, {}))
    .data.code;
}

const listAppliances = async user => (await user.api.get('/appliances')).data;

describe('Appliance Settings', () => {
  it('the owner renames the appliance', async () => {
    const { owner } = await openScreen('ApplianceSettings');

    await pressButton(/Nickname/);
    await fillField('Nickname', 'Upstairs');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /Upstairs/ }),
    ).toBeVisible();
    expect(await listAppliances(owner)).toMatchObject([
      { nickname: 'Upstairs' },
    ]);
  });

  it('the count of shared users omits the owner', async () => {
    await openScreen('ApplianceSettings');

    expect(await screen.findByText('1 person')).toBeVisible();
  });

  it('a failed rename keeps the typed text', async () => {
    const { app } = await openScreen('ApplianceSettings');
    await pressButton(/Nickname/);
    await fillField('Nickname', 'Upstairs');

    app.setNetworkConnected(false);
    await pressButton('Save');

    expect(await screen.findByText(/Check your internet/)).toBeVisible();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Upstairs');
  });

  it('the owner finds a time zone by city and saves it', async () => {
    const { owner } = await openScreen('TimeZone');

    await fillField('Search city or country', 'osaka');
    fireEvent.press(await screen.findByRole('radio', { name: /Tokyo/ }));
    await pressButton('Save');

    await screen.findByText('Time zone set to Tokyo');
    expect(await listAppliances(owner)).toMatchObject([
      { timeZone: 'Asia/Tokyo' },
    ]);
  });

  it('an unsaved time zone is discarded only after a confirmation', async () => {
    await openScreen('TimeZone');
    await fillField('Search city or country', 'osaka');
    fireEvent.press(await screen.findByRole('radio', { name: /Tokyo/ }));
    await screen.findByRole('radio', { name: /Tokyo/, checked: true });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('a shared user can neither rename nor unregister', async () => {
    await openScreen('ApplianceSettings', { role: 'shared' });

    expect(
      await screen.findByRole('button', { name: 'Leave household' }),
    ).toBeVisible();
    expect(
      screen.queryByRole('button', { name: /Nickname|Time zone|Unregister/ }),
    ).toBeNull();
  });

  it('a feature that the model lacks has no link', async () => {
    await openScreen('ApplianceSettings', { modelCode: 'SW-T300' });

    expect(
      await screen.findByRole('button', { name: 'Care reminders' }),
    ).toBeVisible();
    expect(screen.queryByText('Auto-dosing')).toBeNull();
  });

  it('unregistering closes the screen and removes the appliance', async () => {
    const { owner, app } = await openScreen('ApplianceSettings');

    await pressButton('Unregister washer');
    await pressButton('Unregister');

    await waitFor(() => expect(app.getRouteName()).toBe('Home'));
    expect(await listAppliances(owner)).toEqual([]);
  });

  it('the unregister confirmation names the shared users and a run in progress', async () => {
    const { appliance } = await openScreen('ApplianceSettings');
    await appliance.startAtPanel('standard');

    await pressButton('Unregister washer');

    expect(await screen.findByText(/The current run will go on/)).toBeVisible();
    expect(
      await screen.findByText('This also removes access for Sam.'),
    ).toBeVisible();
  });
});

describe('invitations', () => {
  it('the share sheet receives the new code', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });
    await openScreen('Members');

    await pressButton('Invite someone');
    await pressButton('Share invitation');

    const code = screen.getByText(/^\w{4}-\w{4}$/).props.children;
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(`spinwell://join/${code}`),
    });
  });

  it('a revoked invitation is deleted', async () => {
    const { owner, path } = await openScreen('Members');
    await pressButton('Invite someone');
    await pressButton('Done');

    await pressButton(/^Revoke code/);
    await pressButton('Revoke invitation');

    await screen.findByText('Invitation revoked');
    expect((await owner.api.get(`${path}/invitations`)).data).toEqual([]);
  });

  it('an empty account joins with a code typed in lower case', async () => {
    const code = await createInvitationCode();
    await renderApp({ user: await (await getStack()).createUser() });

    await pressButton(/I have an invitation code/);
    await fillField('Invitation code', ` ${code.toLowerCase()} `);
    await pressButton('Join');

    await screen.findByText('Ready');
    expect(screen.getByText('Laundry room')).toBeVisible();
  });

  it('the whole shared message is accepted in place of the code', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });
    const { app } = await openScreen('Members');
    await pressButton('Invite someone');
    await pressButton('Share invitation');
    const [{ message }] = share.mock.lastCall!;
    await app.quit();
    await renderApp({ user: await (await getStack()).createUser() });

    await pressButton(/I have an invitation code/);
    await fillField('Invitation code', message!);
    await pressButton('Join');

    expect(await screen.findByText('Ready')).toBeVisible();
  });

  it('the return key is ignored while a join request is pending', async () => {
    const app = await renderApp({
      user: await (await getStack()).createUser(),
      url: `spinwell://join/${await createInvitationCode()}`,
    });
    const releaseResponses = app.holdResponses();
    await pressButton('Join');
    await screen.findByRole('button', { name: 'Join', busy: true });

    fireEvent(screen.getByLabelText('Invitation code'), 'submitEditing');
    releaseResponses();

    await screen.findByText('You’ve joined the household');
    expect(
      app.requests.filter(({ path }) => path === '/invitations/accept'),
    ).toHaveLength(1);
  });

  it('an invitation link fills in the code', async () => {
    const code = await createInvitationCode();

    await renderApp({
      user: await (await getStack()).createUser(),
      url: `spinwell://join/${code}`,
    });

    expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue(
      code,
    );
  });

  it('an unknown code shows an error beside the field', async () => {
    await renderApp({
      user: await (await getStack()).createUser(),
      url: 'spinwell://join/ABCD-EFGH',
    });

    await pressButton('Join');

    expect(await screen.findByText(/wrong, used or expired/)).toBeVisible();
  });
});

describe('members', () => {
  it('the owner removes a shared user', async () => {
    const { member } = await openScreen('Members');

    await pressButton('Remove Sam');
    await pressButton('Remove from household');

    await screen.findByText('Sam was removed');
    expect(await listAppliances(member)).toEqual([]);
  });

  it('a shared user leaves', async () => {
    const { member, app } = await openScreen('Members', { role: 'shared' });

    await pressButton('Leave household');
    await pressButton('Leave');

    await waitFor(() => expect(app.getRouteName()).toBe('Home'));
    expect(await listAppliances(member)).toEqual([]);
  });

  it('removal by the owner closes the open screens and deletes the cached data', async () => {
    const { owner, member, appliance, app, path } = await openScreen(
      'ApplianceSettings',
      { role: 'shared' },
    );
    await pressButton(/Shared users/);
    await screen.findByText('Sam (you)');

    await owner.api.delete(`${path}/members/${member.id}`);

    await waitFor(() => expect(app.getRouteName()).toBe('Home'));
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).not.toContain(
        appliance.id,
      ),
    );
  });
});
