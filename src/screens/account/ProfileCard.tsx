import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { User } from '../../api/generated';
import { AppText, HeaderGradient, Icon, Touchable } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

export function ProfileCard({
  user,
  onPress,
}: {
  user: User;
  onPress: () => void;
}) {
  const { colors } = useTheme();
  const [initial] = splitGraphemes(user.displayName.toUpperCase());
  return (
    <Touchable
      aria-label={`${user.displayName}, ${user.email}. Edit name`}
      onPress={onPress}
    >
      <HeaderGradient style={styles.card}>
        <View style={[styles.avatar, { backgroundColor: colors.accent }]}>
          <AppText variant="title" color="onAccent" maxFontSizeMultiplier={1}>
            {initial}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="headerTitle" color="onHeader">
            {user.displayName}
          </AppText>
          <AppText
            variant="secondary"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {user.email}
          </AppText>
        </View>
        <Icon name="create-outline" size={22} color="onHeader" />
      </HeaderGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: { flex: 1 },
});
