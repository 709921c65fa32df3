import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  TextIcon,
  useAnnouncement,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

const MESSAGE = 'Marked cleaned';

/** Takes the place of the button. Undo is off center, so a double tap does not reach it. */
export function CleanedConfirmation({ onUndo }: { onUndo: () => void }) {
  const { colors } = useTheme();
  useAnnouncement(MESSAGE, { onMount: true });
  return (
    <View style={[styles.row, { backgroundColor: colors.successTint }]}>
      <TextIcon name="checkmark-circle" color="success" />
      <AppText variant="bodyStrong" color="success" style={styles.message}>
        {MESSAGE}
      </AppText>
      <Button compact variant="text" label="Undo" onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
