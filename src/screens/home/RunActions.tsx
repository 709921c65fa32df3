import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ApplianceStatus } from '../../api/generated';
import { CommandFeedback } from '../../components/CommandFeedback';
import { Button, ConfirmSheet, DoubleTapGuard } from '../../components/ui';
import { useCommand } from '../../queries/commands';
import { getPhaseActivity } from '../../utils/courseLabels';
import { hasFeature } from '../../utils/hasFeature';
import { ACTION_CARD_OVERLAP, type CardAction } from './ActionCard';
import { MainActionCard, type StateActionsProps } from './MainActionCard';
import { describeRemoteStep } from './remoteStep';

const PAUSE = { type: 'pause', label: 'Pause', icon: 'pause' } as const;
const RESUME = { type: 'resume', label: 'Resume', icon: 'play' } as const;

function describeRun(status: ApplianceStatus, hasRunControl: boolean) {
  const { state, phase, predictedFinishAt } = status;
  if (state === 'paused') {
    return {
      title: 'Paused',
      message: hasRunControl
        ? (describeRemoteStep(status, 'resume') ?? 'Resume when you’re ready')
        : 'Resume it at the washer’s panel',
    };
  }
  return {
    title: getPhaseActivity(phase),
    message: predictedFinishAt
      ? 'Estimated from past washes'
      : 'We’ll tell you when it’s done',
  };
}

export function RunActions({
  appliance,
  status,
  offlineCause,
}: StateActionsProps) {
  const command = useCommand(appliance.id);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const hasRunControl = hasFeature(appliance, 'runControl');
  const { type, label, icon } = status.state === 'paused' ? RESUME : PAUSE;
  const action: CardAction = {
    label,
    icon,
    loading:
      command.pendingType === 'pause' || command.pendingType === 'resume',
    disabled: command.isPending,
    onPress: () => void command.send({ type }),
  };

  async function stopRun() {
    if (await command.send({ type: 'stop' })) setIsConfirmingStop(false);
  }

  return (
    <>
      {/* A fast appliance turns Pause into Resume between the two halves of a double tap. */}
      <DoubleTapGuard resetKey={type} style={styles.guard}>
        <MainActionCard
          offlineCause={offlineCause}
          {...describeRun(status, hasRunControl)}
          action={hasRunControl ? action : undefined}
        />
      </DoubleTapGuard>
      {!isConfirmingStop && <CommandFeedback command={command} />}
      {hasRunControl && (
        <Button
          label="Stop"
          icon="stop-circle-outline"
          variant="secondary"
          compact
          disabled={offlineCause !== null || command.isPending}
          onPress={() => {
            command.reset();
            setIsConfirmingStop(true);
          }}
        />
      )}
      <ConfirmSheet
        visible={isConfirmingStop}
        title="Stop this wash?"
        message="It can’t be resumed, and the laundry may be left wet or soapy."
        confirmLabel="Stop wash"
        cancelLabel={
          status.state === 'paused' ? 'Keep it paused' : 'Keep washing'
        }
        destructive
        loading={command.isPending}
        onConfirm={() => void stopRun()}
        onCancel={() => {
          command.reset();
          setIsConfirmingStop(false);
        }}
      >
        <CommandFeedback command={command} />
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Also covers the part of the card that reaches into the header.
  guard: { marginTop: -ACTION_CARD_OVERLAP, paddingTop: ACTION_CARD_OVERLAP },
});
