import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { ApplianceStatus } from '../../api/generated';
import { statusQueryOptions } from '../../queries/status';
import { hasFeature } from '../../utils/hasFeature';
import {
  TANK_LEVEL_BADGES,
  TANK_LEVEL_HINTS,
  TANK_NAMES,
  TANKS,
} from '../../utils/tanks';
import { type UpkeepProps, UpkeepTile } from './UpkeepTile';

function describeLevels(levels: ApplianceStatus['tankLevels'] | undefined) {
  for (const level of ['empty', 'low'] as const) {
    const [tank, otherTank] = TANKS.filter(name => levels?.[name] === level);
    if (!tank) continue;
    return {
      title: otherTank ? 'Both tanks' : TANK_NAMES[tank],
      subtitle: TANK_LEVEL_HINTS[level],
      badge: TANK_LEVEL_BADGES[level],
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
  // Without ordering, Auto-Dosing is the screen that shows the levels.
  const route = hasFeature(appliance, 'ordering') ? 'Supplies' : 'AutoDosing';
  return (
    <UpkeepTile
      layout={layout}
      destination="Supplies"
      icon="water-outline"
      {...describeLevels(levels)}
      onPress={() => navigation.navigate(route, { applianceId: appliance.id })}
    />
  );
}
