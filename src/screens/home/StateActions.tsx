import { useNavigation } from '@react-navigation/native';
import type { Appliance, ApplianceStatus } from '../../api/generated';
import { InstructionList } from '../../components/InstructionList';
import { ListGroup, ListRow, Note, SectionTitle } from '../../components/ui';
import { describeApplianceError } from '../../utils/applianceErrors';
import { formatDayAndTime } from '../../utils/formatTime';
import { summarizeRunOptions } from '../../utils/runOptionLabels';
import { IdleActions } from './IdleActions';
import { MainActionCard, type OfflineCause } from './MainActionCard';
import { RunActions } from './RunActions';

type Props = {
  appliance: Appliance;
  status: ApplianceStatus;
  offlineCause: OfflineCause | null;
};

function ErrorActions({ status: { errorCode }, offlineCause }: Props) {
  const { title, explanation, steps } = describeApplianceError(errorCode);
  return (
    <>
      <MainActionCard
        offlineCause={offlineCause}
        tone="danger"
        title={title}
        message={explanation}
      />
      {/* A leak's advice matters most when the appliance has gone silent, so it stays while offline. */}
      <SectionTitle title={offlineCause ? title : 'What to do'} />
      <InstructionList instructions={steps} />
      {errorCode && (
        <Note>If you call for service, mention error {errorCode}.</Note>
      )}
    </>
  );
}

function ReservedActions({
  status: { applianceId, reservedStartAt, options },
  offlineCause,
}: Props) {
  const navigation = useNavigation();
  const openReservation = () =>
    navigation.navigate('ReservationDetail', { applianceId });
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
          subtitle={summarizeRunOptions(options)}
          onPress={openReservation}
        />
      </ListGroup>
    </>
  );
}

export function StateActions(props: Props) {
  const { appliance, status, offlineCause } = props;
  const navigation = useNavigation();
  const applianceId = appliance.id;
  const { lastRun } = status;

  switch (status.state) {
    case 'idle':
      return <IdleActions appliance={appliance} offlineCause={offlineCause} />;
    case 'running':
    case 'paused':
      // The key closes a Stop confirmation that was opened for an earlier run.
      return <RunActions key={status.runId} {...props} />;
    case 'reserved':
      return <ReservedActions {...props} />;
    case 'finished':
      return (
        <MainActionCard
          offlineCause={offlineCause}
          title="Time to unload"
          message="Take it out while it’s fresh"
          action={
            lastRun
              ? {
                  label: 'Details',
                  icon: 'list-outline',
                  onPress: () =>
                    navigation.navigate('RunDetail', {
                      applianceId,
                      runId: lastRun.runId,
                    }),
                }
              : undefined
          }
        />
      );
    case 'error':
      return <ErrorActions {...props} />;
    case 'off':
      return (
        <MainActionCard
          offlineCause={offlineCause}
          tone="neutral"
          title="Turn it on to begin"
          message="Press the power button on the washer"
        />
      );
    default:
      return (
        <MainActionCard
          offlineCause={offlineCause}
          tone="neutral"
          title="Check the washer’s panel"
          message="It hasn’t told us what it’s doing"
        />
      );
  }
}
