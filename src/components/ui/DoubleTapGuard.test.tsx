import { render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from './DoubleTapGuard';

afterEach(() => jest.restoreAllMocks());

it.each([
  [150, true],
  [400, false],
])(
  'decides whether to capture a touch %i ms after mounting: %s',
  (elapsedMs, expected) => {
    const getTime = jest.spyOn(performance, 'now').mockReturnValue(1000);
    render(<DoubleTapGuard />);

    getTime.mockReturnValue(1000 + elapsedMs);

    expect(screen.root.props.onStartShouldSetResponderCapture()).toBe(expected);
  },
);

it('captures a touch just after resetKey has changed', () => {
  const getTime = jest.spyOn(performance, 'now').mockReturnValue(1000);
  render(<DoubleTapGuard resetKey="pause" />);
  getTime.mockReturnValue(60_000);

  screen.rerender(<DoubleTapGuard resetKey="resume" />);

  expect(screen.root.props.onStartShouldSetResponderCapture()).toBe(true);
});
