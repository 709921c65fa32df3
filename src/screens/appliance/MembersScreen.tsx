import {
  ListGroup,
  Note,
  OfflineBanner,
  QueryView,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useAppliance } from '../../queries/appliances';
import { useMembers } from '../../queries/members';
import type { RootStackScreenProps } from '../../types/navigation';
import { InvitationList } from './InvitationList';
import { InviteButton } from './InviteButton';
import { LeaveHouseholdRow } from './LeaveHouseholdRow';
import { MemberRow } from './MemberRow';

export function MembersScreen({ route }: RootStackScreenProps<'Members'>) {
  const appliance = useAppliance(route.params.applianceId);
  const membersQuery = useMembers(appliance.id);
  const isOwner = appliance.role === 'owner';

  return (
    <Screen
      title="Shared users"
      onRefresh={membersQuery.refetch}
      footer={isOwner && <InviteButton appliance={appliance} />}
    >
      <QueryView query={membersQuery} skeleton={<SkeletonList rowCount={2} />}>
        {members => (
          <>
            <OfflineBanner />
            <ListGroup>
              {members.map(member => (
                <MemberRow
                  key={member.userId}
                  appliance={appliance}
                  member={member}
                />
              ))}
            </ListGroup>
            <Note>
              Shared users can run the washer and get its notices. Only the
              owner can invite people, make purchases or unregister it.
            </Note>
            {isOwner ? (
              <InvitationList
                applianceId={appliance.id}
                hasSharedUsers={members.length > 1}
              />
            ) : (
              <ListGroup>
                <LeaveHouseholdRow appliance={appliance} />
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
