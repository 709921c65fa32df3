import { getErrorMessage } from '../../api/errors';
import type { PurchaseSetting } from '../../api/generated';
import { ToggleRow, useToast } from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useUpdatePurchaseSetting } from '../../queries/purchaseSettings';
import { useConfirmedMutation } from '../../queries/useConfirmedMutation';
import { PurchaseConfirmSheet } from './PurchaseConfirmSheet';

interface Props {
  setting: PurchaseSetting;
  isTankEmpty: boolean;
}

export function AutoReorderRow({ setting, isTankEmpty }: Props) {
  const { applianceId, tank, siteId, siteName, productRef } = setting;
  const updateSetting = useUpdatePurchaseSetting(applianceId, tank);
  const isConnected = useIsConnected();
  const showToast = useToast();
  const { openSheet, sheetProps } = useConfirmedMutation(updateSetting, {
    siteId,
    productRef,
    autoReorder: true,
  });

  function disableAutoReorder() {
    updateSetting.mutate(
      { siteId, productRef, autoReorder: false },
      {
        onError: error =>
          showToast(
            `Automatic reorder is still on. ${getErrorMessage(error)}`,
            'danger',
          ),
      },
    );
  }

  const terms = `Each time the ${tank} runs out, we’ll place one order and let you know. ${siteName} charges its price on that day.`;
  return (
    <>
      <ToggleRow
        title="Reorder automatically"
        subtitle="One order when it runs out"
        value={
          updateSetting.isPending
            ? updateSetting.variables.autoReorder === true
            : setting.autoReorder
        }
        disabled={!isConnected || updateSetting.isPending}
        onValueChange={isOn => (isOn ? openSheet() : disableAutoReorder())}
      />
      <PurchaseConfirmSheet
        {...sheetProps}
        title="Reorder automatically?"
        message={
          isTankEmpty
            ? `${terms} The tank is already empty, so turning this on won’t order now.`
            : terms
        }
        confirmLabel="Turn on"
        purchase={setting}
        retailerAccountUrl={setting.retailerAccountUrl}
      />
    </>
  );
}
