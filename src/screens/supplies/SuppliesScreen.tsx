import {
  Banner,
  Note,
  OfflineBanner,
  QueryView,
  Screen,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useAppliance } from '../../queries/appliances';
import { combineQueries } from '../../queries/combineQueries';
import { useOrders } from '../../queries/orders';
import { usePurchaseSettings } from '../../queries/purchaseSettings';
import { useApplianceStatus } from '../../queries/status';
import type { RootStackScreenProps } from '../../types/navigation';
import { formatTimestamp } from '../../utils/formatTime';
import { TANKS } from '../../utils/tanks';
import { OrderHistory } from './OrderHistory';
import { TankCard } from './TankCard';

export function SuppliesScreen({ route }: RootStackScreenProps<'Supplies'>) {
  const appliance = useAppliance(route.params.applianceId);
  const applianceLabel = useApplianceLabel(appliance.id);
  const isOwner = appliance.role === 'owner';
  const isConnected = useIsConnected();
  const query = combineQueries({
    status: useApplianceStatus(appliance.id),
    settings: usePurchaseSettings(appliance),
    orders: useOrders(appliance.id),
  });

  return (
    <Screen
      title="Supplies"
      subtitle={applianceLabel}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ status, settings, orders }) => (
          <>
            <OfflineBanner message="These are the last known levels. Ordering needs a connection." />
            {isConnected && !status.online && status.lastSeenAt && (
              <Banner
                tone="warning"
                title="Your washer is offline"
                message={`Levels are as of ${formatTimestamp(status.lastSeenAt)}.`}
              />
            )}
            {TANKS.map(tank => (
              <TankCard
                key={tank}
                tank={tank}
                status={status}
                orders={orders}
                setting={settings.find(setting => setting.tank === tank)}
                isOwner={isOwner}
              />
            ))}
            {!isOwner && (
              <Note>
                Only the washer’s owner can order or choose a purchase site.
              </Note>
            )}
            <OrderHistory orders={orders} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
