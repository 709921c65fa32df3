import type { PropsWithChildren } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { ShapeProps } from './appliances';

export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function Backdrop() {
  const { artworkColors: palette } = useTheme();
  return (
    <G fill={palette.backdrop}>
      <Circle cx={120} cy={88} r={84} />
      <Circle cx={22} cy={52} r={9} />
      <Circle cx={14} cy={78} r={4} />
      <Circle cx={222} cy={124} r={7} />
      <Circle cx={206} cy={20} r={5} />
      <Ellipse cx={120} cy={160} rx={84} ry={7} fill={palette.shadow} />
    </G>
  );
}

/** 56 × 104, with `children` in the same coordinates. */
export function Phone({ transform, children }: PropsWithChildren<ShapeProps>) {
  const { artworkColors: palette } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        width={56}
        height={104}
        rx={11}
        fill={palette.navy}
        stroke={palette.surface}
        strokeWidth={2}
      />
      <Rect x={21} y={5} width={14} height={3} rx={1.5} fill={palette.slate} />
      {children}
    </G>
  );
}

/** 60 × 54. */
export function Shirt({ transform, color }: ShapeProps & { color: string }) {
  return (
    <Path
      transform={transform}
      d="M20 2q10 9 20 0l18 9-6 14-7-3v30H15V22l-7 3-6-14z"
      fill={color}
      stroke={color}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
}

/** Centered on the origin. */
export function Sparkle({ transform }: ShapeProps) {
  const { artworkColors: palette } = useTheme();
  return (
    <Path
      transform={transform}
      d="M0-10Q2-2 10 0 2 2 0 10-2 2-10 0-2-2 0-10z"
      fill={palette.yellow}
    />
  );
}

/** Radiates upward from the origin. */
export function WifiSignal({
  transform,
  color,
}: ShapeProps & { color: string }) {
  return (
    <G transform={transform}>
      <Circle r={3.5} fill={color} />
      <Path
        d="M-9-9a13 13 0 0 1 18 0M-17-17a24 24 0 0 1 34 0"
        stroke={color}
        strokeWidth={4.5}
        {...ROUND_STROKE}
      />
    </G>
  );
}

const BADGE_GLYPHS = {
  check: 'M-9 0l6 7L9-7',
  plus: 'M-9 0H9M0-9V9',
  alert: 'M0-10V2M0 10v.1',
  cross: 'M-7-7L7 7M7-7L-7 7',
};

/** A disc of radius 22, centered on the origin. */
export function StatusBadge({
  transform,
  glyph,
  color,
}: ShapeProps & { glyph: keyof typeof BADGE_GLYPHS; color: string }) {
  const { artworkColors: palette } = useTheme();
  return (
    <G transform={transform}>
      <Circle r={22} fill={color} stroke={palette.backdrop} strokeWidth={4} />
      <Path
        d={BADGE_GLYPHS[glyph]}
        stroke={palette.highlight}
        strokeWidth={4.5}
        {...ROUND_STROKE}
      />
    </G>
  );
}

/** Radius 30, centered on the origin. */
export function Clock({ transform }: ShapeProps) {
  const { artworkColors: palette } = useTheme();
  return (
    <G transform={transform}>
      <Circle
        r={27}
        fill={palette.surface}
        stroke={palette.yellow}
        strokeWidth={6}
      />
      <Path
        d="M0-17V0l10 8"
        stroke={palette.navy}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Circle r={3.5} fill={palette.blue} />
    </G>
  );
}

/** 96 × 58. */
export function Basket({ transform }: ShapeProps) {
  const { artworkColors: palette } = useTheme();
  return (
    <G transform={transform}>
      <Path d="M6 8h84l-7 42q-1 8-10 8H23q-9 0-10-8z" fill={palette.water} />
      <Path
        d="M24 22l3 24M40 22l1 24M56 22l-1 24M72 22l-3 24"
        stroke={palette.blue}
        strokeWidth={5}
        {...ROUND_STROKE}
      />
      <Rect width={96} height={12} rx={6} fill={palette.blue} />
    </G>
  );
}

/** 100 × 58. */
export function Cloud({ transform }: ShapeProps) {
  const { artworkColors: palette } = useTheme();
  return (
    <Path
      transform={transform}
      d="M22 58a20 20 0 0 1-1-40 28 28 0 0 1 53-1 20.5 20.5 0 0 1 4 41z"
      fill={palette.surface}
      stroke={palette.outline}
      strokeWidth={1.5}
    />
  );
}

/** 56 × 72. */
export function Person({ transform, color }: ShapeProps & { color: string }) {
  return (
    <G transform={transform} fill={color}>
      <Circle cx={28} cy={15} r={15} />
      <Path d="M0 64c0-38 56-38 56 0q0 8-8 8H8q-8 0-8-8z" />
    </G>
  );
}
