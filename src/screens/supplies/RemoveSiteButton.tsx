import type { PurchaseSetting } from '../../api/generated';
import { Button, ConfirmSheet } from '../../components/ui';
import { useDeletePurchaseSetting } from '../../queries/purchaseSettings';
import { useConfirmedMutation } from '../../queries/useConfirmedMutation';

interface Props {
  setting: PurchaseSetting;
  onRemoved: () => void;
}

export function RemoveSiteButton({ setting, onRemoved }: Props) {
  const { openSheet, sheetProps } = useConfirmedMutation(
    useDeletePurchaseSetting(setting.applianceId, setting.tank),
    undefined,
    onRemoved,
  );
  return (
    <>
      <Button
        variant="dangerText"
        label="Remove purchase site"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        destructive
        title={`Remove ${setting.siteName}?`}
        message={`Spinwell won’t order ${setting.tank} until you choose a site again. Orders already sent aren’t canceled.`}
        confirmLabel="Remove"
      />
    </>
  );
}
