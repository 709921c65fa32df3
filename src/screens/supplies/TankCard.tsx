import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type {
  ApplianceStatus,
  Order,
  PurchaseSetting,
  Tank,
} from '../../api/generated';
import { TankRow } from '../../components/TankRow';
import { AppText, Button, Card, Divider, ListRow } from '../../components/ui';
import { spacing } from '../../theme';
import { formatDose, needsRefill, TANK_NAMES } from '../../utils/tanks';
import { AutoReorderRow } from './AutoReorderRow';
import { OrderBanner } from './OrderBanner';
import { OrderButton } from './OrderButton';
import { getProductLabel } from './orderLabels';

interface Props {
  tank: Tank;
  status: ApplianceStatus;
  /** All of the appliance's orders, newest first. */
  orders: Order[];
  setting: PurchaseSetting | undefined;
  isOwner: boolean;
}

export function TankCard({ tank, status, orders, setting, isOwner }: Props) {
  const navigation = useNavigation();
  const level = status.tankLevels[tank];
  const dose = status.doses[tank];
  const currentOrder = orders.find(
    order => order.tank === tank && (order.active || !order.tankRefilled),
  );
  const canOrder =
    isOwner &&
    needsRefill(level) &&
    (!currentOrder || currentOrder.status === 'failed');
  const openPurchaseSite = () =>
    navigation.navigate('PurchaseSite', {
      applianceId: status.applianceId,
      tank,
    });

  return (
    <Card role="group" aria-label={TANK_NAMES[tank]} style={styles.card}>
      <TankRow
        tank={tank}
        level={level}
        subtitle={dose ? formatDose(dose.mlPerLoad) : 'No dose set'}
      />
      {(currentOrder || canOrder) && (
        <View style={styles.actions}>
          {currentOrder && (
            <OrderBanner order={currentOrder} isOwner={isOwner} />
          )}
          {canOrder && setting && (
            <OrderButton
              setting={setting}
              orderToRetry={currentOrder?.active ? currentOrder : undefined}
            />
          )}
          {canOrder && !setting && (
            <Button
              icon="cart-outline"
              label="Choose where to order"
              onPress={openPurchaseSite}
            />
          )}
        </View>
      )}
      {isOwner && (
        <>
          <Divider />
          <ListRow
            title="Purchase site"
            value={setting?.siteName}
            trailing={
              !setting && (
                <AppText variant="bodyStrong" color="primary">
                  Choose
                </AppText>
              )
            }
            onPress={openPurchaseSite}
          />
        </>
      )}
      {setting && (
        <>
          <Divider />
          <ListRow
            title="Product"
            subtitle={getProductLabel(setting)}
            onPress={openPurchaseSite}
          />
        </>
      )}
      {setting?.isAutoReorderRetailer && (
        <>
          <Divider />
          <AutoReorderRow setting={setting} isTankEmpty={level === 'empty'} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  actions: { gap: spacing.md, paddingBottom: spacing.card },
});
