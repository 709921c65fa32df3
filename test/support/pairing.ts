import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from './interactions';
import { getStack } from './stack/getStack';

export async function enterCredentials(overrides = {}) {
  const { ssid, password } = { ...(await getStack()).wifi, ...overrides };
  await fillField('Wi-Fi name', ssid);
  await fillField('Wi-Fi password', password);
  await pressButton('Continue');
  await screen.findByText('Join the washer’s Wi-Fi');
}

export async function connectAppliance(overrides = {}) {
  await enterCredentials(overrides);
  await pressButton('Connect washer');
}
