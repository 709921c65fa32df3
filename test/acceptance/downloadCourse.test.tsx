import { screen } from '@testing-library/react-native';
import {
  createFakeEntitlements,
  type FakeEntitlementsState,
} from '../../dev/fakes/fakeEntitlements';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';
import { advanceTime } from '../support/time';
import { waitUntil } from '../support/waitUntil';

async function openHome({
  downloadedCourseId,
  entitlements,
}: {
  downloadedCourseId?: string;
  entitlements?: Partial<FakeEntitlementsState>;
} = {}) {
  const stack = await getStack();
  const { owner, appliance } = await stack.createHousehold();
  if (downloadedCourseId) await appliance.setStatus({ downloadedCourseId });
  const app = await renderApp({
    user: owner,
    services: { entitlements: createFakeEntitlements(entitlements) },
  });
  return { app, appliance };
}

async function openDownloads(overrides?: Parameters<typeof openHome>[0]) {
  const result = await openHome(overrides);
  await pressButton(/^Download a course/);
  return result;
}

it('names the replaced course before it sends the download', async () => {
  const { appliance } = await openDownloads({ downloadedCourseId: 'cashmere' });

  await pressButton(/^Down Jacket,/);
  expect(screen.getByText(/This replaces Cashmere/)).toBeOnTheScreen();
  expect(await appliance.listCommands()).toEqual([]);
  await pressButton('Replace Cashmere');

  expect(
    await screen.findByRole('button', { name: /^Down Jacket, .*Ready$/ }),
  ).toBeOnTheScreen();
});

it('shows the progress of a transfer', async () => {
  const { appliance } = await openDownloads();
  await appliance.setBehavior({ downloadMode: 'stall' });

  await pressButton(/^Down Jacket,/);
  await pressButton('Download');

  expect(
    await screen.findByRole('progressbar', { name: 'Downloading Down Jacket' }),
  ).toBeOnTheScreen();
});

it('shows the failure on the list when the sheet was closed while the command was pending', async () => {
  const { appliance } = await openDownloads();
  await appliance.setBehavior({ commandMode: 'ignore' });
  await pressButton(/^Down Jacket,/);
  await pressButton('Download');
  await waitUntil(async () => (await appliance.listCommands()).length === 1);

  await pressButton('Close');
  await advanceTime({ seconds: 31 });

  expect(await screen.findByText(/didn’t answer in time/)).toBeOnTheScreen();
  expect(screen.queryByText('Download Down Jacket?')).not.toBeOnTheScreen();
});

it('shows no progress while the appliance is offline', async () => {
  const { appliance } = await openDownloads();
  await appliance.setBehavior({ downloadMode: 'stall' });
  await pressButton(/^Down Jacket,/);
  await pressButton('Download');
  await screen.findByText('Downloading Down Jacket');

  await appliance.setOnline(false);

  await screen.findByText(/^To download a course, check its power/);
  expect(screen.queryByText('Downloading Down Jacket')).not.toBeOnTheScreen();
});

it('keeps the earlier course when the transfer fails', async () => {
  const { appliance } = await openDownloads({ downloadedCourseId: 'cashmere' });
  await appliance.setBehavior({ downloadMode: 'fail' });

  await pressButton(/^Down Jacket,/);
  await pressButton('Replace Cashmere');

  expect(
    await screen.findByText(/^Cashmere is still on your washer/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Cashmere, .*Ready$/ }),
  ).toBeOnTheScreen();
});

it('continues to Run Settings after downloading a course that was not in the slot', async () => {
  await openHome();
  await pressButton(/^Choose course/);
  await pressControl('tab', 'Downloadable');
  await pressButton(/^Down Jacket,/);

  await pressButton('Download to washer');

  expect(
    await screen.findByRole('button', { name: 'Start now' }),
  ).toBeOnTheScreen();
});

it('disables the download during a run and says when it is possible', async () => {
  const { appliance } = await openDownloads();
  await appliance.startAtPanel('standard');
  await screen.findByText('Wait until this wash has finished.');

  await pressButton(/^Down Jacket,/);

  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});

describe('with the download entitlement locked', () => {
  it('disables the download', async () => {
    await openDownloads({ entitlements: { isLocked: true } });

    await pressButton(/^Down Jacket,/);

    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  it.each(['Unlock', 'Restore'])(
    'allows the download after %s',
    async buttonName => {
      await openDownloads({
        entitlements: { isLocked: true, hasEarlierPurchase: true },
      });

      await pressButton(buttonName);
      await pressButton(/^Down Jacket,/);
      await pressButton('Download');

      expect(
        await screen.findByText('Down Jacket is on your washer'),
      ).toBeOnTheScreen();
    },
  );

  it('stays locked when the purchase is refused', async () => {
    await openDownloads({
      entitlements: { isLocked: true, refusesPurchase: true },
    });

    await pressButton('Unlock');

    expect(
      await screen.findByText(/downloads are still locked/),
    ).toBeOnTheScreen();
  });
});
