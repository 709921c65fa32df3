import { StyleSheet, View } from 'react-native';

import type { User } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { AppText, HeaderGradient, Icon, Touchable } from '../../components/ui';
import { radii, spacing } from '../../theme';

export function ProfileCard({
  user,
  onPress,
}: {
  user: User;
  onPress: () => void;
}) {
  return (
    <Touchable
      aria-label={`${user.displayName}, ${user.email}. Edit name`}
      onPress={onPress}
    >
      <HeaderGradient style={styles.card}>
        <Avatar isLarge isCurrentUser name={user.displayName} />
        <View style={styles.texts}>
          <AppText
            variant="headerTitle"
            color="onHeader"
            maxFontSizeMultiplier={1.4}
          >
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
  texts: { flex: 1 },
});
