import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Appliance } from '../../api/generated';
import {
  AppText,
  HeaderGradient,
  Icon,
  IconButton,
  Touchable,
  useAnnouncement,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme';
import { ACTION_CARD_OVERLAP } from './ActionCard';
import { ApplianceSwitcherSheet } from './ApplianceSwitcherSheet';
import type { StatusLine } from './statusLine';

type Props = PropsWithChildren<{
  appliance: Appliance;
  statusLine: StatusLine;
}>;

export function HomeHeader({ appliance, statusLine, children }: Props) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  useAnnouncement(statusLine.text);

  return (
    <HeaderGradient style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Touchable
            aria-label={`${appliance.nickname}, switch washer`}
            onPress={() => setIsSwitcherOpen(true)}
            style={styles.switcher}
          >
            <AppText
              variant="title"
              color="onHeader"
              maxFontSizeMultiplier={1.4}
            >
              {/* The chevron is inline, so that it follows the last word of a wrapped nickname. */}
              <Text>{appliance.nickname}</Text>&nbsp;
              <Icon name="chevron-down" size={18} color="onHeader" />
            </AppText>
          </Touchable>
          <View style={styles.statusLine}>
            <View
              style={[
                styles.dot,
                { backgroundColor: colors[statusLine.dotColor] },
              ]}
            />
            <AppText
              variant="secondary"
              color="onHeader"
              maxFontSizeMultiplier={1.6}
              style={styles.shrinking}
            >
              {statusLine.text}
            </AppText>
          </View>
        </View>
        <IconButton
          icon="settings-outline"
          label="Washer settings"
          color="onHeader"
          onPress={() =>
            navigation.navigate('ApplianceSettings', {
              applianceId: appliance.id,
            })
          }
        />
      </View>
      {children}
      {isSwitcherOpen && (
        <ApplianceSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />
      )}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.card,
    paddingHorizontal: spacing.screen,
    paddingBottom: ACTION_CARD_OVERLAP + spacing.lg,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -10,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  switcher: {
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 7,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  statusLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -6,
    pointerEvents: 'none',
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  shrinking: { flexShrink: 1 },
});
