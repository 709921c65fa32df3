import { Children, type PropsWithChildren } from 'react';
import {
  StyleSheet,
  View,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { Card } from './Card';

type Props = PropsWithChildren<{
  role?: Role;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}>;

export function ListGroup({ children, style, ...cardProps }: Props) {
  const { colors } = useTheme();
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colors.border };
  return (
    <Card style={[styles.group, style]} {...cardProps}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && dividerStyle}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xxs },
});
