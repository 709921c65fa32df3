import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import type { CareSymbol } from '../../utils/care/careSymbolTypes';
import { CareSymbolIcon } from './CareSymbolIcon';

interface Props {
  symbols: CareSymbol[];
  /** Makes the tiles checkboxes. */
  selectedSymbols?: CareSymbol[];
  onPress: (symbol: CareSymbol) => void;
}

const MIN_TILE_WIDTH = 80;
const SYMBOL_SIZE = 48;

export function CareSymbolGrid({ symbols, selectedSymbols, onPress }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor((width - 2 * spacing.screen) / (MIN_TILE_WIDTH * fontScale)),
  );

  return (
    <View style={styles.grid}>
      {symbols.map(symbol => {
        const isSelected = selectedSymbols?.includes(symbol);
        return (
          <View
            key={symbol.id}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <Card
              aria-label={symbol.meaning}
              selected={isSelected}
              onPress={() => onPress(symbol)}
              style={styles.tile}
            >
              <CareSymbolIcon
                symbol={symbol}
                size={SYMBOL_SIZE * Math.min(fontScale, MAX_FONT_SCALE)}
              />
              <AppText
                variant="caption"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
              >
                {symbol.shortLabel}
              </AppText>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
});
