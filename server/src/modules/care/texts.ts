import { format, parseISO } from 'date-fns';
import type { NotificationText } from '../notifications/texts.ts';
import type { CarePart } from './schemas.ts';

const PART_NAMES: Record<CarePart, string> = {
  tub: 'tub',
  drainFilter: 'drain filter',
};

export function describeDueCare(
  {
    nickname,
    part,
    nextDueAt,
  }: { nickname: string; part: CarePart; nextDueAt: string },
  today: string,
): NotificationText {
  const dueText =
    nextDueAt === today
      ? 'It’s due today.'
      : `It was due on ${format(parseISO(nextDueAt), 'MMM d')}.`;
  return {
    title: `${nickname}: clean the ${PART_NAMES[part]}`,
    body: `${dueText} Tap for the steps.`,
  };
}
