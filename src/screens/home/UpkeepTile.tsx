import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, Icon, type IconName } from '../../components/ui';
import { spacing, type Tone } from '../../theme';

interface Props {
  /** The screen that the tile opens, for screen readers. */
  destination: string;
  icon: IconName;
  title: string;
  subtitle: string;
  badge?: { label: string; tone: Tone };
  onPress: () => void;
}

export function UpkeepTile({
  destination,
  icon,
  title,
  subtitle,
  badge,
  onPress,
}: Props) {
  const summary = badge ? `${title}, ${badge.label}` : subtitle;
  return (
    <Card
      aria-label={`${destination}: ${summary}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        <Icon name={icon} size={24} color="primary" />
        {badge && <Badge {...badge} />}
      </View>
      <View>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
