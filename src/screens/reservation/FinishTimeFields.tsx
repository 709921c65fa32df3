import { endOfDay, startOfDay } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { TimePickerProps } from '../../services/timePicker';
import { radii, spacing } from '../../theme';
import { capitalize, formatDay, formatTime } from '../../utils/formatTime';
import { applyPickedTime, type ReservationWindow } from './finishTime';

type PickerMode = TimePickerProps['mode'];

type Props = {
  finishAt: Date;
  window: ReservationWindow;
  now: Date;
  disabled: boolean;
  onChange: (finishAt: Date) => void;
};

export function FinishTimeFields({
  finishAt,
  window,
  now,
  disabled,
  onChange,
}: Props) {
  const { timePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  function renderField(mode: PickerMode, label: string, value: string) {
    const isOpen = pickerMode === mode;
    return (
      <Touchable
        aria-label={`${label}, ${value}`}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={() => setPickerMode(isOpen ? null : mode)}
        style={[
          styles.field,
          {
            backgroundColor: colors.background,
            borderColor: isOpen ? colors.primary : colors.border,
          },
        ]}
      >
        <View style={styles.texts}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="headerTitle" tabular>
            {value}
          </AppText>
        </View>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="primary"
        />
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.fields}>
        {renderField(
          'date',
          'Finish day',
          capitalize(formatDay(finishAt, now)),
        )}
        {renderField('time', 'Finish time', formatTime(finishAt))}
      </View>
      {pickerMode && !disabled && (
        // Whole days, so that a time outside the window gets a message instead of snapping silently.
        <timePicker.Picker
          mode={pickerMode}
          value={finishAt}
          minimumDate={startOfDay(now)}
          maximumDate={endOfDay(window.latestFinishAt)}
          colorScheme={isDark ? 'dark' : 'light'}
          onChange={pickedAt =>
            onChange(applyPickedTime(pickedAt, finishAt, window, now))
          }
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: {
    flexGrow: 1,
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
