import { useNavigation } from '@react-navigation/native';

import { WasherIcon } from '../../components/illustrations';
import {
  ListGroup,
  ListRow,
  SectionTitle,
  SkeletonList,
} from '../../components/ui';
import { useAppliances } from '../../queries/appliances';

export function ApplianceSection() {
  const navigation = useNavigation();
  const { data: appliances, isPending } = useAppliances();
  return (
    <>
      <SectionTitle title="Your washers" />
      {isPending && <SkeletonList rowCount={1} />}
      {appliances?.map(({ id: applianceId, nickname, family, model, role }) => (
        <ListGroup key={applianceId}>
          <ListRow
            leading={<WasherIcon family={family} />}
            title={nickname}
            subtitle={
              role === 'owner' ? model.name : `${model.name} · Shared with you`
            }
            aria-label={`${nickname} settings`}
            onPress={() =>
              navigation.navigate('ApplianceSettings', { applianceId })
            }
          />
          <ListRow
            icon="notifications-outline"
            title="Notifications"
            aria-label={`Notifications for ${nickname}`}
            onPress={() =>
              navigation.navigate('NotificationSettings', { applianceId })
            }
          />
        </ListGroup>
      ))}
      <ListGroup>
        <ListRow
          icon="add"
          title="Add a washer"
          onPress={() => navigation.navigate('RegisterAppliance')}
        />
        <ListRow
          icon="people-outline"
          title="Join with a code"
          subtitle="From the washer’s owner"
          onPress={() => navigation.navigate('JoinHousehold')}
        />
      </ListGroup>
    </>
  );
}
