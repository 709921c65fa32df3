import { act, renderHook } from '@testing-library/react-native';

import { useConfirmedMutation } from './useConfirmedMutation';

function openSheet(overrides) {
  const mutation = {
    mutateAsync: jest.fn(),
    reset: jest.fn(),
    isPending: false,
    error: null,
    ...overrides,
  };
  const { result } = renderHook(() => useConfirmedMutation(mutation, null));
  act(() => result.current.openSheet());
  return mutation;
}

it('clears an earlier error when the sheet opens', () => {
  expect(openSheet({ error: new Error() }).reset).toHaveBeenCalled();
});

it('keeps a pending mutation when the sheet reopens', () => {
  expect(openSheet({ isPending: true }).reset).not.toHaveBeenCalled();
});
