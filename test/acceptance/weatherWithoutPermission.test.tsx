import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { chooseCity, launchWeatherApp, openWeather } from '../support/weather';

describe('weather without location permission', () => {
  it.each(['denied', 'blocked'] as const)(
    'offers manual entry when permission is %s, and shows the hours and verdict of the entered city',
    async permission => {
      const { locationProvider } = await launchWeatherApp({
        location: { permission },
      });

      await openWeather();
      expect(
        await screen.findByText('Location access is off'),
      ).toBeOnTheScreen();
      await chooseCity('Osaka');

      expect(await screen.findByText('Good')).toBeOnTheScreen();
      expect(
        screen.getByLabelText('09:00, 63°, chance of rain 5%, humidity 58%'),
      ).toBeOnTheScreen();
      expect(locationProvider.requestPermission).not.toHaveBeenCalled();
    },
  );

  it('keeps manual entry on screen when the user refuses the prompt', async () => {
    await launchWeatherApp({ location: { promptAnswer: 'blocked' } });
    await openWeather();

    await pressButton('Use my current location');

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
    expect(screen.getByLabelText('City or postcode')).toBeOnTheScreen();
  });

  it('offers each city of an ambiguous name with its region and country', async () => {
    await launchWeatherApp({ location: { permission: 'blocked' } });
    await openWeather();

    fireEvent.changeText(
      await screen.findByLabelText('City or postcode'),
      'paris',
    );

    expect(await screen.findByText('Île-de-France, France')).toBeOnTheScreen();
    expect(screen.getByText('Texas, United States')).toBeOnTheScreen();
  });

  it('asks for the town when a postcode is unknown', async () => {
    await launchWeatherApp({ location: { permission: 'blocked' } });
    await openWeather();

    fireEvent.changeText(
      await screen.findByLabelText('City or postcode'),
      'EH1 1YZ',
    );

    expect(
      await screen.findByText(/Enter your town instead/),
    ).toBeOnTheScreen();
  });

  it('takes the only match of a postcode on the return key', async () => {
    await launchWeatherApp({ location: { permission: 'blocked' } });
    await openWeather();
    const field = await screen.findByLabelText('City or postcode');
    fireEvent.changeText(field, '５３０ー０００１');
    await screen.findByText('530-0001 Umeda');

    fireEvent(field, 'submitEditing');

    expect(await screen.findByText('Good')).toBeOnTheScreen();
  });
});
