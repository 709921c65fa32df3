import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

export interface ShapeProps {
  transform?: string;
}

/** Both appliances are drawn from the origin at this size. */
const APPLIANCE_SIZE = { width: 100, height: 124 };

export function DrumAppliance({
  transform,
  isEmpty,
}: ShapeProps & { isEmpty?: boolean }) {
  const { artworkColors: palette } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        {...APPLIANCE_SIZE}
        rx={14}
        fill={palette.surface}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      <Path d="M1 28h98" stroke={palette.trim} strokeWidth={1.5} />
      <Rect x={11} y={10} width={24} height={9} rx={4.5} fill={palette.trim} />
      <Rect x={52} y={11.5} width={20} height={6} rx={3} fill={palette.blue} />
      <Circle cx={85} cy={14.5} r={6.5} fill={palette.yellow} />
      <Circle cx={50} cy={75} r={37} fill={palette.trim} />
      <Circle cx={50} cy={75} r={30} fill={palette.navy} />
      {isEmpty ? (
        <Path
          d="M29 70a22 22 0 0 1 15-16"
          stroke={palette.slate}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
      ) : (
        <>
          <Path
            d="M20 75c8 7 15 5 21 0s13-7 20-2 13 6 19 2a30 30 0 0 1-60 0z"
            fill={palette.blue}
          />
          <Path
            d="M20.3 79c7-7 14-6 20-1s14 6 20 0 13-5 19.4 1a30 30 0 0 1-59.4 0z"
            fill={palette.water}
          />
          <Circle cx={41} cy={62} r={3.6} fill={palette.waterLight} />
          <Circle cx={59} cy={58} r={2.2} fill={palette.waterLight} />
        </>
      )}
    </G>
  );
}

export function TopLoadAppliance({ transform }: ShapeProps) {
  const { artworkColors: palette } = useTheme();
  return (
    <G transform={transform}>
      <Path
        d="M21 0h58a7 7 0 0 1 7 6l4 30H10l4-30a7 7 0 0 1 7-6z"
        fill={palette.water}
      />
      <Path d="M25 7h50l3 23H22z" fill={palette.waterLight} />
      <Rect
        x={4}
        y={42}
        width={92}
        height={82}
        rx={12}
        fill={palette.surface}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      <Path
        d="M15 32h70q5 0 7 5l4 13v5H4v-5l4-13q2-5 7-5z"
        fill={palette.trim}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      <Path d="M20 43c0-9 60-9 60 0s-60 9-60 0z" fill={palette.navy} />
      <Path
        d="M25 46.5c10-5 40-5 50 0-10 4.4-40 4.4-50 0z"
        fill={palette.water}
      />
      <Rect x={14} y={63} width={22} height={8} rx={4} fill={palette.trim} />
      <Rect x={48} y={64} width={20} height={6} rx={3} fill={palette.blue} />
      <Circle cx={81} cy={67} r={6} fill={palette.yellow} />
      <Path
        d="M32 96q6-6 12 0t12 0 12 0M32 106q6-6 12 0t12 0 12 0"
        stroke={palette.trim}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}
