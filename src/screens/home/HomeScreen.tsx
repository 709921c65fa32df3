import { Button, EmptyState, QueryView, Screen } from '../../components/ui';
import { useAppliances, useSelectedAppliance } from '../../queries/appliances';
import type { TabScreenProps } from '../../types/navigation';
import { ApplianceHome } from './ApplianceHome';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const appliancesQuery = useAppliances();
  const { appliance } = useSelectedAppliance();

  // The key keeps a pending command or an open sheet from carrying over to another appliance.
  if (appliance)
    return <ApplianceHome key={appliance.id} appliance={appliance} />;

  return (
    <Screen isTab title="Home">
      <QueryView query={appliancesQuery}>
        {() => (
          <EmptyState
            illustration="noWasher"
            title="No washer yet"
            message="Add your washer to start it, schedule it and follow it from anywhere."
            actionLabel="Add a washer"
            onAction={() => navigation.navigate('RegisterAppliance')}
          >
            <Button
              label="Join a household"
              variant="text"
              onPress={() => navigation.navigate('JoinHousehold')}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
