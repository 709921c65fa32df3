import { useState } from 'react';

import { getErrorMessage } from '../api/errors';

type Mutation<Variables> = {
  mutateAsync: (variables: Variables) => Promise<unknown>;
  reset: () => void;
  isPending: boolean;
  error: unknown;
};

/** Connects a mutation to a `ConfirmSheet`, which closes on success and shows a failure. */
export function useConfirmedMutation<Variables>(
  mutation: Mutation<Variables>,
  variables: Variables,
  onSuccess?: () => void,
) {
  const [isVisible, setIsVisible] = useState(false);

  // A promise, because the callbacks of mutate() do not run once success has unmounted the caller.
  function runMutation() {
    mutation.mutateAsync(variables).then(
      () => {
        setIsVisible(false);
        onSuccess?.();
      },
      // The user can close the sheet while the request is pending.
      () => setIsVisible(true),
    );
  }

  return {
    openSheet() {
      // A reset would enable the confirm button while the first request is pending.
      if (!mutation.isPending) mutation.reset();
      setIsVisible(true);
    },
    sheetProps: {
      visible: isVisible,
      loading: mutation.isPending,
      error: mutation.error ? getErrorMessage(mutation.error) : null,
      onConfirm: runMutation,
      onCancel: () => setIsVisible(false),
    },
  };
}
