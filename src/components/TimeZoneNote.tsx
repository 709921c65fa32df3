import { Note } from './ui';
import { formatTimeZone, getPhoneZoneLabel } from '../utils/formatTime';

/** Renders only when the phone is in another zone than the appliance. */
export function TimeZoneNote({
  applianceTimeZone,
}: {
  applianceTimeZone: string;
}) {
  const phoneZoneLabel = getPhoneZoneLabel(applianceTimeZone);
  if (!phoneZoneLabel) return null;
  return (
    <Note icon="globe-outline">
      Times are in {phoneZoneLabel}. Your washer is on{' '}
      {formatTimeZone(applianceTimeZone)} time.
    </Note>
  );
}
