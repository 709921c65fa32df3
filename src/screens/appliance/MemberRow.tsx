import { StyleSheet } from 'react-native';

import type { Appliance, Member } from '../../api/generated';
import { Badge, Button, ConfirmSheet, ListRow } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useRemoveMember } from '../../queries/members';
import { formatDay } from '../../utils/formatTime';
import { useConfirmedAction } from './useConfirmedAction';

type Props = { appliance: Appliance; member: Member };

export function MemberRow({ appliance, member }: Props) {
  const { userId } = useAuth();
  const { displayName } = member;
  const removal = useRemoveMember(appliance.id);
  const { openSheet, sheetProps } = useConfirmedAction(
    removal,
    member.userId,
    `${displayName} was removed`,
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
        icon="person-outline"
        title={member.userId === userId ? `${displayName} (you)` : displayName}
        subtitle={`Joined ${formatDay(member.joinedAt)}`}
        trailing={
          member.role === 'owner' ? <Badge label="Owner" /> : removeButton
        }
      />
      <ConfirmSheet
        {...sheetProps}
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
