import { getErrorCodeMessage } from '../api/errors';
import type { CommandType } from '../api/generated';

/** Reasons after which the appliance may have executed the command anyway. */
const UNCERTAIN_MESSAGES: Record<string, string> = {
  timedOut:
    'Your washer didn’t answer in time. Nothing will be sent later. Check its status before you try again.',
  unconfirmed:
    'We lost touch with your washer, but it may have received the request. Check its status before you try again.',
};

const REJECTION_MESSAGES: Record<string, string> = {
  commandPending:
    'Your washer was busy with another request. Please try again.',
  expired:
    'The request reached your washer too late, so it was ignored. Please try again.',
  invalidPayload:
    'Your washer didn’t accept these settings. Try different ones.',
  notReceived: 'The request never reached your washer.',
  rejected:
    'Your washer turned down the request. Check its panel and try again.',
};

const INVALID_STATE_MESSAGES: Partial<Record<CommandType, string>> = {
  start: 'Your washer isn’t ready for a new wash. Check its status.',
  reserve: 'Your washer isn’t ready for a new wash. Check its status.',
  changeReserve:
    'It’s too late to change this. The wash has started or the reservation is gone.',
  cancelReserve:
    'It’s too late to cancel. The wash has started or the reservation is gone.',
  pause: 'Your washer isn’t running anymore.',
  resume: 'Your washer isn’t paused anymore.',
  stop: 'This wash has already ended.',
};

const REFUSAL_CONSEQUENCES: Partial<Record<CommandType, string>> = {
  changeReserve: 'The reservation keeps its old time.',
  cancelReserve: 'The wash will still start as reserved.',
};

const COMMAND_NAMES: Record<CommandType, string> = {
  start: 'Remote start',
  reserve: 'Reservation',
  changeReserve: 'Reservation change',
  cancelReserve: 'Cancellation',
  download: 'Course download',
  doseSettings: 'Dosing change',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
};

/** Names the command, for a failure that is shown away from the screen that sent it. */
export function getCommandFailureTitle(
  type: CommandType,
  reason: string,
): string {
  return `${COMMAND_NAMES[type]} ${reason in UNCERTAIN_MESSAGES ? 'not confirmed' : 'failed'}`;
}

/** `reason` is an API error code, an appliance's rejection reason or a key of the tables above. */
export function getCommandFailureMessage(
  type: CommandType,
  reason: string,
): string {
  if (reason === 'invalidState')
    return INVALID_STATE_MESSAGES[type] ?? getErrorCodeMessage(reason);

  const uncertainMessage = UNCERTAIN_MESSAGES[reason];
  if (uncertainMessage) {
    return type === 'cancelReserve'
      ? `${uncertainMessage} The wash may still start.`
      : uncertainMessage;
  }

  const message = REJECTION_MESSAGES[reason] ?? getErrorCodeMessage(reason);
  const consequence = REFUSAL_CONSEQUENCES[type];
  return consequence ? `${message} ${consequence}` : message;
}
