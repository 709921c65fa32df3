import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import type { SelectOption } from './SegmentedControl';
import { Touchable } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useIsLargeText } from './useIsLargeText';

interface Props<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that do not fit wrap, so large text hides none of them. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const hasTwoColumns = useIsLargeText() && options.length > 3;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              hasTwoColumns && styles.column,
              isSelected && { borderBottomColor: colors.primary },
            ]}
          >
            <AppText
              variant={isCompact ? 'captionStrong' : 'bodyMedium'}
              color={isSelected ? 'primary' : 'textSecondary'}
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
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
  },
  tab: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  column: { minWidth: '49%' },
});
