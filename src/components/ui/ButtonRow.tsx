import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useIsCompactLayout } from './useIsCompactLayout';

export function ButtonRow({ children }: PropsWithChildren) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={isCompact ? styles.column : styles.row}>
      {Children.map(children, child =>
        child ? <View style={!isCompact && styles.cell}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
});
