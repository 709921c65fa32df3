import type { ApplianceState } from '../../api/generated';
import { EmptyState } from '../../components/ui';

type Props = { state: ApplianceState | null; onGoHome: () => void };

/** The reservation ended while its screen was open, or before a link opened it. */
export function NoReservation({ state, onGoHome }: Props) {
  const hasStarted = state === 'running' || state === 'paused';
  return (
    <EmptyState
      illustration={hasStarted ? 'remoteStart' : 'reserveFinish'}
      title={hasStarted ? 'Your wash has started' : 'Nothing is reserved'}
      message={
        hasStarted
          ? 'It’s too late to change or cancel it, but you can follow it on Home.'
          : 'A reservation ends when its wash runs, when someone cancels it, or when the door is opened.'
      }
      actionLabel="Go to Home"
      onAction={onGoHome}
    />
  );
}
