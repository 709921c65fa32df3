import type { NotificationText } from '../notifications/texts.ts';
import type { Tank } from '../status/schemas.ts';

export function describeShortage(
  nickname: string,
  tank: Tank,
  level: 'low' | 'empty',
): NotificationText {
  return level === 'low'
    ? {
        title: `${nickname}: ${tank} is low`,
        body: `Refill the ${tank} tank soon.`,
      }
    : {
        title: `${nickname}: ${tank} is empty`,
        body: `Refill the ${tank} tank before your next wash.`,
      };
}
