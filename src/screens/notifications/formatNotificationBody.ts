import type { Notification } from '../../api/generated';
import {
  formatDate,
  formatTime,
  getPhoneZoneLabel,
} from '../../utils/formatTime';

/** The body with its time in the phone's zone and clock format. */
export function formatNotificationBody({
  body,
  bodyTime,
}: Pick<Notification, 'body' | 'bodyTime'>): string {
  if (!bodyTime) return body;
  const { text, instant, timeZone } = bodyTime;
  const time = `${formatDate(instant)} at ${formatTime(instant)}`;
  const zoneLabel = getPhoneZoneLabel(timeZone);
  return body.replace(text, zoneLabel ? `${time} (${zoneLabel})` : time);
}
