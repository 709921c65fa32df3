import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { connectionState } from '../api/connectionState';
import type { CommandRequest, CommandType } from '../api/generated';
import {
  type CommandAttempt,
  type CommandState,
  removeAttempt,
  storeAttempt,
} from './commandAttempts';
import { getCommandFailureMessage } from './commandFailures';
import { useCommandContext } from './CommandProvider';
import { historyQueryOptions } from './history';
import { useServerEvent } from './serverEvents';
import { statusQueryOptions } from './status';

/** Their messages are obsolete as soon as the command is available again. */
const TEMPORARY_REASONS = [
  'remoteNotReady',
  'applianceOffline',
  'transferInProgress',
  'invalidState',
];

export type CommandController = ReturnType<typeof useCommand>;

/** Sends a screen's commands. If the user leaves before the result, Home shows it instead. */
export function useCommand(applianceId: string) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const { sender, detachedCommands, setDetachedCommand, clearDetachedCommand } =
    useCommandContext();
  const detachedCommand = detachedCommands[applianceId];
  const [state, setState] = useState<CommandState | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const pendingAttempt = useRef<CommandAttempt | null>(null);

  const detachPendingAttempt = useEffectEvent(() => {
    if (!pendingAttempt.current) return;
    setDetachedCommand({
      attempt: pendingAttempt.current,
      failureReason: null,
    });
    pendingAttempt.current = null;
    setState(null);
  });
  useEffect(() => () => detachPendingAttempt(), [isFocused]);

  // The system can end the app in the background, before the user has seen the failure.
  useEffect(() => {
    if (state?.failureReason && isForeground)
      removeAttempt(queryClient, state.attempt);
  }, [isForeground, queryClient, state]);

  useServerEvent(event => {
    if (event.type === 'ready' && state?.failureReason === 'noConnection')
      setState(null);
  });

  // Watches the cache, because a status arrives by refetch while the event stream is down.
  useEffect(() => {
    if (
      !state?.failureReason ||
      !TEMPORARY_REASONS.includes(state.failureReason)
    )
      return;
    const isAvailable = () =>
      queryClient.getQueryData(statusQueryOptions(applianceId).queryKey)
        ?.commandAvailability[state.attempt.type].available;
    let wasUnavailable = !isAvailable();
    return queryClient.getQueryCache().subscribe(() => {
      if (!isAvailable()) wasUnavailable = true;
      else if (wasUnavailable) setState(null);
    });
  }, [applianceId, queryClient, state]);

  function getBlockReason(type: CommandType): string | null {
    if (connectionState.get() === 'disconnected') return 'noConnection';
    if (detachedCommand && !detachedCommand.failureReason)
      return 'commandPending';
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

  function sendAttempt(attempt: CommandAttempt, request: CommandRequest) {
    storeAttempt(queryClient, attempt);
    return sender.sendCommand(attempt, request);
  }

  /** Resolves to true if the appliance accepted before the user left the screen. Never rejects. */
  async function send(request: CommandRequest): Promise<boolean> {
    if (pendingAttempt.current) return false;
    const attempt = sender.createAttempt(applianceId, request);
    pendingAttempt.current = attempt;
    setState({ attempt, failureReason: null });

    const failureReason =
      getBlockReason(request.type) ?? (await sendAttempt(attempt, request));
    if (failureReason === 'aborted') return false;
    const isAccepted = failureReason === null;
    reportResult(isAccepted);

    if (pendingAttempt.current !== attempt) {
      if (isAccepted) clearDetachedCommand(attempt);
      else setDetachedCommand({ attempt, failureReason });
      return false;
    }
    pendingAttempt.current = null;
    setState(isAccepted ? null : { attempt, failureReason });
    if (!isAccepted) return false;

    removeAttempt(queryClient, attempt);
    // A second attempt that succeeds makes the failure on Home obsolete.
    if (detachedCommand?.attempt.type === request.type)
      clearDetachedCommand(detachedCommand.attempt);
    return true;
  }

  const pendingType = state && !state.failureReason ? state.attempt.type : null;
  return {
    send,
    reset: () => setState(current => (current?.failureReason ? null : current)),
    pendingType,
    isPending: pendingType !== null,
    failureMessage: state?.failureReason
      ? getCommandFailureMessage(state.attempt.type, state.failureReason)
      : null,
  };
}
