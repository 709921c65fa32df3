import { StyleSheet, View } from 'react-native';

import type { Appliance } from '../../api/generated';
import {
  AppText,
  Badge,
  Card,
  Icon,
  type IconName,
  ListGroup,
  ListRow,
} from '../../components/ui';
import { spacing, type Tone } from '../../theme';

export interface UpkeepProps {
  appliance: Appliance;
  /** A tile shares its line with another; alone, it is a row like its neighbors. */
  layout: 'tile' | 'row';
}

interface Props {
  layout: UpkeepProps['layout'];
  /** The screen that the tile opens, for screen readers. */
  destination: string;
  icon: IconName;
  title: string;
  subtitle: string;
  badge?: { label: string; tone: Tone };
  /** News that the badge does not imply. It replaces `subtitle`, and screen readers hear it too. */
  remark?: string;
  onPress: () => void;
}

export function UpkeepTile({
  layout,
  destination,
  icon,
  title,
  subtitle,
  badge,
  remark,
  onPress,
}: Props) {
  const summary = badge ? `${title}, ${badge.label}` : subtitle;
  const accessibleName = [`${destination}: ${summary}`, remark]
    .filter(Boolean)
    .join(', ');

  if (layout === 'row') {
    return (
      <ListGroup>
        <ListRow
          aria-label={accessibleName}
          icon={icon}
          title={title}
          subtitle={remark ?? subtitle}
          trailing={badge && <Badge {...badge} />}
          onPress={onPress}
        />
      </ListGroup>
    );
  }
  return (
    <Card aria-label={accessibleName} onPress={onPress} style={styles.tile}>
      <View style={styles.header}>
        <Icon name={icon} size={24} color="primary" />
        {badge && <Badge {...badge} />}
      </View>
      <View>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary">{remark ?? subtitle}</AppText>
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
