import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  acceptInvitation,
  createInvitation,
  listInvitations,
  listMembers,
  removeMember,
  revokeInvitation,
} from '../api/generated';
import { useUserId } from '../context/AuthContext';
import {
  appliancesQueryOptions,
  removeAppliance,
  storeSelectedId,
} from './appliances';

const getMembersKey = (applianceId: string) => ['members', applianceId];

export function useMembers(applianceId: string) {
  return useQuery({
    queryKey: getMembersKey(applianceId),
    queryFn: async () =>
      (await listMembers({ path: { id: applianceId } })).data,
  });
}

function invitationsQueryOptions(applianceId: string) {
  return queryOptions({
    // Under the members' key, because a new member uses up an invitation.
    queryKey: [...getMembersKey(applianceId), 'invitations'],
    queryFn: async () =>
      (await listInvitations({ path: { id: applianceId } })).data,
    meta: { isTransient: true },
  });
}

export function useInvitations(applianceId: string) {
  return useQuery(invitationsQueryOptions(applianceId));
}

function useMembersMutation<Result, Variables = void>(
  applianceId: string,
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getMembersKey(applianceId) }),
  });
}

export function useCreateInvitation(applianceId: string) {
  const queryClient = useQueryClient();
  return useMembersMutation(applianceId, async () => {
    const { data } = await createInvitation({ path: { id: applianceId } });
    // A list from before the creation would make the invitation appear used.
    const { queryKey } = invitationsQueryOptions(applianceId);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, list => list && [data, ...list]);
    return data;
  });
}

export function useRevokeInvitation(applianceId: string) {
  return useMembersMutation(applianceId, (invitationId: string) =>
    revokeInvitation({ path: { id: applianceId, invitationId } }),
  );
}

export function useRemoveMember(applianceId: string) {
  return useMembersMutation(applianceId, (userId: string) =>
    removeMember({ path: { id: applianceId, userId } }),
  );
}

export function useLeaveHousehold(applianceId: string) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  return useMutation({
    mutationFn: () => removeMember({ path: { id: applianceId, userId } }),
    onSuccess: () => removeAppliance(queryClient, applianceId),
  });
}

export function useAcceptInvitation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (code: string) =>
      (await acceptInvitation({ body: { code } })).data,
    onSuccess({ applianceId }) {
      storeSelectedId(queryClient, applianceId);
      return queryClient.invalidateQueries(appliancesQueryOptions);
    },
  });
}
