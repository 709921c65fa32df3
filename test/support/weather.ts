import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocationProvider } from '../fakes/locationProvider';
import { renderApp } from './renderApp';
import { getStack } from './stack/getStack';
import { setTime } from './time';

interface Options {
  time?: string;
  modelCode?: string;
  location?: Parameters<typeof createFakeLocationProvider>[0];
}

/** Opens Home. In the stack's forecast, Osaka is good today and indoor tomorrow; London is fair, then good. */
export async function launchWeatherApp({
  time = '2027-01-12T07:00:00Z',
  modelCode,
  location,
}: Options = {}) {
  const stack = await getStack();
  await setTime(time);
  const { owner } = await stack.createHousehold({ modelCode });
  const locationProvider = createFakeLocationProvider(location);
  const app = await renderApp({ user: owner, services: { locationProvider } });
  await screen.findByText('Drying weather');
  return { stack, app, locationProvider };
}

export async function openWeather() {
  fireEvent.press(await screen.findByText('Drying weather'));
}

export async function chooseCity(name: string) {
  fireEvent.changeText(await screen.findByLabelText('City or postcode'), name);
  fireEvent.press(
    await screen.findByRole('button', { name: new RegExp(`^${name}, `) }),
  );
}
