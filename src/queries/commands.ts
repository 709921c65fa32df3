import { useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useMemo, useRef, useState } from 'react';
import { connectionState } from '../api/connectionState';
import type { CommandRequest, CommandType } from '../api/generated';
import { getCommandFailureMessage } from './commandFailures';
import { createCommandSender } from './commandSender';
import { historyQueryOptions } from './history';
import { useServerEvent } from './serverEvents';
import { statusQueryOptions } from './status';

type Failure = { type: CommandType; reason: string; wasSent: boolean };

export type CommandController = ReturnType<typeof useCommand>;

export function useCommand(applianceId: string) {
  const queryClient = useQueryClient();
  const sender = useMemo(() => createCommandSender(applianceId), [applianceId]);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const inFlightController = useRef<AbortController | null>(null);
  const [pendingType, setPendingType] = useState<CommandType | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(() => () => inFlightController.current?.abort(), []);

  useServerEvent(event => {
    if (event.type === 'command') sender.pollNow();
    if (event.type !== 'status' || event.status.applianceId !== applianceId)
      return;
    // The door message, for one, is obsolete once the door is closed.
    if (
      failure &&
      !failure.wasSent &&
      event.status.commandAvailability[failure.type].available
    ) {
      setFailure(null);
    }
  });

  function getBlockReason(type: CommandType): string | null {
    if (connectionState.get() === 'disconnected') return 'noConnection';
    const status = queryClient.getQueryData(
      statusQueryOptions(applianceId).queryKey,
    );
    return status?.commandAvailability[type].reason ?? null;
  }

  function reportResult(result: Failure | null) {
    setFailure(result);
    void notificationAsync(
      result
        ? NotificationFeedbackType.Error
        : NotificationFeedbackType.Success,
    );
    // A failure can also mean that the cached status is outdated.
    void queryClient.invalidateQueries(statusQueryOptions(applianceId));
    if (!result)
      void queryClient.invalidateQueries(historyQueryOptions(applianceId));
  }

  /** Resolves to true if the appliance accepted while the component was mounted. Never rejects. */
  async function send(request: CommandRequest): Promise<boolean> {
    if (inFlightController.current) return false;
    const { type } = request;
    const blockReason = getBlockReason(type);
    if (blockReason) {
      reportResult({ type, reason: blockReason, wasSent: false });
      return false;
    }

    const controller = new AbortController();
    inFlightController.current = controller;
    setFailure(null);
    setPendingType(type);
    const reason = await sender.sendCommand(request, controller.signal);
    inFlightController.current = null;
    const isMounted = !controller.signal.aborted;
    // A success is still reported, because it can be what unmounted the component, as with stop.
    if (!isMounted && reason !== null) return false;

    setPendingType(null);
    reportResult(reason === null ? null : { type, reason, wasSent: true });
    return isMounted && reason === null;
  }

  return {
    send,
    reset: () => setFailure(null),
    pendingType,
    isPending: pendingType !== null,
    failureMessage:
      failure && getCommandFailureMessage(failure.type, failure.reason),
  };
}
