import { Banner } from '../../components/ui';
import {
  getCommandFailureMessage,
  getCommandFailureTitle,
} from '../../queries/commandFailures';
import { useCommandContext } from '../../queries/CommandProvider';

/** The progress or failure of a command whose screen the user has left. A failure stays until dismissed. */
export function DetachedCommandBanner({
  applianceId,
}: {
  applianceId: string;
}) {
  const { detachedCommands, setDetachedCommand } = useCommandContext();
  const command = detachedCommands[applianceId];
  if (!command) return null;

  const { type, failureReason } = command;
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
      title={getCommandFailureTitle(type, failureReason)}
      message={getCommandFailureMessage(type, failureReason)}
      actionLabel="Dismiss"
      onAction={() => setDetachedCommand(applianceId, null)}
    />
  );
}
