import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { Card } from './Card';

type Props = PropsWithChildren<{
  role?: Role;
  'aria-label'?: string;
}>;

export function ListGroup({ children, ...cardProps }: Props) {
  const { colors } = useTheme();
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colors.border };
  return (
    <Card style={styles.group} {...cardProps}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && dividerStyle}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xxs },
});
