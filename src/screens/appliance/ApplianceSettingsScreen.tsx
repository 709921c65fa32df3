import { StyleSheet, View } from 'react-native';

import type { Appliance, Member } from '../../api/generated';
import { Illustration } from '../../components/illustrations';
import {
  AppText,
  Card,
  ListGroup,
  ListRow,
  Note,
  OfflineBanner,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useAppliance } from '../../queries/appliances';
import { useMembers } from '../../queries/members';
import { spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { describeModel } from '../../utils/describeModel';
import { formatDate, formatTimeZone } from '../../utils/formatTime';
import { hasFeature } from '../../utils/hasFeature';
import { LeaveHouseholdRow } from './LeaveHouseholdRow';
import { NicknameRow } from './NicknameRow';
import { UnregisterRow } from './UnregisterRow';

const FEATURE_LINKS = [
  {
    feature: 'autoDose',
    routeName: 'AutoDosing',
    icon: 'beaker-outline',
    title: 'Auto-dosing',
  },
  {
    feature: 'ordering',
    routeName: 'Supplies',
    icon: 'cart-outline',
    title: 'Supplies',
  },
  {
    feature: 'careNotice',
    routeName: 'CareReminders',
    icon: 'sparkles-outline',
    title: 'Care reminders',
  },
  {
    feature: 'download',
    routeName: 'DownloadCourse',
    icon: 'download-outline',
    title: 'Download a course',
  },
] as const;

function describeSharedUserCount(members: Member[]): string {
  const userCount = members.filter(({ role }) => role === 'shared').length;
  if (userCount === 0) return 'None';
  return userCount === 1 ? '1 person' : `${userCount} people`;
}

export function ApplianceSettingsScreen({
  navigation,
  route,
}: RootStackScreenProps<'ApplianceSettings'>) {
  const { applianceId } = route.params;
  const appliance = useAppliance(applianceId);
  const { data: members } = useMembers(applianceId);
  const isOwner = appliance.role === 'owner';

  return (
    <Screen title="Washer settings">
      <OfflineBanner />
      <ApplianceCard appliance={appliance} />

      <ListGroup>
        <NicknameRow appliance={appliance} />
        <ListRow
          icon="people-outline"
          title="Shared users"
          value={members && describeSharedUserCount(members)}
          onPress={() => navigation.navigate('Members', { applianceId })}
        />
        <ListRow
          icon="globe-outline"
          title="Time zone"
          value={formatTimeZone(appliance.timeZone)}
          onPress={
            isOwner
              ? () => navigation.navigate('TimeZone', { applianceId })
              : undefined
          }
        />
        <ListRow
          icon="wifi-outline"
          title="Change Wi-Fi"
          onPress={() =>
            navigation.navigate('ChangeWifi', {
              expectedApplianceId: applianceId,
              nickname: appliance.nickname,
            })
          }
        />
      </ListGroup>
      {!isOwner && <Note>The owner sets the nickname and time zone.</Note>}

      <SectionTitle title="Features" />
      <ListGroup>
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          onPress={() =>
            navigation.navigate('NotificationSettings', { applianceId })
          }
        />
        {FEATURE_LINKS.filter(({ feature }) =>
          hasFeature(appliance, feature),
        ).map(({ routeName, icon, title }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate(routeName, { applianceId })}
          />
        ))}
      </ListGroup>

      <SectionTitle title="About this washer" />
      <ListGroup>
        <ListRow title="Model" value={describeModel(appliance.model)} />
        <ListRow
          title="Firmware"
          value={appliance.firmware ?? 'Not reported'}
        />
        <ListRow
          title="Registered"
          value={formatDate(appliance.registeredAt)}
        />
      </ListGroup>

      <ListGroup>
        {isOwner ? (
          <UnregisterRow appliance={appliance} />
        ) : (
          <LeaveHouseholdRow appliance={appliance} />
        )}
      </ListGroup>
    </Screen>
  );
}

function ApplianceCard({ appliance }: { appliance: Appliance }) {
  const isTopLoad =
    appliance.family === 'top' || appliance.family === 'topDryer';

  return (
    <Card style={styles.card}>
      <Illustration
        name={isTopLoad ? 'topLoadWasher' : 'drumWasher'}
        width={112}
      />
      <View style={styles.cardTexts}>
        <AppText variant="headerTitle" maxFontSizeMultiplier={1.4}>
          {appliance.nickname}
        </AppText>
        <AppText variant="secondary">{appliance.model.name}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cardTexts: { flexGrow: 1, flexBasis: 120, gap: spacing.xxs },
});
