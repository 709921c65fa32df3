import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { fontFamilies } from '../../theme';
import type { CareSymbol } from '../../utils/care/careSymbolTypes';
import {
  BASE_SHAPES,
  CROSSED_STEAM_PATH,
  getCenteredOffsets,
  getMarkPaths,
  HAND_PATH,
} from './careSymbolPaths';

interface Props {
  symbol: CareSymbol;
  size: number;
}

const DOT_SPACING = 7;

/** Decorative: the control that contains it carries the symbol's meaning as its label. */
export function CareSymbolIcon({ symbol, size }: Props) {
  const { colors } = useTheme();
  const { marks } = symbol;
  const shape = BASE_SHAPES[symbol.category];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G
        fill="none"
        stroke={colors.text}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={[shape.path, ...getMarkPaths(symbol)].join(' ')} />
        {marks.hasHand && <Path d={HAND_PATH} strokeWidth={1.4} />}
        {marks.hasCrossedSteam && (
          <Path d={CROSSED_STEAM_PATH} strokeWidth={1.4} />
        )}
      </G>
      {getCenteredOffsets(marks.dotCount, DOT_SPACING).map(offset => (
        <Circle
          key={offset}
          cx={shape.centerX + offset}
          cy={shape.centerY}
          r={2.2}
          fill={colors.text}
        />
      ))}
      {marks.text && (
        <SvgText
          x={shape.centerX}
          y={shape.centerY + shape.fontSize * 0.36}
          fill={colors.text}
          fontFamily={fontFamilies.semiBold}
          fontSize={shape.fontSize}
          textAnchor="middle"
        >
          {marks.text}
        </SvgText>
      )}
    </Svg>
  );
}
