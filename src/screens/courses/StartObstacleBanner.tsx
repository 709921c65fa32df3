import { useNavigation } from '@react-navigation/native';
import type { ApplianceState, ApplianceStatus } from '../../api/generated';
import { Banner } from '../../components/ui';

type Obstacle = { title: string; message: string; actionLabel?: string };

const BUSY: Obstacle = {
  title: 'A wash is in progress',
  message: 'You can start this course when it’s done.',
};

const STATE_OBSTACLES: Partial<Record<ApplianceState, Obstacle>> = {
  off: {
    title: 'Your washer is turned off',
    message: 'Turn it on at its panel first.',
  },
  running: BUSY,
  paused: BUSY,
  reserved: {
    title: 'A wash is already reserved',
    message: 'Cancel the reservation to run this course instead.',
    actionLabel: 'View reservation',
  },
  finished: {
    title: 'The last load is still inside',
    message: 'Unload the washer first.',
  },
  error: {
    title: 'Your washer needs attention',
    message: 'Home shows what happened and what to do.',
  },
};

const UNKNOWN_STATE: Obstacle = {
  title: 'Your washer isn’t ready',
  message: 'Check its panel.',
};

function describeObstacle({
  commandAvailability,
  state,
  doorClosed,
  remoteEnabled,
}: ApplianceStatus): Obstacle | null {
  switch (commandAvailability.start.reason) {
    case null:
      return null;
    case 'applianceOffline':
      return {
        title: 'Your washer is offline',
        message: 'Check that it has power and that your Wi-Fi is working.',
      };
    case 'remoteNotReady':
      if (doorClosed === false)
        return {
          title: 'The door is open',
          message: 'Close it, then turn on remote operation at the washer.',
        };
      if (remoteEnabled === false)
        return {
          title: 'Remote operation is off',
          message: 'Turn it on at the washer. Opening the door turns it off.',
        };
      return UNKNOWN_STATE;
    case 'transferInProgress':
      return {
        title: 'A course is being downloaded',
        message: 'You can start when it’s done.',
      };
    case 'unsupportedFeature':
      return {
        title: 'Start this course at the washer',
        message: 'This model can’t be started from your phone.',
      };
    default:
      return (state && STATE_OBSTACLES[state]) ?? UNKNOWN_STATE;
  }
}

/** Renders only while the server reports that a start is blocked. */
export function StartObstacleBanner({ status }: { status: ApplianceStatus }) {
  const navigation = useNavigation();
  const obstacle = describeObstacle(status);
  const openReservation = () =>
    navigation.navigate('ReservationDetail', {
      applianceId: status.applianceId,
    });
  return (
    obstacle && (
      <Banner tone="warning" {...obstacle} onAction={openReservation} />
    )
  );
}
