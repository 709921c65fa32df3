import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow } from '../../components/ui';
import { formatDayAndTime } from '../../utils/formatTime';
import { summarizeRunOptions } from '../../utils/runOptionLabels';
import { MainActionCard, type StateActionsProps } from './MainActionCard';

export function ReservedActions({
  appliance,
  status: { options, reservedStartAt },
  offlineCause,
  now,
}: StateActionsProps) {
  const navigation = useNavigation();
  const openReservation = () =>
    navigation.navigate('ReservationDetail', { applianceId: appliance.id });

  return (
    <>
      <MainActionCard
        offlineCause={offlineCause}
        title="Wash reserved"
        message={
          reservedStartAt
            ? `Starts ${formatDayAndTime(reservedStartAt, now)}`
            : 'Keep the door closed'
        }
        action={{
          label: 'Change',
          icon: 'create-outline',
          onPress: openReservation,
        }}
      />
      <ListGroup>
        <ListRow
          icon="time-outline"
          title="Reservation"
          subtitle={summarizeRunOptions(options)}
          onPress={openReservation}
        />
      </ListGroup>
    </>
  );
}
