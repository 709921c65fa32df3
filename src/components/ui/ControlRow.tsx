import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

export function ControlRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.row}>
      <AppText variant="cardTitle">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
