import { useEffect, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  Card,
  Icon,
  ProgressBar,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useTheme } from '../../context/ThemeContext';
import { PAIRING_TIMEOUT_MS } from '../../queries/pairing';
import { spacing } from '../../theme';
import { StepHeading } from './StepHeading';
import { type StepPosition, StepScreen } from './StepScreen';
import { useStepBack } from './useStepBack';

const STOP_CONFIRMATION = {
  title: 'Stop connecting?',
  message: 'You’ll need to press the washer’s network button again.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep waiting',
};

const RECONNECT_ADVICE =
  Platform.OS === 'android'
    ? 'Turn mobile data back on. If your phone is still on the washer’s Wi-Fi, switch back to your usual network.'
    : 'If your phone is still on the washer’s Wi-Fi, switch back to your usual network.';

type Props = {
  position: StepPosition;
  ssid: string;
  /** When the appliance accepted the credentials; null while they are being sent. */
  acceptedAtMs: number | null;
  onCancel: () => void;
};

export function ProgressStep({
  position,
  ssid,
  acceptedAtMs,
  onCancel,
}: Props) {
  const isConnected = useIsConnected();
  const { goBack, confirmSheet } = useStepBack(onCancel, STOP_CONFIRMATION);
  const isWaiting = acceptedAtMs !== null;
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (acceptedAtMs === null) return;
    const interval = setInterval(
      () => setElapsedMs(Date.now() - acceptedAtMs),
      500,
    );
    return () => clearInterval(interval);
  }, [acceptedAtMs]);

  return (
    <StepScreen
      position={position}
      onBack={goBack}
      footer={<Button label="Cancel" variant="text" onPress={goBack} />}
    >
      <StepHeading
        illustration="wifi"
        title="Connecting your washer"
        message="This can take up to 2 minutes."
      />
      <Card>
        <TaskRow
          label={`Joining “${ssid}”`}
          state={isWaiting ? 'done' : 'active'}
        />
        <TaskRow
          label="Reaching Spinwell"
          state={isWaiting ? 'active' : 'pending'}
        />
        <ProgressBar
          label="Time waited"
          progress={elapsedMs / PAIRING_TIMEOUT_MS}
        />
      </Card>
      {isWaiting && (
        <Banner
          tone={isConnected ? 'primary' : 'warning'}
          icon="wifi-outline"
          message={RECONNECT_ADVICE}
        />
      )}
      {confirmSheet}
    </StepScreen>
  );
}

const TASK_STATE_LABELS = {
  pending: 'not started',
  active: 'in progress',
  done: 'done',
};

function TaskRow({
  label,
  state,
}: {
  label: string;
  state: keyof typeof TASK_STATE_LABELS;
}) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="status"
      aria-label={`${label}, ${TASK_STATE_LABELS[state]}`}
      style={styles.task}
    >
      {state === 'active' && (
        <ActivityIndicator
          aria-hidden
          color={colors.primary}
          style={styles.spinner}
        />
      )}
      {state === 'done' && (
        <Icon name="checkmark-circle" size={24} color="success" />
      )}
      {state === 'pending' && (
        <Icon name="ellipse-outline" size={24} color="borderStrong" />
      )}
      <AppText
        variant="bodyMedium"
        color={state === 'pending' ? 'textSecondary' : 'text'}
        style={styles.taskLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  task: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spinner: { width: 24, height: 24 },
  taskLabel: { flex: 1 },
});
