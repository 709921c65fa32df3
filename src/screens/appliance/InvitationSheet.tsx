import { useState } from 'react';
import { Share } from 'react-native';

import type { Appliance, CreatedInvitation } from '../../api/generated';
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyState,
  Note,
  Sheet,
  SkeletonList,
  useAnnouncement,
} from '../../components/ui';
import { useInvitations, useMembers } from '../../queries/members';
import { formatDate, formatDayAndTime } from '../../utils/formatTime';

type ContentProps = { appliance: Appliance; invitation: CreatedInvitation };
type Props = ContentProps & { onClose: () => void };

export function InvitationSheet({ appliance, invitation, onClose }: Props) {
  const { id, code, expiresAt } = invitation;
  const { data: openInvitations } = useInvitations(appliance.id);
  const isOpen = openInvitations?.some(other => other.id === id) ?? true;
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function shareInvitation() {
    const message = [
      `Join “${appliance.nickname}” in the Spinwell app with the invitation code ${code}.`,
      `It works once and expires ${formatDate(expiresAt)}.`,
      `spinwell://join/${code}`,
    ].join('\n');
    Share.share({ message }).catch(() => setHasShareFailed(true));
  }

  return (
    <Sheet
      visible
      title="Invitation code"
      onClose={onClose}
      footer={
        <>
          {isOpen && (
            <Button
              label="Share invitation"
              icon="share-outline"
              onPress={shareInvitation}
            />
          )}
          <Button
            label="Done"
            variant={isOpen ? 'text' : 'primary'}
            onPress={onClose}
          />
        </>
      }
    >
      {isOpen ? (
        <OpenInvitation
          invitation={invitation}
          hasShareFailed={hasShareFailed}
        />
      ) : (
        <ClosedInvitation appliance={appliance} invitation={invitation} />
      )}
    </Sheet>
  );
}

type OpenProps = { invitation: CreatedInvitation; hasShareFailed: boolean };

function OpenInvitation({
  invitation: { code, expiresAt },
  hasShareFailed,
}: OpenProps) {
  return (
    <>
      <AppText color="textSecondary">
        They sign in to Spinwell with their own account and enter this code. It
        works once and expires {formatDayAndTime(expiresAt)}.
      </AppText>
      <Card tone="primary">
        <AppText
          variant="hero"
          color="primary"
          align="center"
          maxFontSizeMultiplier={1.2}
          selectable
        >
          {code}
        </AppText>
      </Card>
      <Note>You won’t see the full code again.</Note>
      {hasShareFailed && (
        <Banner
          tone="warning"
          message="Sharing isn’t available. Press and hold the code to copy it."
        />
      )}
    </>
  );
}

function ClosedInvitation({ appliance, invitation }: ContentProps) {
  const { data: members, isFetching } = useMembers(appliance.id);
  // The server does not record which code a member used. It lists the newest member last.
  const newestMember = members?.at(-1);
  const hasJoined =
    newestMember &&
    Date.parse(newestMember.joinedAt) > Date.parse(invitation.createdAt);
  const title = hasJoined
    ? `${newestMember.displayName} joined`
    : 'This code no longer works';
  // The invitations can answer before the list that has the new member.
  const isLoading = isFetching && !hasJoined;
  useAnnouncement(isLoading ? null : title, { onMount: true });

  if (isLoading) return <SkeletonList rowCount={2} />;
  return (
    <EmptyState
      compact
      illustration={hasJoined ? 'done' : 'household'}
      title={title}
      message={
        hasJoined
          ? `They can now use ${appliance.nickname}. To invite someone else, create a new code.`
          : 'It was used or revoked, or it expired. To invite someone, create a new code.'
      }
    />
  );
}
