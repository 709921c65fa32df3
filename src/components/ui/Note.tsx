import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Note({
  icon = 'information-circle-outline',
  children,
}: PropsWithChildren<{ icon?: IconName }>) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText variant="secondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
