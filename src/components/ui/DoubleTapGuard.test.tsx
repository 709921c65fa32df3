import { act, render, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS, DoubleTapGuard } from './DoubleTapGuard';

const queryBlocker = () => screen.queryByTestId('touchBlocker');
const advanceTimers = (durationMs: number) =>
  act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('blocks touches until the timeout', () => {
  render(<DoubleTapGuard />);

  advanceTimers(DOUBLE_TAP_TIMEOUT_MS - 1);

  expect(queryBlocker()).toBeOnTheScreen();
});

it('lets touches through after the timeout', () => {
  render(<DoubleTapGuard />);

  advanceTimers(DOUBLE_TAP_TIMEOUT_MS);

  expect(queryBlocker()).not.toBeOnTheScreen();
});

it('blocks touches again when resetKey changes', () => {
  render(<DoubleTapGuard resetKey="pause" />);
  advanceTimers(DOUBLE_TAP_TIMEOUT_MS);

  screen.rerender(<DoubleTapGuard resetKey="resume" />);

  expect(queryBlocker()).toBeOnTheScreen();
});
