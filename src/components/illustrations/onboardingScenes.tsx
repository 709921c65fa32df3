import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { DrumAppliance } from './appliances';
import {
  Basket,
  Clock,
  Cloud,
  Phone,
  ROUND_STROKE,
  Shirt,
  Sparkle,
  WifiSignal,
} from './shapes';

export function RemoteStartScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <DrumAppliance transform="translate(48 35)" />
      <Phone transform="translate(141 61) rotate(6) scale(.92)">
        <Circle cx={28} cy={42} r={17} fill={palette.yellow} />
        <Path
          d="M24 35l11 7-11 7z"
          fill={palette.navy}
          stroke={palette.navy}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Rect
          x={12}
          y={71}
          width={32}
          height={5}
          rx={2.5}
          fill={palette.surface}
        />
        <Rect x={18} y={82} width={20} height={4} rx={2} fill={palette.slate} />
      </Phone>
      <WifiSignal
        transform="translate(174 51) rotate(6) scale(.75)"
        color={palette.water}
      />
    </>
  );
}

export function ReserveFinishScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <DrumAppliance transform="translate(48 35)" />
      <Shirt
        transform="translate(143 104) rotate(-10) scale(.62)"
        color={palette.coral}
      />
      <Shirt
        transform="translate(166 102) rotate(14) scale(.58)"
        color={palette.yellow}
      />
      <Basket transform="translate(134 120) scale(.69)" />
      <Clock transform="translate(174 52)" />
    </>
  );
}

export function AssistantScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Circle cx={158} cy={38} r={16} fill={palette.yellow} />
      <Path
        d="M158 11v4M185 38h-4M177 19l-3 3M139 19l3 3M177 57l-3-3"
        stroke={palette.yellow}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Cloud transform="translate(106 33) scale(.48)" />
      <Path
        d="M44 159V68M196 159V68"
        stroke={palette.slate}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <Path
        d="M44 74q76 18 152 0"
        stroke={palette.slate}
        strokeWidth={1.5}
        fill="none"
      />
      <Shirt
        transform="translate(54 76) rotate(4) scale(.95)"
        color={palette.blue}
      />
      <Rect
        x={115}
        y={81}
        width={28}
        height={58}
        rx={4}
        fill={palette.surface}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      <Path d="M116 122h26M116 129h26" stroke={palette.water} strokeWidth={3} />
      <Shirt
        transform="translate(147 81) rotate(-6) scale(.7)"
        color={palette.coral}
      />
      <Path
        d="M73 75v8M92 77v8M121 78v8M137 78v8M161 76v7M175 74v7"
        stroke={palette.yellow}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Sparkle transform="translate(76 44) scale(.8)" />
    </>
  );
}
