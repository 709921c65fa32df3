import { Banner } from '../../components/ui';
import {
  getCommandFailureMessage,
  getCommandFailureTitle,
} from '../../queries/commandFailures';
import { useCommandContext } from '../../queries/CommandProvider';
import { formatTimeWithPreposition } from '../../utils/formatTime';

type Props = { applianceId: string; now: Date };

/** The progress or failure of a command whose screen the user has left. A failure stays until dismissed. */
export function DetachedCommandBanner({ applianceId, now }: Props) {
  const { detachedCommands, clearDetachedCommand } = useCommandContext();
  const command = detachedCommands[applianceId];
  if (!command) return null;

  const { attempt, failureReason } = command;
  if (!failureReason)
    return (
      <Banner
        icon="radio-outline"
        message="Still waiting for your washer to answer"
      />
    );
  return (
    <Banner
      tone="danger"
      title={getCommandFailureTitle(attempt.type, failureReason)}
      message={`Requested ${formatTimeWithPreposition(attempt.sentAtMs, now)}. ${getCommandFailureMessage(attempt.type, failureReason)}`}
      actionLabel="Dismiss"
      actionIcon="close"
      onAction={() => clearDetachedCommand(attempt)}
    />
  );
}
