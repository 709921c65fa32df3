import type { Order, PurchaseSetting } from '../../api/generated';
import { Button } from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useCreateOrder } from '../../queries/orders';
import { useConfirmedMutation } from '../../queries/useConfirmedMutation';
import { PurchaseConfirmSheet } from './PurchaseConfirmSheet';
import { useOpenShopPage } from './useOpenShopPage';

interface Props {
  setting: PurchaseSetting;
  /** A failed order that the retailer may hold. The server retries it, whatever `setting` says. */
  orderToRetry: Order | undefined;
}

export function OrderButton({ setting, orderToRetry }: Props) {
  const { applianceId, tank, siteName } = setting;
  const { openSheet, sheetProps } = useConfirmedMutation(
    useCreateOrder(applianceId, tank),
    undefined,
  );
  const openShopPage = useOpenShopPage();
  const isConnected = useIsConnected();

  if (!setting.isAutoReorderRetailer) {
    return (
      <Button
        icon="open-outline"
        label={`Order at ${siteName}`}
        onPress={() => openShopPage(setting.productUrl)}
      />
    );
  }
  return (
    <>
      <Button
        icon={orderToRetry ? 'refresh' : 'cart-outline'}
        label={orderToRetry ? 'Try again' : 'Order now'}
        disabled={!isConnected}
        onPress={openSheet}
      />
      <PurchaseConfirmSheet
        {...sheetProps}
        title={orderToRetry ? 'Send this order again?' : `Order ${tank}?`}
        message={
          orderToRetry
            ? `If ${siteName} already has this order, you won’t be charged twice.`
            : `${siteName} will charge today’s price and deliver to your saved address.`
        }
        confirmLabel="Place order"
        purchase={orderToRetry ?? setting}
        retailerAccountUrl={setting.retailerAccountUrl}
      />
    </>
  );
}
