import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>) {
  const { colors } = useTheme();
  const hasTwoColumns = useIsLargeText() && options.length > 3;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.background, borderColor: colors.border },
        disabled && styles.disabled,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasTwoColumns && styles.column,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              variant="bodyMedium"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - 3,
  },
  column: { minWidth: '49%' },
  disabled: { opacity: 0.5 },
});
