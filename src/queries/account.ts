import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  changeEmail,
  type ChangeEmailData,
  changePassword,
  type ChangePasswordData,
  confirmPasswordReset,
  type ConfirmPasswordResetData,
  deleteAccount,
  type DeleteAccountData,
  getAccount,
  requestPasswordReset,
  type RequestPasswordResetData,
  signIn,
  type SignInData,
  signOut,
  signUp,
  type SignUpData,
  updateAccount,
  type UpdateAccountData,
} from '../api/generated';
import { useAuth } from '../context/AuthContext';

const SIGN_OUT_TIMEOUT_MS = 3000;

const accountQueryOptions = queryOptions({
  queryKey: ['account'],
  queryFn: async () => (await getAccount()).data,
});

export function useAccount() {
  return useQuery(accountQueryOptions);
}

export function useSignIn() {
  const { startSession } = useAuth();
  return useMutation({
    mutationFn: async (body: SignInData['body']) =>
      startSession((await signIn({ body })).data),
  });
}

export function useSignUp() {
  const { startSession } = useAuth();
  return useMutation({
    mutationFn: async (body: SignUpData['body']) =>
      startSession((await signUp({ body })).data),
  });
}

export function useRequestPasswordReset() {
  return useMutation({
    mutationFn: (body: RequestPasswordResetData['body']) =>
      requestPasswordReset({ body }),
  });
}

export function useConfirmPasswordReset() {
  const { startSession } = useAuth();
  return useMutation({
    mutationFn: async (body: ConfirmPasswordResetData['body']) =>
      startSession((await confirmPasswordReset({ body })).data),
  });
}

export function useUpdateAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: UpdateAccountData['body']) =>
      (await updateAccount({ body })).data,
    onSuccess(user) {
      queryClient.setQueryData(accountQueryOptions.queryKey, user);
      void queryClient.invalidateQueries({ queryKey: ['members'] });
    },
  });
}

export function useChangeEmail() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: ChangeEmailData['body']) =>
      (await changeEmail({ body })).data,
    onSuccess: user =>
      queryClient.setQueryData(accountQueryOptions.queryKey, user),
  });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: (body: ChangePasswordData['body']) => changePassword({ body }),
  });
}

/** Clears the local session even when the server is unreachable. */
export function useSignOut() {
  const { endSession } = useAuth();
  return useMutation({
    mutationFn: () => signOut({ timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => endSession(),
  });
}

export function useDeleteAccount() {
  const { endSession } = useAuth();
  return useMutation({
    mutationFn: (body: DeleteAccountData['body']) => deleteAccount({ body }),
    onSuccess: () => endSession(),
  });
}
