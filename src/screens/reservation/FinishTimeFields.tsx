import { endOfDay, isEqual, startOfDay } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  ListGroup,
  ListRow,
  useIsCompactLayout,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { TimePickerProps } from '../../services/timePicker';
import { spacing } from '../../theme';
import { capitalize, formatDay, formatTime } from '../../utils/formatTime';
import { type QuickChoice, resolveFinishTime } from './finishTime';

type Props = {
  finishAt: Date;
  latestFinishAt: string;
  quickChoices: QuickChoice[];
  now: Date;
  disabled: boolean;
  onChange: (finishAt: Date) => void;
};

export function FinishTimeFields({
  finishAt,
  latestFinishAt,
  quickChoices,
  now,
  disabled,
  onChange,
}: Props) {
  const { timePicker } = useServices();
  const { isDark } = useTheme();
  const isCompact = useIsCompactLayout();
  const [pickerMode, setPickerMode] = useState<TimePickerProps['mode'] | null>(
    null,
  );

  function togglePicker(mode: TimePickerProps['mode']) {
    setPickerMode(pickerMode === mode ? null : mode);
  }

  return (
    <>
      {quickChoices.length > 0 && (
        <View
          role="radiogroup"
          aria-label="Quick choices"
          style={styles.choices}
        >
          {quickChoices.map(choice => (
            <Card
              key={choice.label}
              role="radio"
              aria-label={`${choice.label}, ${formatTime(choice.finishAt)}`}
              selected={isEqual(choice.finishAt, finishAt)}
              onPress={() => onChange(choice.finishAt)}
              style={[styles.choice, isCompact && styles.compactChoice]}
            >
              <AppText variant="section" tabular>
                {formatTime(choice.finishAt)}
              </AppText>
              <AppText variant="caption" align="center">
                {choice.label}
              </AppText>
            </Card>
          ))}
        </View>
      )}
      <ListGroup>
        <ListRow
          title="Day"
          value={capitalize(formatDay(finishAt, now))}
          aria-label={`Finish day, ${formatDay(finishAt, now)}`}
          disabled={disabled}
          onPress={() => togglePicker('date')}
        />
        <ListRow
          title="Time"
          value={formatTime(finishAt)}
          aria-label={`Finish time, ${formatTime(finishAt)}`}
          disabled={disabled}
          onPress={() => togglePicker('time')}
        />
      </ListGroup>
      {pickerMode && !disabled && (
        // Whole days, so that a time outside the window gets a message instead of snapping silently.
        <timePicker.Picker
          mode={pickerMode}
          value={finishAt}
          minimumDate={startOfDay(now)}
          maximumDate={endOfDay(latestFinishAt)}
          colorScheme={isDark ? 'dark' : 'light'}
          onChange={pickedAt => onChange(resolveFinishTime(pickedAt, now))}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
  compactChoice: { flexBasis: '40%' },
});
