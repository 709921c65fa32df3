import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useState,
} from 'react';
import type { CommandType } from '../api/generated';
import { useRequiredContext } from '../context/useRequiredContext';
import { getCommandFailureTitle } from './commandFailures';
import { createCommandSender } from './commandSender';
import { useServerEvent } from './serverEvents';

/** A command that has not been accepted. `failureReason` is null while it is pending. */
export type CommandState = { type: CommandType; failureReason: string | null };

type CommandContextValue = {
  sendCommand: ReturnType<typeof createCommandSender>['sendCommand'];
  /** By appliance id: the command whose screen the user left before its result. */
  detachedCommands: Record<string, CommandState | null>;
  setDetachedCommand: (
    applianceId: string,
    command: CommandState | null,
  ) => void;
};

type Props = PropsWithChildren<{ onDetachedFailure: (title: string) => void }>;

const CommandContext = createContext<CommandContextValue | null>(null);
CommandContext.displayName = 'CommandContext';

/** Follows commands until sign-out, so that a result is not lost with the screen that sent it. */
export function CommandProvider({ onDetachedFailure, children }: Props) {
  const [{ sendCommand, abortWaits, receiveEvent }] =
    useState(createCommandSender);
  const [detachedCommands, setDetachedCommands] = useState<
    CommandContextValue['detachedCommands']
  >({});

  useEffect(() => abortWaits, [abortWaits]);

  useServerEvent(event => {
    if (event.type === 'command') receiveEvent(event.command);
  });

  function setDetachedCommand(
    applianceId: string,
    command: CommandState | null,
  ) {
    setDetachedCommands(commands => ({ ...commands, [applianceId]: command }));
    if (command?.failureReason)
      onDetachedFailure(
        getCommandFailureTitle(command.type, command.failureReason),
      );
  }

  return (
    <CommandContext
      value={{ sendCommand, detachedCommands, setDetachedCommand }}
    >
      {children}
    </CommandContext>
  );
}

export function useCommandContext(): CommandContextValue {
  return useRequiredContext(CommandContext);
}
