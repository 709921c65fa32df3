import type { Appliance } from '../../api/generated';
import { ConfirmSheet, ListRow } from '../../components/ui';
import { useLeaveHousehold } from '../../queries/members';
import { useConfirmedMutation } from '../../queries/useConfirmedMutation';

export function LeaveHouseholdRow({ appliance }: { appliance: Appliance }) {
  const departure = useLeaveHousehold(appliance.id);
  const { openSheet, sheetProps } = useConfirmedMutation(departure, undefined);

  return (
    <>
      <ListRow
        icon="exit-outline"
        title="Leave household"
        destructive
        chevron={false}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        destructive
        title={`Leave ${appliance.nickname}?`}
        message="You won’t see this washer or get its notices anymore. To come back, you’ll need a new invitation."
        confirmLabel="Leave"
      />
    </>
  );
}
