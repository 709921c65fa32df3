import type { ComponentProps } from 'react';

import type { PurchaseSetting } from '../../api/generated';
import { ConfirmSheet, ListGroup, ListRow } from '../../components/ui';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { getProductLabel } from './orderLabels';
import { useOpenShopPage } from './useOpenShopPage';

type Props = ComponentProps<typeof ConfirmSheet> & {
  purchase: Pick<
    PurchaseSetting,
    'applianceId' | 'siteName' | 'productName' | 'productRef'
  >;
  retailerAccountUrl: string | null;
};

/** Confirms an action that spends the owner's money. */
export function PurchaseConfirmSheet({
  purchase,
  retailerAccountUrl,
  ...sheetProps
}: Props) {
  const openShopPage = useOpenShopPage();
  const applianceLabel = useApplianceLabel(purchase.applianceId);
  const itemText = `1 item from ${purchase.siteName}`;
  return (
    <ConfirmSheet {...sheetProps}>
      <ListGroup>
        <ListRow
          icon="cube-outline"
          title={getProductLabel(purchase)}
          subtitle={
            applianceLabel ? `${itemText} for ${applianceLabel}` : itemText
          }
        />
        {retailerAccountUrl && (
          <ListRow
            role="link"
            icon="card-outline"
            title="Payment and address"
            subtitle={`Kept by ${purchase.siteName} under your Spinwell account`}
            onPress={() => openShopPage(retailerAccountUrl)}
          />
        )}
      </ListGroup>
    </ConfirmSheet>
  );
}
