import { StyleSheet, View } from 'react-native';
import { AppText, Sheet } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import type { CareSymbol } from '../../utils/care/careSymbolTypes';
import { CareSymbolIcon } from './CareSymbolIcon';

interface Props {
  symbol: CareSymbol;
  onClose: () => void;
}

export function CareSymbolSheet({ symbol, onClose }: Props) {
  const { colors } = useTheme();
  return (
    <Sheet visible title={symbol.meaning} onClose={onClose}>
      <View style={[styles.figure, { backgroundColor: colors.primaryTint }]}>
        <CareSymbolIcon symbol={symbol} size={128} />
      </View>
      <AppText>{symbol.advice}</AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignItems: 'center',
    padding: spacing.xxl,
    borderRadius: radii.card,
  },
});
