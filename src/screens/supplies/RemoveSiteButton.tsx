import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { PurchaseSetting } from '../../api/generated';
import { Button, ConfirmSheet } from '../../components/ui';
import { useDeletePurchaseSetting } from '../../queries/purchaseSettings';

interface Props {
  setting: PurchaseSetting;
  onRemoved: () => void;
}

export function RemoveSiteButton({ setting, onRemoved }: Props) {
  const deleteSetting = useDeletePurchaseSetting(
    setting.applianceId,
    setting.tank,
    onRemoved,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        label="Remove purchase site"
        onPress={() => {
          deleteSetting.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={`Remove ${setting.siteName}?`}
        message={`Spinwell won’t order ${setting.tank} until you choose a site again. Orders already sent aren’t canceled.`}
        confirmLabel="Remove"
        loading={deleteSetting.isPending}
        error={deleteSetting.error && getErrorMessage(deleteSetting.error)}
        onConfirm={() => deleteSetting.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
