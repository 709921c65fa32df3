import { EmptyState, QueryView, Screen } from '../../components/ui';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useAppliance } from '../../queries/appliances';
import { combineQueries } from '../../queries/combineQueries';
import {
  usePurchaseSettings,
  usePurchaseSites,
} from '../../queries/purchaseSettings';
import type { RootStackScreenProps } from '../../types/navigation';
import { PurchaseSiteForm } from './PurchaseSiteForm';

const TITLE = 'Purchase site';

export function PurchaseSiteScreen({
  route,
}: RootStackScreenProps<'PurchaseSite'>) {
  const { applianceId, tank } = route.params;
  const appliance = useAppliance(applianceId);
  const applianceLabel = useApplianceLabel(applianceId);
  const query = combineQueries({
    sites: usePurchaseSites(),
    settings: usePurchaseSettings(appliance),
  });

  if (query.data?.sites.length) {
    return (
      <PurchaseSiteForm
        title={TITLE}
        subtitle={applianceLabel}
        applianceId={applianceId}
        tank={tank}
        sites={query.data.sites}
        setting={query.data.settings.find(setting => setting.tank === tank)}
      />
    );
  }
  return (
    <Screen title={TITLE} subtitle={applianceLabel}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            illustration="noOrders"
            title="No shops yet"
            message="Ordering isn’t available yet. We’ll still let you know when a tank runs low."
            actionLabel="Check again"
            onAction={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
