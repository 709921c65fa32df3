import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  label: string;
  valueText: string;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
}

export function Stepper({
  label,
  valueText,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
}: Props) {
  useAnnouncement(`${label}, ${valueText}`);
  return (
    <ListRow
      title={label}
      trailing={
        <View style={styles.controls}>
          <IconButton
            tinted
            icon="remove"
            label={`Decrease ${label}`}
            disabled={!canDecrement}
            onPress={onDecrement}
          />
          <AppText
            variant="bodyStrong"
            align="center"
            tabular
            style={styles.value}
          >
            {valueText}
          </AppText>
          <IconButton
            tinted
            icon="add"
            label={`Increase ${label}`}
            disabled={!canIncrement}
            onPress={onIncrement}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { minWidth: 60, maxWidth: 140 },
});
