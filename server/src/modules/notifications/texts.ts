import { TUB_CLEAN_COURSE_ID } from '../catalog/courseIds.ts';
import { formatInstant } from './formatInstant.ts';
import type { BodyTime } from './schemas.ts';

export interface NotificationText {
  title: string;
  body: string;
  bodyTime?: BodyTime;
}

const ERROR_ADVICE = new Map([
  [
    'E01',
    'Water isn’t draining. Check the drain hose and clean the drain filter.',
  ],
  ['E02', 'No water is coming in. Open the faucet and check the supply hose.'],
  ['E03', 'The load is unbalanced. Spread the laundry out and start again.'],
  [
    'E04',
    'The door won’t lock. Check for trapped laundry and close it firmly.',
  ],
  [
    'E05',
    'There’s too much foam. Wait 30 minutes, then run a short course without detergent.',
  ],
  ['E06', 'The drain filter is blocked. Let the water cool, then clean it.'],
  ['E07', 'The lint filter is full. Clear it to go on drying.'],
  ['E08', 'It found a water leak or overflow. Close the faucet now.'],
  ['E09', 'The heater isn’t working. Unplug the washer for 10 minutes.'],
  [
    'E10',
    'The drum can’t turn. Take some laundry out and let the washer rest.',
  ],
  ['E11', 'The water is frozen. Warm the room and the hoses.'],
  ['E12', 'Dosing is blocked. Take out the tanks and rinse them.'],
]);
const UNKNOWN_ERROR_ADVICE =
  'It’s showing an error. Read the message on its panel.';

const RESERVATION_LOSS_CAUSES = new Map([
  ['doorOpened', 'The door was opened'],
  ['powerCut', 'The power was out at the start time'],
  ['cancelledAtPanel', 'Someone canceled it on the washer'],
]);
const UNKNOWN_LOSS_CAUSE = 'The washer dropped the reservation';

const ACCESS_LOSS_CAUSES = {
  removed: 'The owner removed you',
  unregistered: 'The owner unregistered it',
  factoryReset: 'Someone did a factory reset',
};
export type AccessLossCause = keyof typeof ACCESS_LOSS_CAUSES;

export function describeFinishedRun(
  nickname: string,
  course: { id: string; name: string } | undefined,
): NotificationText {
  const nextStep =
    course?.id === TUB_CLEAN_COURSE_ID
      ? 'Leave the door open so the tub can dry.'
      : 'Time to unload.';
  return {
    title: `${nickname} has finished`,
    body: `The ${course ? `${course.name} course` : 'wash'} is done. ${nextStep}`,
  };
}

export function describeError(
  nickname: string,
  errorCode: string | null,
): NotificationText {
  return {
    title: `${nickname} needs attention`,
    body: ERROR_ADVICE.get(errorCode ?? '') ?? UNKNOWN_ERROR_ADVICE,
  };
}

export function describeMissedError(nickname: string): NotificationText {
  return {
    title: `${nickname} didn’t finish`,
    body: 'An error stopped the wash early. Check the laundry and run it again if needed.',
  };
}

export function describeLostReservation(
  nickname: string,
  reason: string | null,
): NotificationText {
  const cause = RESERVATION_LOSS_CAUSES.get(reason ?? '') ?? UNKNOWN_LOSS_CAUSE;
  return {
    title: `${nickname} lost its reservation`,
    body: `${cause}, so the wash won’t start. Close the door, enable remote operation and reserve again.`,
  };
}

export function describeCanceledReservation(
  nickname: string,
  memberName: string,
): NotificationText {
  return {
    title: `Reservation canceled on ${nickname}`,
    body: `${memberName} canceled your reservation, so the wash won’t start. Reserve again if you still need it.`,
  };
}

export function describeMovedReservation(
  { nickname, timeZone }: { nickname: string; timeZone: string },
  memberName: string,
  finishAt: Date,
): NotificationText {
  const text = formatInstant(finishAt, timeZone);
  return {
    title: `Reservation changed on ${nickname}`,
    body: `${memberName} moved the finish to ${text}. Change it back if that doesn’t suit you.`,
    bodyTime: { text, instant: finishAt.toISOString(), timeZone },
  };
}

export function describeOutage(
  nickname: string,
  isReserved: boolean,
): NotificationText {
  const consequence = isReserved
    ? 'It went offline with a wash reserved, which still starts if it has power.'
    : 'It went offline during a wash, so we can’t tell you when it finishes.';
  return {
    title: `${nickname} is offline`,
    body: `${consequence} Check its power and your Wi-Fi.`,
  };
}

export function describeUnloadReminder(nickname: string): NotificationText {
  return {
    title: `Laundry is waiting in ${nickname}`,
    body: 'The wash is done and the door hasn’t been opened. Take it out before it creases.',
  };
}

export function describeFactoryReset(nickname: string): NotificationText {
  return {
    title: `${nickname} was reset`,
    body: 'Someone did a factory reset on the washer, so it was removed from your account. If it’s still yours, register it again.',
  };
}

export function describeLostAccess(
  nickname: string,
  cause: AccessLossCause,
): NotificationText {
  return {
    title: `${nickname} is no longer shared with you`,
    body: `${ACCESS_LOSS_CAUSES[cause]}, so you won’t get its notices. To rejoin, ask for a new invitation.`,
  };
}
