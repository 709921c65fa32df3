import type { CommandController } from '../queries/commands';
import { Banner, useAnnouncement } from './ui';

const PENDING_TITLE = 'Waiting for your washer';

type Props = { command: CommandController };

export function CommandFeedback({
  command: { isPending, failureMessage },
}: Props) {
  useAnnouncement(isPending ? PENDING_TITLE : null);
  if (failureMessage) return <Banner tone="danger" message={failureMessage} />;
  return (
    isPending && (
      <Banner
        icon="radio-outline"
        title={PENDING_TITLE}
        message="This can take up to 30 seconds."
      />
    )
  );
}
