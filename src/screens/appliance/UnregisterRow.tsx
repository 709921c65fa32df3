import type { Appliance, ApplianceStatus } from '../../api/generated';
import { Banner, ConfirmSheet, ListRow, Note } from '../../components/ui';
import { useUnregisterAppliance } from '../../queries/appliances';
import { useMembers } from '../../queries/members';
import { useApplianceStatus } from '../../queries/status';
import { useConfirmedMutation } from '../../queries/useConfirmedMutation';

function getActivityWarning(
  state: ApplianceStatus['state'] | undefined,
): string | null {
  if (state === 'running' || state === 'paused') {
    return 'The current run will go on, and you won’t be told when it’s done.';
  }
  if (state === 'reserved') {
    return 'The reserved run will still start. Cancel it first if you don’t want it to.';
  }
  return null;
}

export function UnregisterRow({ appliance }: { appliance: Appliance }) {
  const unregistration = useUnregisterAppliance(appliance.id);
  const { openSheet, sheetProps } = useConfirmedMutation(
    unregistration,
    undefined,
  );

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Unregister washer"
        destructive
        chevron={false}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        destructive
        title={`Unregister ${appliance.nickname}?`}
        message="Its history, notices, reminders, orders and settings are deleted for everyone. This can’t be undone."
        confirmLabel="Unregister"
      >
        <Consequences applianceId={appliance.id} />
      </ConfirmSheet>
    </>
  );
}

function Consequences({ applianceId }: { applianceId: string }) {
  const warning = getActivityWarning(
    useApplianceStatus(applianceId).data?.state,
  );
  const { data: members = [] } = useMembers(applianceId);
  const sharedNames = members
    .filter(({ role }) => role === 'shared')
    .map(({ displayName }) => displayName);

  return (
    <>
      {sharedNames.length > 0 && (
        <Note icon="people-outline">{`This also removes access for ${sharedNames.join(', ')}.`}</Note>
      )}
      {warning && <Banner tone="warning" message={warning} />}
    </>
  );
}
