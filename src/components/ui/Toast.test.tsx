import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ThemeProvider } from '../../context/ThemeContext';
import { MIN_HEADER_HEIGHT, spacing } from '../../theme';
import { Button, ToastProvider, useToast, useToastOffset } from '.';

const OVERLAY_HEIGHT = 80;
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Overlay() {
  return <View testID="overlay" onLayout={useToastOffset()} />;
}

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

function createTree({ hasOverlay = true } = {}) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ThemeProvider>
        <ToastProvider>
          <SaveButton />
          {hasOverlay && <Overlay />}
        </ToastProvider>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

async function showToastWithOverlay() {
  render(createTree());
  fireEvent(await screen.findByTestId('overlay'), 'layout', {
    nativeEvent: { layout: { height: OVERLAY_HEIGHT } },
  });
  // The toast reads the Reduce Motion setting asynchronously.
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Save' })),
  );
}

function getToast() {
  return screen.UNSAFE_getAllByProps({ role: 'status' }).at(-1);
}

it('positions a toast below another top overlay', async () => {
  await showToastWithOverlay();

  expect(getToast()).toHaveStyle({ marginTop: OVERLAY_HEIGHT + spacing.xs });
});

it('positions a top overlay below the header, which holds the back button', async () => {
  await showToastWithOverlay();

  expect(getToast()).toHaveStyle({ top: MIN_HEADER_HEIGHT + spacing.sm });
});

it('moves a toast to the top when the other overlay unmounts', async () => {
  await showToastWithOverlay();

  screen.rerender(createTree({ hasOverlay: false }));

  expect(getToast()).toHaveStyle({ marginTop: 0 });
});
