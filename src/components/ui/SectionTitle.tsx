import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
  isActionPending?: boolean;
}

export function SectionTitle({
  title,
  actionLabel,
  onAction,
  isActionPending,
}: Props) {
  return (
    <View style={styles.row}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {actionLabel && onAction && (
        <Button
          compact
          variant="text"
          label={actionLabel}
          loading={isActionPending}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The touch target overhangs the row, so a title keeps its spacing with or without an action.
  action: { paddingHorizontal: 0, marginVertical: -spacing.sm },
});
