import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { DrumAppliance, TopLoadAppliance } from './appliances';
import {
  Phone,
  ROUND_STROKE,
  Sparkle,
  StatusBadge,
  WifiSignal,
} from './shapes';

export function DrumScene() {
  return <DrumAppliance transform="translate(70 35)" />;
}

export function TopLoadScene() {
  return <TopLoadAppliance transform="translate(70 35)" />;
}

export function NetworkButtonScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <DrumAppliance transform="translate(38 35)" isEmpty />
      <Path d="M123 49l46-28v60z" fill={palette.yellow} opacity={0.35} />
      <Circle
        cx={180}
        cy={51}
        r={31}
        fill={palette.yellow}
        stroke={palette.surface}
        strokeWidth={4}
      />
      <WifiSignal
        transform="translate(180 61) scale(.9)"
        color={palette.navy}
      />
    </>
  );
}

export function WifiScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Path
        d="M78 122l-7-42M162 122l7-42"
        stroke={palette.blue}
        strokeWidth={6}
        {...ROUND_STROKE}
      />
      <Path
        d="M78 152v5M162 152v5"
        stroke={palette.slate}
        strokeWidth={7}
        {...ROUND_STROKE}
      />
      <Rect
        x={56}
        y={116}
        width={128}
        height={38}
        rx={13}
        fill={palette.surface}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      <Circle cx={76} cy={135} r={4} fill={palette.green} />
      <Circle cx={90} cy={135} r={4} fill={palette.water} />
      <Circle cx={104} cy={135} r={4} fill={palette.yellow} />
      <Rect x={134} y={131} width={34} height={8} rx={4} fill={palette.trim} />
      <WifiSignal
        transform="translate(120 88) scale(1.9)"
        color={palette.water}
      />
    </>
  );
}

export function PairingScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Phone transform="translate(36 70) scale(.85)">
        <WifiSignal transform="translate(28 62)" color={palette.yellow} />
      </Phone>
      <DrumAppliance transform="translate(116 47) scale(.9)" isEmpty />
      <Path
        d="M60 58C66 18 126 8 150 37"
        stroke={palette.blue}
        strokeWidth={4.5}
        strokeDasharray="0.1 10"
        {...ROUND_STROKE}
      />
    </>
  );
}

export function DoneScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <DrumScene />
      <StatusBadge
        transform="translate(170 134)"
        glyph="check"
        color={palette.green}
      />
      <Sparkle transform="translate(52 66) scale(1.2)" />
      <Sparkle transform="translate(186 44) scale(.8)" />
    </>
  );
}

export function NoApplianceScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <DrumAppliance transform="translate(70 35)" isEmpty />
      <StatusBadge
        transform="translate(170 134)"
        glyph="plus"
        color={palette.blue}
      />
    </>
  );
}
