import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { pressButton } from '../support/interactions';
import type { TestApp } from '../support/renderApp';
import { advanceTime } from '../support/time';
import { chooseCity, launchWeatherApp, openWeather } from '../support/weather';

function listForecastUrls(app: TestApp) {
  return app.requests
    .map(request => request.path)
    .filter(path => path.startsWith('/weather'));
}

async function launchWithCity(
  name: string,
  options?: Parameters<typeof launchWeatherApp>[0],
) {
  const result = await launchWeatherApp(options);
  await openWeather();
  await chooseCity(name);
  await screen.findByLabelText('Hourly forecast');
  return result;
}

describe('device location', () => {
  it('is not requested or read by Home', async () => {
    const { locationProvider } = await launchWeatherApp({
      location: { permission: 'granted' },
    });

    expect(locationProvider.requestPermission).not.toHaveBeenCalled();
    expect(locationProvider.getCoordinates).not.toHaveBeenCalled();
  });

  it('is rounded to 0.1 degrees before it is sent', async () => {
    const { app } = await launchWeatherApp({
      location: { coordinates: { lat: 34.69374, lon: -0.12574 } },
    });
    await openWeather();

    await pressButton('Use my current location');

    expect(await screen.findByText('Near you')).toBeOnTheScreen();
    expect(listForecastUrls(app)).toEqual(['/weather?lat=34.7&lon=-0.1']);
  });

  it('is used without a tap when permission is already granted', async () => {
    await launchWeatherApp({ location: { permission: 'granted' } });

    await openWeather();

    expect(await screen.findByText('Near you')).toBeOnTheScreen();
  });

  it('explains a position that cannot be found', async () => {
    await launchWeatherApp({ location: { coordinates: null } });
    await openWeather();

    await pressButton('Use my current location');

    expect(
      await screen.findByText('Your phone couldn’t find its location'),
    ).toBeOnTheScreen();
  });

  it('is replaced by a chosen city', async () => {
    await launchWeatherApp({ location: { permission: 'granted' } });
    await openWeather();

    await pressButton('Change location');
    await chooseCity('London');

    expect(await screen.findByText('Fair')).toBeOnTheScreen();
  });
});

describe('forecast cache', () => {
  it('serves Home after a restart within an hour, without a request', async () => {
    const { app } = await launchWithCity('Osaka');
    await advanceTime({ minutes: 55 });

    await app.restart();

    expect(await screen.findByText('Dry outside today')).toBeOnTheScreen();
    expect(listForecastUrls(app)).toHaveLength(1);
  });

  it('shows the cached hours with their age when a refresh is refused', async () => {
    const { app } = await launchWithCity('Osaka');
    await app.quit();
    await advanceTime({ minutes: 65 });
    app.setServerMode('refuse');
    await app.launch();

    fireEvent.press(await screen.findByText('Dry outside today'));

    expect(
      await screen.findByText('Showing the forecast as of 07:00.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Hourly forecast')).toBeOnTheScreen();
  });

  it('shows an error without cached hours, and recovers on Retry', async () => {
    const { stack } = await launchWeatherApp();
    await stack.setForecastBehavior('fail');
    await openWeather();
    await chooseCity('Osaka');
    await screen.findByText(/The forecast is unavailable/);
    await stack.setForecastBehavior('succeed');
    await advanceTime({ minutes: 1 });

    await pressButton('Retry');

    expect(await screen.findByText('Good')).toBeOnTheScreen();
  });

  it("gives Home tomorrow's verdict after 15:00", async () => {
    const { app } = await launchWithCity('Osaka', {
      time: '2027-01-12T15:05:00Z',
    });

    app.pressHardwareBack();

    expect(await screen.findByText('Dry indoors tomorrow')).toBeOnTheScreen();
  });
});

describe('planning a wash', () => {
  it('opens Run Settings with a finish at the start of the drying hours', async () => {
    await launchWithCity('London', { time: '2027-01-12T20:00:00Z' });

    await pressButton('Plan a wash for this weather');

    expect(
      await screen.findByText('Planned to finish tomorrow at 09:00'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Standard' })).toBeOnTheScreen();
  });

  it.each([
    ['SW-DD900', 'Auto Wash & Dry'],
    ['SW-D800', 'Indoor Drying'],
  ])(
    'on an indoor day, proposes the %s course %s',
    async (modelCode, expectedCourseName) => {
      await launchWithCity('Osaka', {
        time: '2027-01-12T20:00:00Z',
        modelCode,
      });

      await pressButton('Plan a wash for this weather');

      expect(
        await screen.findByRole('heading', { name: expectedCourseName }),
      ).toBeOnTheScreen();
    },
  );

  it('makes reserving the main action for an indoor day tomorrow', async () => {
    await launchWithCity('Osaka', { time: '2027-01-12T20:00:00Z' });

    await pressButton('Plan a wash for this weather');

    await screen.findByRole('button', { name: 'Reserve finish' });
    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
      intent: 'reserve',
    });
  });

  it('says when to come back if the drying hours are beyond the reservation window', async () => {
    await launchWithCity('London', { time: '2027-01-12T01:00:00Z' });
    fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

    await pressButton('Plan a wash for this weather');

    expect(
      await screen.findByText(/Come back today at 09:00/),
    ).toBeOnTheScreen();
  });
});
