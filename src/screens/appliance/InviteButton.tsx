import { useState } from 'react';
import { Share } from 'react-native';

import type { Appliance, CreatedInvitation } from '../../api/generated';
import {
  AppText,
  Banner,
  Button,
  Card,
  ErrorBanner,
  Note,
  Sheet,
} from '../../components/ui';
import { useCreateInvitation } from '../../queries/members';
import { formatDate, formatDayAndTime } from '../../utils/formatTime';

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
          nickname={appliance.nickname}
          invitation={creation.data}
          onClose={creation.reset}
        />
      )}
    </>
  );
}

type SheetProps = {
  nickname: string;
  invitation: CreatedInvitation;
  onClose: () => void;
};

function InvitationSheet({
  nickname,
  invitation: { code, expiresAt },
  onClose,
}: SheetProps) {
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function shareInvitation() {
    const message = [
      `Join “${nickname}” in the Spinwell app with the invitation code ${code}.`,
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
          <Button
            label="Share invitation"
            icon="share-outline"
            onPress={shareInvitation}
          />
          <Button label="Done" variant="text" onPress={onClose} />
        </>
      }
    >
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
    </Sheet>
  );
}
