import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Appliance } from '../../api/generated';
import { useTheme } from '../../context/ThemeContext';
import { DrumAppliance, TopLoadAppliance } from './appliances';

interface Props {
  family: Appliance['family'];
  size?: number;
}

export function WasherIcon({ family, size = 44 }: Props) {
  const { artworkColors } = useTheme();
  const Drawing = family.startsWith('drum') ? DrumAppliance : TopLoadAppliance;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 164 164">
        <Rect width={164} height={164} rx={44} fill={artworkColors.blue} />
        <Drawing transform="translate(37 26) scale(.9)" />
      </Svg>
    </View>
  );
}
