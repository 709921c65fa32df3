import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { DrumAppliance } from './appliances';

const BUBBLES = [
  { cx: 50, cy: 44, r: 21 },
  { cx: 86, cy: 134, r: 10 },
  { cx: 290, cy: 16, r: 7 },
  { cx: 312, cy: 64, r: 13 },
  { cx: 332, cy: 144, r: 25 },
];

/** An appliance among bubbles, drawn for the header gradient. */
export function HeroArtwork({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 390 236">
        <G fill={colors.headerTile} stroke={colors.headerTileBorder}>
          {BUBBLES.map(bubble => (
            <Circle key={bubble.cx} {...bubble} />
          ))}
        </G>
        <DrumAppliance transform="translate(125 32) scale(1.4)" />
      </Svg>
    </View>
  );
}
