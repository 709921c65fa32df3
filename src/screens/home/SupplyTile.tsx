import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { ApplianceStatus, Order, Tank } from '../../api/generated';
import { ordersQueryOptions } from '../../queries/orders';
import { statusQueryOptions } from '../../queries/status';
import { hasFeature } from '../../utils/hasFeature';
import {
  TANK_LEVEL_BADGES,
  TANK_LEVEL_HINTS,
  TANK_NAMES,
  TANKS,
} from '../../utils/tanks';
import { type UpkeepProps, UpkeepTile } from './UpkeepTile';

function hasPlacedOrder(orders: Order[], tank: Tank): boolean {
  return orders.some(
    order => order.tank === tank && order.active && order.status === 'placed',
  );
}

function describeLevels(
  levels: ApplianceStatus['tankLevels'] | undefined,
  orders: Order[],
) {
  for (const level of ['empty', 'low'] as const) {
    const tanks = TANKS.filter(name => levels?.[name] === level);
    const [tank, otherTank] = tanks;
    if (!tank) continue;
    const isOrdered = tanks.every(name => hasPlacedOrder(orders, name));
    return {
      title: otherTank ? 'Both tanks' : TANK_NAMES[tank],
      subtitle: TANK_LEVEL_HINTS[level],
      badge: TANK_LEVEL_BADGES[level],
      remark: isOrdered ? 'Refill ordered' : undefined,
    };
  }
  const areBothOk = TANKS.every(tank => levels?.[tank] === 'ok');
  return {
    title: 'Supplies',
    subtitle: areBothOk ? 'Both tanks OK' : 'Tank levels',
  };
}

export function SupplyTile({ appliance, layout }: UpkeepProps) {
  const navigation = useNavigation();
  const { data: levels } = useQuery({
    ...statusQueryOptions(appliance.id),
    select: status => status.tankLevels,
  });
  const canOrder = hasFeature(appliance, 'ordering');
  const { data: orders = [] } = useQuery({
    ...ordersQueryOptions(appliance.id),
    enabled: canOrder,
  });
  // Without ordering, Auto-Dosing is the screen that shows the levels.
  const route = canOrder ? 'Supplies' : 'AutoDosing';
  return (
    <UpkeepTile
      layout={layout}
      destination="Supplies"
      icon="water-outline"
      {...describeLevels(levels, orders)}
      onPress={() => navigation.navigate(route, { applianceId: appliance.id })}
    />
  );
}
