import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme';
import { Icon } from './Icon';

const MAX_ICON_SCALE = 1.4;

/** An icon beside text. It grows with the text, and stays level with its first line. */
export function TextIcon({
  size = 20,
  ...iconProps
}: ComponentProps<typeof Icon>) {
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  return (
    <View
      style={[
        styles.line,
        { minHeight: size * Math.min(fontScale, MAX_FONT_SCALE) },
      ]}
    >
      <Icon size={size * Math.min(fontScale, MAX_ICON_SCALE)} {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
