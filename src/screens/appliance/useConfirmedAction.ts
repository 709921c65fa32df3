import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { useToast } from '../../components/ui';

type Mutation<Variables> = {
  mutateAsync: (variables: Variables) => Promise<unknown>;
  reset: () => void;
  isPending: boolean;
  error: unknown;
};

/** Connects a destructive mutation to a `ConfirmSheet`, which stays open to show a failure. */
export function useConfirmedAction<Variables>(
  mutation: Mutation<Variables>,
  variables: Variables,
  successMessage?: string,
) {
  const showToast = useToast();
  const [isVisible, setIsVisible] = useState(false);

  // A promise, because the callbacks of mutate() do not run once success has unmounted the row.
  function runMutation() {
    mutation.mutateAsync(variables).then(
      () => successMessage && showToast(successMessage),
      () => setIsVisible(true),
    );
  }

  return {
    openSheet() {
      mutation.reset();
      setIsVisible(true);
    },
    sheetProps: {
      visible: isVisible,
      destructive: true,
      loading: mutation.isPending,
      error: mutation.error ? getErrorMessage(mutation.error) : null,
      onConfirm: runMutation,
      onCancel: () => setIsVisible(false),
    },
  };
}
