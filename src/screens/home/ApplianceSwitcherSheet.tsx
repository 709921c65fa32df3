import { useNavigation } from '@react-navigation/native';
import { WasherIcon } from '../../components/illustrations';
import { ListGroup, ListRow, RadioRow, Sheet } from '../../components/ui';
import { useAppliances, useSelectedAppliance } from '../../queries/appliances';

export function ApplianceSwitcherSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { data: appliances = [] } = useAppliances();
  const { appliance: selectedAppliance, selectAppliance } =
    useSelectedAppliance();

  function openRoute(route: 'RegisterAppliance' | 'JoinHousehold') {
    onClose();
    navigation.navigate(route);
  }

  return (
    <Sheet visible title="Your washers" onClose={onClose}>
      <ListGroup role="radiogroup" aria-label="Your washers">
        {appliances.map(({ id, nickname, model, family, role }) => (
          <RadioRow
            key={id}
            title={nickname}
            subtitle={
              role === 'shared' ? `${model.name} · Shared with you` : model.name
            }
            leading={<WasherIcon family={family} />}
            selected={id === selectedAppliance?.id}
            onPress={() => {
              onClose();
              selectAppliance(id);
            }}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="add"
          title="Add a washer"
          onPress={() => openRoute('RegisterAppliance')}
        />
        <ListRow
          icon="people-outline"
          title="Join a household"
          onPress={() => openRoute('JoinHousehold')}
        />
      </ListGroup>
    </Sheet>
  );
}
