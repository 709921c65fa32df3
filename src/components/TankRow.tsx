import type { Tank, TankLevel } from '../api/generated';
import { TANK_LEVEL_BADGES, TANK_NAMES } from '../utils/tanks';
import { TankGauge } from './TankGauge';
import { Badge, ListRow } from './ui';

interface Props {
  tank: Tank;
  level: TankLevel | null;
  subtitle: string;
}

export function TankRow({ tank, level, subtitle }: Props) {
  return (
    <ListRow
      leading={<TankGauge level={level} />}
      title={TANK_NAMES[tank]}
      subtitle={subtitle}
      trailing={
        level ? (
          <Badge {...TANK_LEVEL_BADGES[level]} />
        ) : (
          <Badge label="No reading" tone="neutral" />
        )
      }
    />
  );
}
