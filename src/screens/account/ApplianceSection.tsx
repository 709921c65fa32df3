import { useNavigation } from '@react-navigation/native';

import type { Appliance } from '../../api/generated';
import { WasherIcon } from '../../components/illustrations';
import {
  ListGroup,
  ListRow,
  QueryView,
  SectionTitle,
  SkeletonList,
} from '../../components/ui';
import { useAppliances } from '../../queries/appliances';

export function ApplianceSection() {
  const navigation = useNavigation();
  const appliancesQuery = useAppliances();
  return (
    <>
      <SectionTitle title="Your washers" />
      <QueryView
        compact
        query={appliancesQuery}
        skeleton={<SkeletonList rowCount={1} />}
      >
        {appliances =>
          appliances.map(appliance => (
            <ApplianceRows key={appliance.id} appliance={appliance} />
          ))
        }
      </QueryView>
      <ListGroup>
        <ListRow
          icon="add"
          title="Add a washer"
          onPress={() => navigation.navigate('RegisterAppliance')}
        />
        <ListRow
          icon="people-outline"
          title="Join a household"
          subtitle="With an invitation code"
          onPress={() => navigation.navigate('JoinHousehold')}
        />
      </ListGroup>
    </>
  );
}

function ApplianceRows({ appliance }: { appliance: Appliance }) {
  const navigation = useNavigation();
  const { id: applianceId, nickname, family, model, role } = appliance;
  return (
    <ListGroup>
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
  );
}
