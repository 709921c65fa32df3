import { useNavigation } from '@react-navigation/native';
import { InstructionList } from '../../components/InstructionList';
import { Note, SectionTitle } from '../../components/ui';
import { describeApplianceError } from '../../utils/applianceErrors';
import { IdleActions } from './IdleActions';
import { MainActionCard, type StateActionsProps } from './MainActionCard';
import { ReservedActions } from './ReservedActions';
import { RunActions } from './RunActions';

function ErrorActions({
  status: { errorCode },
  offlineCause,
}: StateActionsProps) {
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

export function StateActions(props: StateActionsProps) {
  const { appliance, status, offlineCause } = props;
  const navigation = useNavigation();
  const applianceId = appliance.id;
  const { lastRun } = status;

  switch (status.state) {
    case 'idle':
      return <IdleActions {...props} />;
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
