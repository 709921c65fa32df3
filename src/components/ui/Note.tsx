import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { TextIcon } from './TextIcon';

export function Note({
  icon = 'information-circle-outline',
  children,
}: PropsWithChildren<{ icon?: IconName }>) {
  return (
    <View style={styles.note}>
      <TextIcon name={icon} size={18} color="textSecondary" />
      <AppText variant="secondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
