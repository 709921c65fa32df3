import { getErrorMessage } from '../../api/errors';
import type { PurchaseSetting } from '../../api/generated';
import { ConfirmSheet, ListGroup, ListRow } from '../../components/ui';
import { getProductLabel } from './orderLabels';
import { useOpenShopPage } from './useOpenShopPage';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  purchase: Pick<PurchaseSetting, 'siteName' | 'productName' | 'productRef'>;
  retailerAccountUrl: string | null;
  mutation: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms an action that spends the owner's money. */
export function PurchaseConfirmSheet({
  purchase,
  retailerAccountUrl,
  mutation,
  ...sheetProps
}: Props) {
  const openShopPage = useOpenShopPage();
  return (
    <ConfirmSheet
      visible
      {...sheetProps}
      loading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : null}
    >
      <ListGroup>
        <ListRow
          icon="cube-outline"
          title={getProductLabel(purchase)}
          subtitle={`1 item from ${purchase.siteName}`}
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
