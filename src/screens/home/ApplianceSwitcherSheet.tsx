import { useNavigation } from '@react-navigation/native';
import type { Appliance } from '../../api/generated';
import { WasherIcon } from '../../components/illustrations';
import { ListGroup, ListRow, RadioRow, Sheet } from '../../components/ui';
import { useAppliances, useSelectedAppliance } from '../../queries/appliances';
import { useStatusView } from './useStatusView';

type RowProps = {
  appliance: Appliance;
  selected: boolean;
  onPress: () => void;
};

function ApplianceRow({ appliance, ...radioProps }: RowProps) {
  const { id, nickname, model, family, role } = appliance;
  const { statusLine } = useStatusView(id);
  const description =
    role === 'shared' ? `${model.name} · Shared with you` : model.name;
  return (
    <RadioRow
      title={nickname}
      subtitle={`${statusLine.text}\n${description}`}
      leading={<WasherIcon family={family} />}
      {...radioProps}
    />
  );
}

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
        {appliances.map(appliance => (
          <ApplianceRow
            key={appliance.id}
            appliance={appliance}
            selected={appliance.id === selectedAppliance?.id}
            onPress={() => {
              onClose();
              selectAppliance(appliance.id);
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
