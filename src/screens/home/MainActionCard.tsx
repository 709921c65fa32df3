import type { Appliance, ApplianceStatus } from '../../api/generated';
import { ActionCard, type ActionCardProps } from './ActionCard';
import type { Staleness } from './staleness';

type OfflineCause = Exclude<Staleness['cause'], 'updating'>;

export type StateActionsProps = {
  appliance: Appliance;
  status: ApplianceStatus;
  offlineCause: OfflineCause | null;
  now: Date;
};

const OFFLINE_TEXTS: Record<OfflineCause, { title: string; message: string }> =
  {
    noConnection: {
      title: 'No connection',
      message: 'Controls return when you’re online',
    },
    applianceOffline: {
      title: 'Your washer is offline',
      message: 'It reconnects by itself',
    },
  };

type Props = ActionCardProps & { offlineCause: OfflineCause | null };

/** While offline, the cause replaces the state's text and the action stays visible but disabled. */
export function MainActionCard({ offlineCause, ...cardProps }: Props) {
  if (!offlineCause) return <ActionCard {...cardProps} />;
  const { action } = cardProps;
  return (
    <ActionCard
      tone="neutral"
      {...OFFLINE_TEXTS[offlineCause]}
      action={action && { ...action, disabled: true }}
    />
  );
}
