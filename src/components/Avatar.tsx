import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { useTheme } from '../context/ThemeContext';
import { radii } from '../theme';
import { AppText } from './ui';

type Props = { name: string; isCurrentUser: boolean; isLarge?: boolean };

/** The initial of `name` in a circle. Decorative, so the name must appear beside it. */
export function Avatar({ name, isCurrentUser, isLarge = false }: Props) {
  const { colors } = useTheme();
  const [initial] = splitGraphemes(name.toUpperCase());
  const size = isLarge ? 52 : 44;
  const backgroundColor = isCurrentUser ? colors.accent : colors.primaryTint;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <AppText
        variant={isLarge ? 'title' : 'headerTitle'}
        color={isCurrentUser ? 'onAccent' : 'primary'}
        maxFontSizeMultiplier={1}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
