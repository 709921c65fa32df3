import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useState,
} from 'react';
import { useRequiredContext } from '../context/useRequiredContext';
import { getApplianceLabel } from './applianceLabel';
import { appliancesQueryOptions } from './appliances';
import {
  type CommandAttempt,
  type CommandState,
  listStoredAttempts,
  removeAttempt,
} from './commandAttempts';
import { getCommandFailureTitle } from './commandFailures';
import { CommandLookup } from './CommandLookup';
import { type CommandSender, createCommandSender } from './commandSender';
import { useServerEvent } from './serverEvents';

type CommandContextValue = {
  sender: CommandSender;
  /** By appliance id: the command whose screen, or app launch, ended before its result. */
  detachedCommands: Record<string, CommandState | null>;
  setDetachedCommand: (command: CommandState) => void;
  clearDetachedCommand: (attempt: CommandAttempt) => void;
};

type Props = PropsWithChildren<{ onDetachedFailure: (title: string) => void }>;

const CommandContext = createContext<CommandContextValue | null>(null);
CommandContext.displayName = 'CommandContext';

/** Follows commands until sign-out, so that a result is not lost with the screen that sent it. */
export function CommandProvider({ onDetachedFailure, children }: Props) {
  const queryClient = useQueryClient();
  const [sender] = useState(createCommandSender);
  const [detachedCommands, setDetachedCommands] = useState<
    CommandContextValue['detachedCommands']
  >({});
  const [restoredAttempts, setRestoredAttempts] = useState(() =>
    listStoredAttempts(queryClient),
  );

  useEffect(() => sender.abortWaits, [sender]);

  useServerEvent(event => {
    if (event.type === 'command') sender.receiveEvent(event.command);
  });

  function setDetachedCommand(command: CommandState) {
    const { applianceId, type } = command.attempt;
    setDetachedCommands(commands => ({ ...commands, [applianceId]: command }));
    if (!command.failureReason) return;
    const title = getCommandFailureTitle(type, command.failureReason);
    const label = getApplianceLabel(
      queryClient.getQueryData(appliancesQueryOptions.queryKey),
      applianceId,
    );
    onDetachedFailure(label ? `${label}: ${title}` : title);
  }

  function clearDetachedCommand(attempt: CommandAttempt) {
    removeAttempt(queryClient, attempt);
    setDetachedCommands(commands => ({
      ...commands,
      [attempt.applianceId]: null,
    }));
  }

  function applyLookup(attempt: CommandAttempt, state: CommandState | null) {
    if (state) setDetachedCommand(state);
    else clearDetachedCommand(attempt);
    if (!state || state.failureReason)
      setRestoredAttempts(attempts =>
        attempts.filter(other => other !== attempt),
      );
  }

  return (
    <CommandContext
      value={{
        sender,
        detachedCommands,
        setDetachedCommand,
        clearDetachedCommand,
      }}
    >
      {restoredAttempts.map(attempt => (
        <CommandLookup
          key={attempt.idempotencyKey}
          attempt={attempt}
          onChange={state => applyLookup(attempt, state)}
        />
      ))}
      {children}
    </CommandContext>
  );
}

export function useCommandContext(): CommandContextValue {
  return useRequiredContext(CommandContext);
}
