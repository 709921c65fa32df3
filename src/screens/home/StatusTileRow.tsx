import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import type { StatusTile } from './statusTiles';

const MIN_TILE_WIDTH = 80;
const MAX_SHORT_VALUE_LENGTH = 10;

export function StatusTileRow({ tiles }: { tiles: StatusTile[] }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tileStyle = {
    flexBasis: MIN_TILE_WIDTH * fontScale,
    backgroundColor: colors.headerTile,
    borderColor: colors.headerTileBorder,
  };

  return (
    <View style={styles.row}>
      {tiles.map(({ label, value, needsAttention }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, tileStyle]}
        >
          <View style={styles.value}>
            {needsAttention && (
              <Icon name="alert-circle" size={16} color="headerOffline" />
            )}
            <AppText
              variant="cardTitle"
              color="onHeader"
              align="center"
              style={[
                styles.valueText,
                value.length > MAX_SHORT_VALUE_LENGTH && styles.longValue,
              ]}
            >
              {value}
            </AppText>
          </View>
          <AppText variant="caption" color="onHeader" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    // Keeps the labels aligned when one value wraps.
    justifyContent: 'flex-end',
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  valueText: { flexShrink: 1 },
  longValue: {
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: -0.3,
    paddingVertical: spacing.xxs,
  },
});
