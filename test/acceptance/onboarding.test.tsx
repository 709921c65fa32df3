import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('onboarding', () => {
  it('opens Sign-in from its last page', async () => {
    await renderApp({ isFirstLaunch: true });

    fireEvent.scroll(await screen.findByLabelText('Introduction'), {
      nativeEvent: { contentOffset: { x: 2 * Dimensions.get('window').width } },
    });
    await pressButton('Get started');

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });

  it('does not appear again after Skip and a restart', async () => {
    const app = await renderApp({ isFirstLaunch: true });
    await pressButton('Skip');
    await screen.findByRole('button', { name: 'Sign in' });

    await app.restart();

    expect(app.getRouteName()).toBe('SignIn');
  });
});
