import { StyleSheet, View } from 'react-native';

import type { Tank, TankLevel } from '../api/generated';
import { useTheme } from '../context/ThemeContext';
import { TANK_LEVEL_BADGES, TANK_NAMES } from '../utils/tanks';
import { Badge, Icon, ListRow } from './ui';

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

function TankGauge({ level }: { level: TankLevel | null }) {
  const { colors } = useTheme();
  const borderColor = level === 'empty' ? colors.danger : colors.borderStrong;
  return (
    <View aria-hidden style={[styles.gauge, { borderColor }]}>
      {level === 'ok' && (
        <View style={[styles.okFill, { backgroundColor: colors.chartBar }]} />
      )}
      {level === 'low' && (
        <View style={[styles.lowFill, { backgroundColor: colors.tankLow }]} />
      )}
      {level === null && (
        <View style={styles.unknown}>
          <Icon name="help" size={18} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: 44,
    height: 60,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: 10,
  },
  okFill: { height: '76%' },
  lowFill: { height: '20%' },
  unknown: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
