import { act, renderHook } from '@testing-library/react-native';
import { useIsDoubleTapPossible } from './useIsDoubleTapPossible';

jest.useFakeTimers();

it.each([
  [300, true],
  [400, false],
])('%d ms after mounting returns %s', (elapsedMs, expected) => {
  const { result } = renderHook(useIsDoubleTapPossible);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
