import {
  NavigationContainer,
  NavigationContext,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';

import { ApiError } from '../../api/errors';
import { ThemeProvider } from '../../context/ThemeContext';
import { AppText, Banner, Button, ConfirmSheet, QueryView, Stepper } from '.';

const renderThemed = (element: ReactElement) =>
  render(element, { wrapper: ThemeProvider });

beforeEach(() =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear(),
);

describe('QueryView', () => {
  function renderQuery(overrides = {}) {
    const query = {
      data: undefined,
      error: null,
      fetchStatus: 'idle' as const,
      refetch: jest.fn(),
      ...overrides,
    };
    renderThemed(
      <QueryView<string> query={query}>
        {data => <AppText>{data}</AppText>}
      </QueryView>,
    );
    return query;
  }

  it('renders a skeleton during the first fetch', async () => {
    renderQuery({ fetchStatus: 'fetching' });

    expect(
      await screen.findByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('renders cached data after a failed refetch', async () => {
    renderQuery({ data: 'Towels', error: new ApiError('internalError', '') });

    expect(await screen.findByText('Towels')).toBeOnTheScreen();
  });

  it('renders the offline state for a connection error', async () => {
    renderQuery({ error: new ApiError('noConnection', '') });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('refetches on Retry', async () => {
    const query = renderQuery({ error: new ApiError('internalError', '') });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });
});

describe('Button', () => {
  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    renderThemed(<Button label="Save" loading onPress={onPress} />);

    fireEvent.press(
      await screen.findByRole('button', { name: 'Save', busy: true }),
    );

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('ConfirmSheet', () => {
  it('cancels on the Android back button', async () => {
    const onCancel = jest.fn();
    const Stack = createStackNavigator();
    renderThemed(
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Home">
            {() => (
              <ConfirmSheet
                visible
                title="Stop?"
                message="The wash ends."
                confirmLabel="Stop"
                onConfirm={jest.fn()}
                onCancel={onCancel}
              />
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await screen.findByText('Stop?');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('screen reader announcements', () => {
  it('include an error banner on mount', async () => {
    renderThemed(<Banner tone="danger" message="The door is open" />);
    await screen.findByText('The door is open');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The door is open',
    );
  });

  it('exclude the banner of a covered screen', async () => {
    renderThemed(
      <NavigationContext value={{ isFocused: () => false }}>
        <Banner tone="warning" message="No connection" />
      </NavigationContext>,
    );
    await screen.findByText('No connection');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('include a changed stepper value but not the initial one', async () => {
    const createStepper = (valueText: string) => (
      <Stepper
        label="Spin"
        valueText={valueText}
        onDecrement={jest.fn()}
        onIncrement={jest.fn()}
      />
    );
    renderThemed(createStepper('6 min'));
    await screen.findByText('6 min');

    screen.rerender(createStepper('9 min'));

    expect(
      jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
    ).toEqual([['Spin, 9 min']]);
  });
});
