import { StyleSheet } from 'react-native';

import type { Appliance, Member } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import {
  Badge,
  Button,
  ConfirmSheet,
  ListRow,
  useToast,
} from '../../components/ui';
import { useUserId } from '../../context/AuthContext';
import { useRemoveMember } from '../../queries/members';
import { useConfirmedMutation } from '../../queries/useConfirmedMutation';
import { formatDay } from '../../utils/formatTime';

type Props = { appliance: Appliance; member: Member };

export function MemberRow({ appliance, member }: Props) {
  const isCurrentUser = member.userId === useUserId();
  const showToast = useToast();
  const { displayName } = member;
  const removal = useRemoveMember(appliance.id);
  const { openSheet, sheetProps } = useConfirmedMutation(
    removal,
    member.userId,
    () => showToast(`${displayName} was removed`),
  );

  const removeButton = appliance.role === 'owner' && (
    <Button
      label="Remove"
      aria-label={`Remove ${displayName}`}
      variant="dangerText"
      style={styles.action}
      onPress={openSheet}
    />
  );

  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} isCurrentUser={isCurrentUser} />}
        title={isCurrentUser ? `${displayName} (you)` : displayName}
        subtitle={`Joined ${formatDay(member.joinedAt)}`}
        trailing={
          member.role === 'owner' ? <Badge label="Owner" /> : removeButton
        }
      />
      <ConfirmSheet
        {...sheetProps}
        destructive
        title={`Remove ${displayName}?`}
        message={`They lose access to ${appliance.nickname} right away and stop getting its notices.`}
        confirmLabel="Remove from household"
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: 0 },
});
