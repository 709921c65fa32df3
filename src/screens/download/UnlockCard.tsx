import { Banner, Button, ButtonRow, Card, ListRow } from '../../components/ui';
import { useUnlockDownloads } from '../../queries/entitlements';

export function UnlockCard() {
  const unlock = useUnlockDownloads();
  const pendingMethod = unlock.isPending ? unlock.variables : null;

  return (
    <Card>
      <ListRow
        icon="lock-closed-outline"
        iconTone="warning"
        title="Downloads are locked"
        subtitle="Unlock them to add new courses to your washer."
      />
      {unlock.isError && (
        <Banner
          tone="danger"
          message="That didn’t go through, so downloads are still locked. Try again."
        />
      )}
      {unlock.data === false && (
        <Banner tone="warning" message="We found no purchase to restore." />
      )}
      <ButtonRow>
        <Button
          label="Restore"
          variant="secondary"
          loading={pendingMethod === 'restore'}
          disabled={pendingMethod === 'purchase'}
          onPress={() => unlock.mutate('restore')}
        />
        <Button
          label="Unlock"
          loading={pendingMethod === 'purchase'}
          disabled={pendingMethod === 'restore'}
          onPress={() => unlock.mutate('purchase')}
        />
      </ButtonRow>
    </Card>
  );
}
