import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { connectionState } from '../api/connectionState';
import type { CommandRequest, CommandType } from '../api/generated';
import { getCommandFailureMessage } from './commandFailures';
import { type CommandState, useCommandContext } from './CommandProvider';
import { historyQueryOptions } from './history';
import { useServerEvent } from './serverEvents';
import { statusQueryOptions } from './status';

/** Their messages are obsolete as soon as the command is available again. */
const TEMPORARY_REASONS = [
  'remoteNotReady',
  'applianceOffline',
  'transferInProgress',
];

export type CommandController = ReturnType<typeof useCommand>;

/** Sends a screen's commands. If the user leaves before the result, Home shows it instead. */
export function useCommand(applianceId: string) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { sendCommand, detachedCommands, setDetachedCommand } =
    useCommandContext();
  const [state, setState] = useState<CommandState | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const pendingRequest = useRef<CommandRequest | null>(null);

  const detachPendingRequest = useEffectEvent(() => {
    if (!pendingRequest.current) return;
    setDetachedCommand(applianceId, {
      type: pendingRequest.current.type,
      failureReason: null,
    });
    pendingRequest.current = null;
    setState(null);
  });
  useEffect(() => () => detachPendingRequest(), [isFocused]);

  useServerEvent(event => {
    if (
      event.type === 'status' &&
      event.status.applianceId === applianceId &&
      state?.failureReason &&
      TEMPORARY_REASONS.includes(state.failureReason) &&
      event.status.commandAvailability[state.type].available
    )
      setState(null);
  });

  function getBlockReason(type: CommandType): string | null {
    if (connectionState.get() === 'disconnected') return 'noConnection';
    const status = queryClient.getQueryData(
      statusQueryOptions(applianceId).queryKey,
    );
    return status?.commandAvailability[type].reason ?? null;
  }

  function reportResult(isAccepted: boolean) {
    void notificationAsync(
      isAccepted
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
    // A failure can mean that the cached status is outdated, and a success can lack its events.
    void queryClient.invalidateQueries(statusQueryOptions(applianceId));
    if (isAccepted)
      void queryClient.invalidateQueries(historyQueryOptions(applianceId));
  }

  /** Resolves to true if the appliance accepted before the user left the screen. Never rejects. */
  async function send(request: CommandRequest): Promise<boolean> {
    if (pendingRequest.current) return false;
    const { type } = request;
    pendingRequest.current = request;
    setState({ type, failureReason: null });

    const failureReason =
      getBlockReason(type) ?? (await sendCommand(applianceId, request));
    if (failureReason === 'aborted') return false;
    const isAccepted = failureReason === null;
    const nextState = isAccepted ? null : { type, failureReason };
    reportResult(isAccepted);

    if (pendingRequest.current !== request) {
      setDetachedCommand(applianceId, nextState);
      return false;
    }
    pendingRequest.current = null;
    setState(nextState);
    // A second attempt that succeeds makes the failure on Home obsolete.
    if (isAccepted && detachedCommands[applianceId]?.type === type)
      setDetachedCommand(applianceId, null);
    return isAccepted;
  }

  const pendingType = state && !state.failureReason ? state.type : null;
  return {
    send,
    reset: () => setState(current => (current?.failureReason ? null : current)),
    pendingType,
    isPending: pendingType !== null,
    failureMessage: state?.failureReason
      ? getCommandFailureMessage(state.type, state.failureReason)
      : null,
  };
}
