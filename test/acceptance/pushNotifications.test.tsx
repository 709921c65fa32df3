import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFakePushGateway,
  type FakePushGateway,
} from '../fakes/pushGateway';
import { pressButton, pressTab } from '../support/interactions';
import { renderAppWithPush } from '../support/notifications';
import { renderApp } from '../support/renderApp';
import {
  getStack,
  type TestAppliance,
  type TestUser,
} from '../support/stack/getStack';

async function finishRun(appliance: TestAppliance) {
  await appliance.startAtPanel('standard');
  await appliance.setStatus({ state: 'finished' });
}

async function getLatestReference(user: TestUser) {
  const { id, applianceId, kind } = (await user.api.get('/notifications')).data
    .items[0];
  return { notificationId: id, applianceId, kind };
}

function waitForPush(pushGateway: FakePushGateway) {
  return waitFor(() => {
    expect(pushGateway.sentPushes).toHaveLength(1);
    return pushGateway.sentPushes[0]!;
  });
}

describe('in the foreground', () => {
  it('a notification is displayed once, although its push is delivered again', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    const { pushGateway } = await renderAppWithPush(owner);
    await finishRun(appliance);
    const push = await waitForPush(pushGateway);
    await pressButton('Dismiss notice');

    act(() => pushGateway.send({ ...push, token: pushGateway.token.token }));

    expect(screen.queryByText('Laundry room has finished')).toBeNull();
  });

  it('a notification is displayed from the event stream when no push arrives', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    await renderAppWithPush(owner, createFakePushGateway({ send: () => {} }));

    await appliance.setStatus({ state: 'error', errorCode: 'E02' });

    expect(
      await screen.findByText('Laundry room needs attention'),
    ).toBeOnTheScreen();
  });

  it('a banner that replaces another one counts it', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    const { pushGateway } = await renderAppWithPush(owner);

    act(() => {
      for (const kind of ['runFinished', 'lowSupply']) {
        pushGateway.send({
          token: pushGateway.token.token,
          notificationId: crypto.randomUUID(),
          applianceId: appliance.id,
          kind,
          title: `Title of ${kind}`,
          body: 'Body.',
        });
      }
    });

    expect(await screen.findByText('Title of lowSupply')).toBeOnTheScreen();
    expect(screen.getByText('1 more in Activity')).toBeOnTheScreen();
  });

  it('pressing the banner opens Home and marks the notification as read', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    const { app } = await renderAppWithPush(owner);
    app.navigate('Help');
    await finishRun(appliance);

    fireEvent.press(await screen.findByText('Laundry room has finished'));

    await waitFor(() => expect(app.getRouteName()).toBe('Home'));
    await waitFor(async () =>
      expect(
        (await owner.api.get('/notifications/unread-count')).data.count,
      ).toBe(0),
    );
  });
});

describe('a tapped push', () => {
  it('selects its appliance on a cold start', async () => {
    const stack = await getStack();
    const { owner } = await stack.createHousehold();
    const { appliance } = await stack.createHousehold({
      owner,
      nickname: 'Cabin',
    });
    await finishRun(appliance);
    const pushGateway = createFakePushGateway();
    pushGateway.open(await getLatestReference(owner));

    const { app } = await renderAppWithPush(owner, pushGateway);

    expect(await screen.findByText('Cabin')).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('Home');
  });

  it('hides a sheet that was open on another screen', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    await finishRun(appliance);
    const { app, pushGateway } = await renderAppWithPush(owner);
    await pressTab('Account');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    pushGateway.open(await getLatestReference(owner));

    await waitFor(() => expect(app.getRouteName()).toBe('Home'));
    expect(
      screen.queryByText('Sign out?', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('opens Supplies for a low tank on a cold start', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    await appliance.setStatus({ tankLevels: { detergent: 'low' } });
    const pushGateway = createFakePushGateway();
    pushGateway.open(await getLatestReference(owner));

    const { app } = await renderAppWithPush(owner, pushGateway);

    await waitFor(() => expect(app.getRouteName()).toBe('Supplies'));
  });

  it.each([
    [
      'an appliance of another account',
      { applianceId: crypto.randomUUID(), kind: 'careDue' },
    ],
    ['an unknown kind', { kind: 'firmwareUpdated' }],
  ])('opens Activity for %s', async (_description, overrides) => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    const { app, pushGateway } = await renderAppWithPush(owner);

    pushGateway.open({
      notificationId: crypto.randomUUID(),
      applianceId: appliance.id,
      ...overrides,
    });

    await waitFor(() => expect(app.getRouteName()).toBe('Activity'));
  });
});

describe('the push token', () => {
  it('is replaced on the server when the phone rotates it', async () => {
    const stack = await getStack();
    const { owner, appliance } = await stack.createHousehold();
    const { app, pushGateway } = await renderAppWithPush(owner);

    pushGateway.rotateToken();
    await waitFor(() =>
      expect(
        app.answeredPaths.filter(path => path === '/push-token'),
      ).toHaveLength(2),
    );
    await finishRun(appliance);

    await waitForPush(pushGateway);
    expect(await stack.listPushes()).toMatchObject([
      { token: pushGateway.token.token },
    ]);
  });

  it('is requested again on foreground after a failure', async () => {
    const { owner } = await (await getStack()).createHousehold();
    const pushGateway = createFakePushGateway();
    const registerToken = jest
      .spyOn(pushGateway, 'registerToken')
      .mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    const app = await renderApp({ user: owner, services: { pushGateway } });
    await waitFor(() => expect(registerToken).toHaveBeenCalled());
    app.moveToBackground();
    registerToken.mockRestore();

    app.moveToForeground();

    await waitFor(() =>
      expect(app.requests.map(({ path }) => path)).toContain('/push-token'),
    );
  });
});

describe('the permission prompt', () => {
  it('appears after the first accepted start and not at launch', async () => {
    const stack = await getStack();
    const { owner, appliance } = await stack.createHousehold();
    const { pushGateway } = await renderAppWithPush(
      owner,
      createFakePushGateway({ permission: 'undetermined' }),
    );
    expect(pushGateway.promptCount).toBe(0);

    await stack.sendCommand(owner, appliance, 'start', {
      courseId: 'standard',
      options: {},
    });

    await waitFor(() => expect(pushGateway.promptCount).toBe(1));
  });

  it('appears for a run that was started at the panel', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    const { pushGateway } = await renderAppWithPush(
      owner,
      createFakePushGateway({ permission: 'undetermined' }),
    );

    await appliance.startAtPanel('standard');

    await waitFor(() => expect(pushGateway.promptCount).toBe(1));
  });

  it('does not appear again after a refusal that the system would let the app repeat', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    const { app, pushGateway } = await renderAppWithPush(
      owner,
      createFakePushGateway({
        permission: 'undetermined',
        promptResult: 'undetermined',
      }),
    );
    await appliance.startAtPanel('standard');
    await waitFor(() => expect(pushGateway.promptCount).toBe(1));
    await app.restart();
    await appliance.setStatus({ state: 'paused' });
    await screen.findByText(/^Paused · /);

    await appliance.setStatus({ state: 'running' });
    await screen.findByText(/^Running · /);
    await appliance.setStatus({ state: 'finished' });

    await screen.findByText('Laundry room has finished');
    expect(pushGateway.promptCount).toBe(1);
  });
});
