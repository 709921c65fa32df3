import { ScrollView, useWindowDimensions } from 'react-native';
import type { CommandController } from '../queries/commands';
import { Banner, useAnnouncement } from './ui';

const PENDING_TITLE = 'Waiting for your washer';
// With large text, a long message in a fixed footer would push the buttons off the screen.
const MAX_HEIGHT_SHARE = 0.35;

type Props = { command: CommandController };

export function CommandFeedback({
  command: { isPending, failureMessage },
}: Props) {
  const { height } = useWindowDimensions();
  useAnnouncement(isPending ? PENDING_TITLE : null);
  if (!isPending && !failureMessage) return null;

  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={{ flexGrow: 0, maxHeight: height * MAX_HEIGHT_SHARE }}
    >
      {failureMessage ? (
        <Banner tone="danger" message={failureMessage} />
      ) : (
        <Banner
          icon="radio-outline"
          title={PENDING_TITLE}
          message="This can take up to 30 seconds."
        />
      )}
    </ScrollView>
  );
}
