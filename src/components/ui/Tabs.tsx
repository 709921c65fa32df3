import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import type { SelectOption } from './SegmentedControl';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.list}>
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
                { paddingHorizontal: spacing.xs * fontScale },
                isSelected && { borderBottomColor: colors.primary },
              ]}
            >
              <AppText
                variant="bodyMedium"
                color={isSelected ? 'primary' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  content: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
});
