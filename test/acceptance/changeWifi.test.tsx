import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderAppWithPush } from '../support/notifications';
import { connectAppliance } from '../support/pairing';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

it('Change Wi-Fi keeps the registration', async () => {
  const { owner, appliance } = await (await getStack()).createHousehold();
  const app = await renderApp({ user: owner });
  app.navigate('ApplianceSettings', { applianceId: appliance.id });
  await pressButton('Change Wi-Fi');
  await appliance.pressButton('network');

  await connectAppliance();

  await waitFor(() => expect(app.getRouteName()).toBe('ApplianceSettings'));
  expect(screen.getByText('Your washer is on the new Wi-Fi')).toBeVisible();
  expect((await owner.api.get('/appliances')).data).toMatchObject([
    { id: appliance.id },
  ]);
});

it('Change Wi-Fi fails when another appliance pairs', async () => {
  const stack = await getStack();
  const { owner, appliance } = await stack.createHousehold();
  await (await stack.createAppliance()).pressButton('network');
  const app = await renderApp({ user: owner });
  app.navigate('ApplianceSettings', { applianceId: appliance.id });
  await pressButton('Change Wi-Fi');

  await connectAppliance();

  expect(await screen.findByText('That was a different washer')).toBeVisible();
});

describe('Change Wi-Fi after a factory reset', () => {
  async function pairResetAppliance() {
    const { owner, appliance } = await (
      await getStack()
    ).createHousehold({ nickname: 'Upstairs' });
    const { app, pushGateway } = await renderAppWithPush(owner);
    app.navigate('ApplianceSettings', { applianceId: appliance.id });
    await pressButton('Change Wi-Fi');
    await appliance.pressButton('factoryReset');
    await appliance.pressButton('network');
    await connectAppliance();
    await screen.findByText('Connected. Now register it again');
    return { owner, app, pushGateway };
  }

  it('registers the appliance with the same pairing and its former nickname', async () => {
    const { owner, app } = await pairResetAppliance();

    await pressButton('Finish');

    await screen.findByText('Your washer is ready');
    expect(app.getRouteName()).toBe('Home');
    expect((await owner.api.get('/appliances')).data).toMatchObject([
      { nickname: 'Upstairs', role: 'owner' },
    ]);
  });

  it('stays open when the factoryReset push is tapped', async () => {
    const { app, pushGateway } = await pairResetAppliance();
    await waitFor(() =>
      expect(pushGateway.sentPushes).toMatchObject([{ kind: 'factoryReset' }]),
    );

    pushGateway.open(pushGateway.sentPushes[0]);

    await waitFor(() =>
      expect(app.answeredPaths).toContainEqual(
        expect.stringMatching(/\/read$/),
      ),
    );
    expect(app.getRouteName()).toBe('ChangeWifi');
  });
});
