import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow } from '../../components/ui';
import { useCourses } from '../../queries/courses';
import { findCourse } from '../../utils/courseLabels';
import { formatDayAndTime } from '../../utils/formatTime';
import { summarizeChangedOptions } from '../../utils/runOptionLabels';
import { MainActionCard, type StateActionsProps } from './MainActionCard';

export function ReservedActions({
  appliance,
  status: { courseId, options, reservedStartAt },
  offlineCause,
}: StateActionsProps) {
  const navigation = useNavigation();
  const course = findCourse(useCourses(appliance.modelCode).data, courseId);
  const openReservation = () =>
    navigation.navigate('ReservationDetail', { applianceId: appliance.id });

  return (
    <>
      <MainActionCard
        offlineCause={offlineCause}
        title="Wash reserved"
        message={
          reservedStartAt
            ? `Starts ${formatDayAndTime(reservedStartAt)}`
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
          subtitle={
            course && options
              ? summarizeChangedOptions(course, options) || 'Default settings'
              : undefined
          }
          onPress={openReservation}
        />
      </ListGroup>
    </>
  );
}
