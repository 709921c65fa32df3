import { useNavigation } from '@react-navigation/native';

import { formatDayCount } from '../care/careDates';
import { CARE_PARTS } from '../care/careParts';
import {
  type CareReminderView,
  useCareReminders,
} from '../care/useCareReminders';
import { type UpkeepProps, UpkeepTile } from './UpkeepTile';

function describeReminders(reminders: CareReminderView[] | undefined) {
  if (!reminders?.length) {
    return {
      icon: 'sparkles-outline',
      title: 'Care',
      subtitle: 'Tub and filter',
    } as const;
  }
  const [dueReminder, otherDueReminder] = reminders.filter(
    reminder => reminder.daysUntilDue <= 0,
  );
  if (!dueReminder) {
    const dayCount = Math.min(
      ...reminders.map(reminder => reminder.daysUntilDue),
    );
    const subtitle = `Next in ${formatDayCount(dayCount)}`;
    return { icon: 'sparkles-outline', title: 'Care', subtitle } as const;
  }
  const { icon, name } = CARE_PARTS[dueReminder.part];
  return {
    icon,
    title: otherDueReminder ? 'Filter and tub' : name,
    subtitle: 'Time to clean',
    badge: { label: 'Due', tone: 'warning' },
  } as const;
}

export function CareTile({ appliance, layout }: UpkeepProps) {
  const navigation = useNavigation();
  const { data: reminders } = useCareReminders(appliance);
  return (
    <UpkeepTile
      layout={layout}
      destination="Care reminders"
      {...describeReminders(reminders)}
      onPress={() =>
        navigation.navigate('CareReminders', { applianceId: appliance.id })
      }
    />
  );
}
