import {
  Note,
  OfflineBanner,
  QueryView,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useAppliance } from '../../queries/appliances';
import type { RootStackScreenProps } from '../../types/navigation';
import { formatTimeZone, getPhoneZoneLabel } from '../../utils/formatTime';
import { CareCard } from './CareCard';
import { useCareReminders } from './useCareReminders';

export function CareRemindersScreen({
  route,
}: RootStackScreenProps<'CareReminders'>) {
  const appliance = useAppliance(route.params.applianceId);
  const applianceLabel = useApplianceLabel(appliance.id);
  const { timeZone } = appliance;
  const remindersQuery = useCareReminders(appliance);

  return (
    <Screen
      title="Care reminders"
      subtitle={applianceLabel}
      onRefresh={remindersQuery.refetch}
    >
      <QueryView
        query={remindersQuery}
        skeleton={<SkeletonList rowCount={2} />}
      >
        {reminders => (
          <>
            <OfflineBanner message="You can still make changes. They’ll sync when you’re back online." />
            {reminders.map(reminder => (
              <CareCard
                key={reminder.part}
                reminder={reminder}
                today={remindersQuery.today}
              />
            ))}
            {getPhoneZoneLabel(timeZone) && (
              <Note>{`Dates follow your washer, which is on ${formatTimeZone(timeZone)} time.`}</Note>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
