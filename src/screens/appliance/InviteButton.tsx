import type { Appliance } from '../../api/generated';
import { Button, ErrorBanner } from '../../components/ui';
import { useCreateInvitation } from '../../queries/members';
import { InvitationSheet } from './InvitationSheet';

export function InviteButton({ appliance }: { appliance: Appliance }) {
  const creation = useCreateInvitation(appliance.id);

  return (
    <>
      <ErrorBanner error={creation.error} />
      <Button
        label="Invite someone"
        icon="person-add-outline"
        loading={creation.isPending}
        onPress={() => creation.mutate()}
      />
      {creation.data && (
        <InvitationSheet
          appliance={appliance}
          invitation={creation.data}
          onClose={creation.reset}
        />
      )}
    </>
  );
}
