import { min } from 'date-fns';
import type { StatusRecord } from './record.ts';
import type { TimedReport } from './reportTime.ts';
import { tankSchema } from './schemas.ts';
import type { Transition } from './transitions.ts';

function hasEnteredError(
  { lastKnownState, tracking }: StatusRecord,
  report: TimedReport,
): boolean {
  const hasOtherCode =
    report.errorCode !== null &&
    tracking.errorCode !== null &&
    report.errorCode !== tracking.errorCode;
  return (
    report.state === 'error' && (lastKnownState !== 'error' || hasOtherCode)
  );
}

/** Finds the transitions that follow from the report alone, without its run or its commands. */
export function detectTransitions(
  previous: StatusRecord,
  report: TimedReport,
): Transition[] {
  const { tracking } = previous;
  const { takenAt: occurredAt, errorCode, lostReservation } = report;
  const transitions: Transition[] = [];

  if (hasEnteredError(previous, report)) {
    transitions.push({ type: 'errorEntered', errorCode, occurredAt });
  }
  if (
    lostReservation &&
    lostReservation.lostAt !== tracking.reservationLostAt
  ) {
    const { reason, lostAt } = lostReservation;
    transitions.push({
      type: 'reservationLost',
      reason,
      occurredAt: report.hasWrongClock ? occurredAt : min([lostAt, occurredAt]),
    });
  }
  for (const tank of tankSchema.options) {
    const level = report.tankLevels[tank];
    if (level !== null && level !== tracking.tankLevels[tank]) {
      transitions.push({ type: 'tankLevelChanged', tank, level, occurredAt });
    }
  }
  return transitions;
}
