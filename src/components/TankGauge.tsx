import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { TankLevel } from '../api/generated';
import { useTheme } from '../context/ThemeContext';

const WIDTH = 44;
const HEIGHT = 60;
const BOTTLE_PATH =
  'M16 9h12v3c0 2 1 3 3 3.6 7 2 11 5.4 11 12.4v22a9 9 0 0 1-9 9H11a9 9 0 0 1-9-9V28c0-7 4-10.4 11-12.4 2-.6 3-1.6 3-3.6z';
const SCALE_PATH = 'M33 30h4M33 38h4M33 46h4';
const SURFACE_Y = { ok: 26, low: 48 };

function createWavePath(y: number, amplitude: number): string {
  return `M0 ${y}q11 ${amplitude} 22 0t22 0V${HEIGHT}H0z`;
}

/** Decorative: the row beside it names the level. */
export function TankGauge({ level }: { level: TankLevel | null }) {
  const { colors } = useTheme();
  const clipId = useId();
  const outlineColors = {
    ok: colors.chartBar,
    low: colors.tankLow,
    empty: colors.danger,
  };
  const color = level ? outlineColors[level] : colors.borderStrong;

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={BOTTLE_PATH} />
          </ClipPath>
        </Defs>
        <Path d={BOTTLE_PATH} fill={color} fillOpacity={0.1} />
        {(level === 'ok' || level === 'low') && (
          <G clipPath={`url(#${clipId})`} fill={color}>
            <Path d={createWavePath(SURFACE_Y[level] - 1, 5)} opacity={0.35} />
            <Path d={createWavePath(SURFACE_Y[level], -5)} />
          </G>
        )}
        <Path d={BOTTLE_PATH} fill="none" stroke={color} strokeWidth={1.5} />
        <Path
          d={SCALE_PATH}
          stroke={level === 'ok' ? colors.card : color}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Rect x={13} y={1} width={18} height={8} rx={2.5} fill={color} />
      </Svg>
    </View>
  );
}
