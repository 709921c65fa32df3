import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

async function selectSite(name: RegExp) {
  const { owner, appliance } = await (await getStack()).createHousehold();
  const app = await renderApp({ user: owner });
  await screen.findByText('Both tanks OK');
  app.navigate('PurchaseSite', {
    applianceId: appliance.id,
    tank: 'detergent',
  });
  await pressControl('radio', name);
}

it('saving a site without one of its products asks for a choice', async () => {
  await selectSite(/Home Supply/);

  await pressButton('Save');

  expect(
    await screen.findByText('Choose a product, or enter its code.'),
  ).toBeOnTheScreen();
});

it('saving without a product code focuses its field', async () => {
  await selectSite(/Bulk Depot/);
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  await pressButton('Save');

  await screen.findByText('Enter the code from the product’s page.');
  await waitFor(() => expect(focus).toHaveBeenCalled());
});
