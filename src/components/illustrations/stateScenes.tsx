import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  Basket,
  Clock,
  Cloud,
  Person,
  Phone,
  ROUND_STROKE,
  Shirt,
  Sparkle,
  StatusBadge,
  WifiSignal,
} from './shapes';

export function NoHistoryScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Rect
        x={54}
        y={136}
        width={112}
        height={23}
        rx={11}
        fill={palette.blue}
      />
      <Rect
        x={60}
        y={113}
        width={100}
        height={23}
        rx={11}
        fill={palette.water}
      />
      <Rect
        x={56}
        y={90}
        width={98}
        height={23}
        rx={11}
        fill={palette.surface}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      <Path
        d="M55 148h76M61 125h66"
        stroke={palette.waterLight}
        strokeWidth={2.5}
        {...ROUND_STROKE}
      />
      <Path
        d="M58 102h62"
        stroke={palette.trim}
        strokeWidth={2.5}
        {...ROUND_STROKE}
      />
      <Clock transform="translate(158 62) scale(1.1)" />
    </>
  );
}

export function NoNotificationsScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Circle cx={120} cy={133} r={14} fill={palette.blue} />
      <Circle cx={120} cy={38} r={7} fill={palette.blue} />
      <Path
        d="M120 39c-24 0-36 18-36 40 0 22-5 30-12 39-4 6-1 12 6 12h84c7 0 10-6 6-12-7-9-12-17-12-39 0-22-12-40-36-40z"
        fill={palette.yellow}
      />
      <Path
        d="M96 80q0-22 15-28"
        stroke={palette.highlight}
        strokeWidth={4.5}
        opacity={0.7}
        {...ROUND_STROKE}
      />
      <StatusBadge
        transform="translate(160 56) scale(.85)"
        glyph="check"
        color={palette.green}
      />
    </>
  );
}

export function NoRunsScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Shirt transform="translate(66 66) rotate(-16)" color={palette.yellow} />
      <Shirt transform="translate(120 46) rotate(14)" color={palette.coral} />
      <Basket transform="translate(62 89) scale(1.2)" />
      <Sparkle transform="translate(104 32) scale(.8)" />
    </>
  );
}

export function NoResultsScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Shirt transform="translate(54 38) scale(1.9)" color={palette.water} />
      <Path
        d="M170 130l20 22"
        stroke={palette.blue}
        strokeWidth={11}
        {...ROUND_STROKE}
      />
      <Circle
        cx={150}
        cy={108}
        r={29}
        fill={palette.surface}
        stroke={palette.blue}
        strokeWidth={7}
      />
      <Path
        d="M142 102c0-11 16-11 16-1 0 6-8 6-8 12M150 121v.1"
        stroke={palette.slate}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
    </>
  );
}

export function NoOrdersScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Rect
        x={76}
        y={36}
        width={26}
        height={20}
        rx={4}
        fill={palette.navy}
        stroke={palette.surface}
        strokeWidth={1.5}
      />
      <Path
        d="M74 54h32c18 4 28 16 28 34v59q0 12-12 12H72q-12 0-12-12V84q0-20 14-30z"
        fill={palette.water}
      />
      <Path
        d="M112 72q10 6 10 22"
        stroke={palette.backdrop}
        strokeWidth={8}
        {...ROUND_STROKE}
      />
      <Rect
        x={70}
        y={102}
        width={44}
        height={44}
        rx={9}
        fill={palette.surface}
      />
      <Path
        d="M92 111c6 8 9 12 9 17a9 9 0 0 1-18 0c0-5 3-9 9-17z"
        fill={palette.blue}
      />
      <Rect
        x={124}
        y={108}
        width={64}
        height={51}
        rx={6}
        fill={palette.yellow}
      />
      <Path d="M149 108h14v20l-7-4-7 4z" fill={palette.surface} />
      <Path
        d="M134 148h16"
        stroke={palette.navy}
        strokeWidth={3}
        {...ROUND_STROKE}
      />
    </>
  );
}

export function LocationScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Circle cx={172} cy={48} r={19} fill={palette.yellow} />
      <Path
        d="M68 110h104l18 48H50z"
        fill={palette.surface}
        stroke={palette.outline}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d="M63 128l114 14M98 112l-10 44M148 112l6 44"
        stroke={palette.trim}
        strokeWidth={4}
      />
      <Path
        d="M116 134c-20-26-33-42-33-62a33 33 0 0 1 66 0c0 20-13 36-33 62z"
        fill={palette.blue}
      />
      <Circle cx={116} cy={72} r={13} fill={palette.surface} />
      <Cloud transform="translate(158 50) scale(.48)" />
    </>
  );
}

export function HouseholdScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Path
        d="M62 82l58-50 58 50v69q0 8-8 8H70q-8 0-8-8z"
        fill={palette.surface}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      <Path
        d="M52 86l68-58 68 58"
        stroke={palette.blue}
        strokeWidth={9}
        {...ROUND_STROKE}
      />
      <Person transform="translate(114 99) scale(.83)" color={palette.yellow} />
      <Person transform="translate(76 87)" color={palette.water} />
    </>
  );
}

export function ErrorScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Phone transform="translate(82 24) scale(1.3)">
        <Rect x={9} y={20} width={38} height={28} rx={6} fill={palette.blue} />
        <Path
          d="M11 60h34M11 71h26M11 82h16"
          stroke={palette.slate}
          strokeWidth={4}
          {...ROUND_STROKE}
        />
      </Phone>
      <StatusBadge
        transform="translate(158 122)"
        glyph="alert"
        color={palette.coral}
      />
    </>
  );
}

export function OfflineScene() {
  const { artworkColors: palette } = useTheme();
  return (
    <>
      <Cloud transform="translate(43 42) scale(1.55)" />
      <WifiSignal
        transform="translate(118 112) scale(1.5)"
        color={palette.slate}
      />
      <StatusBadge
        transform="translate(170 126) scale(.95)"
        glyph="cross"
        color={palette.coral}
      />
    </>
  );
}
