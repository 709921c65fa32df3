import { useState } from 'react';
import { ScrollView } from 'react-native';

import {
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  screenContentStyle,
  Tabs,
} from '../../components/ui';
import { useAppliances, useSelectedAppliance } from '../../queries/appliances';
import type { TabScreenProps } from '../../types/navigation';
import { NotificationList } from './NotificationList';
import { RunList } from './RunList';

const LIST_TABS = [
  { value: 'notifications', label: 'Notices' },
  { value: 'runs', label: 'Runs' },
] as const;

export function ActivityScreen({ navigation }: TabScreenProps<'Activity'>) {
  const [selectedList, setSelectedList] = useState<'notifications' | 'runs'>(
    'notifications',
  );
  const { appliance } = useSelectedAppliance();

  function renderList() {
    if (selectedList === 'notifications')
      return <NotificationList appliance={appliance} />;
    if (appliance) return <RunList key={appliance.id} appliance={appliance} />;
    return (
      <RegistrationPrompt
        onRegister={() => navigation.navigate('RegisterAppliance')}
      />
    );
  }

  return (
    <Screen
      isTab
      title="Activity"
      scroll={false}
      padded={false}
      headerRight={
        appliance && (
          <IconButton
            icon="settings-outline"
            label="Notification settings"
            onPress={() =>
              navigation.navigate('NotificationSettings', {
                applianceId: appliance.id,
              })
            }
          />
        )
      }
      top={
        <Tabs
          options={LIST_TABS}
          value={selectedList}
          onChange={setSelectedList}
        />
      }
    >
      {renderList()}
    </Screen>
  );
}

function RegistrationPrompt({ onRegister }: { onRegister: () => void }) {
  const appliancesQuery = useAppliances();
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      <QueryView query={appliancesQuery}>
        {() => (
          <EmptyState
            illustration="noWasher"
            title="No washer yet"
            message="Add your washer to see its runs, energy and water here."
            actionLabel="Add a washer"
            onAction={onRegister}
          />
        )}
      </QueryView>
    </ScrollView>
  );
}
