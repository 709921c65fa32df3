import { StyleSheet } from 'react-native';

import type { Invitation } from '../../api/generated';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  SectionTitle,
  SkeletonList,
  useToast,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useInvitations, useRevokeInvitation } from '../../queries/members';
import { useConfirmedMutation } from '../../queries/useConfirmedMutation';
import { formatDayAndTime } from '../../utils/formatTime';

type Props = { applianceId: string; hasSharedUsers: boolean };

export function InvitationList({ applianceId, hasSharedUsers }: Props) {
  const invitationsQuery = useInvitations(applianceId);
  const isConnected = useIsConnected();
  // The screen already shows the offline banner.
  if (!isConnected && !invitationsQuery.data) return null;

  const emptyState = !hasSharedUsers && (
    <EmptyState
      compact
      illustration="household"
      title="It’s just you so far"
      message="Invite the people you live with. Each uses their own account."
    />
  );

  return (
    <QueryView
      query={invitationsQuery}
      skeleton={<SkeletonList rowCount={1} />}
      compact
    >
      {invitations =>
        invitations.length === 0 ? (
          emptyState
        ) : (
          <>
            <SectionTitle title="Open invitations" />
            <ListGroup>
              {invitations.map(invitation => (
                <InvitationRow
                  key={invitation.id}
                  applianceId={applianceId}
                  invitation={invitation}
                />
              ))}
            </ListGroup>
          </>
        )
      }
    </QueryView>
  );
}

type RowProps = { applianceId: string; invitation: Invitation };

function InvitationRow({ applianceId, invitation }: RowProps) {
  const showToast = useToast();
  const revocation = useRevokeInvitation(applianceId);
  const { openSheet, sheetProps } = useConfirmedMutation(
    revocation,
    invitation.id,
    () => showToast('Invitation revoked'),
  );
  const codeLabel = `ending in ${invitation.codeSuffix}`;

  return (
    <>
      <ListRow
        title={`Code ${codeLabel}`}
        subtitle={`Expires ${formatDayAndTime(invitation.expiresAt)}`}
        trailing={
          <Button
            label="Revoke"
            aria-label={`Revoke code ${codeLabel}`}
            variant="dangerText"
            style={styles.action}
            onPress={openSheet}
          />
        }
      />
      <ConfirmSheet
        {...sheetProps}
        destructive
        title="Revoke this invitation?"
        message={`The code ${codeLabel} stops working right away.`}
        confirmLabel="Revoke invitation"
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: 0 },
});
