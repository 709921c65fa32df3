import { StyleSheet, View } from 'react-native';

import { AppText, Badge, ListRow, ProgressBar } from '../../components/ui';
import { spacing } from '../../theme';
import { capitalize } from '../../utils/formatTime';
import { formatCareDate, formatDayCount } from './careDates';
import { CARE_PARTS } from './careParts';
import type { CareReminderView } from './useCareReminders';

interface Props {
  reminder: CareReminderView;
  today: string;
}

function describeTimeLeft(daysUntilDue: number): string {
  if (daysUntilDue === 0) return 'Time to clean it';
  return daysUntilDue > 0
    ? `${formatDayCount(daysUntilDue)} to go`
    : `${formatDayCount(-daysUntilDue)} overdue`;
}

export function CareSummary({ reminder, today }: Props) {
  const { name, icon } = CARE_PARTS[reminder.part];
  const { daysUntilDue, intervalDays } = reminder;
  const isDue = daysUntilDue <= 0;
  const formatDate = (date: string) => capitalize(formatCareDate(date, today));
  const lastCleanedText = reminder.isCleaningAssumed
    ? 'Not yet'
    : formatDate(reminder.lastCleanedAt);
  const dates = [
    { label: 'Last cleaned', text: lastCleanedText, align: 'left' },
    {
      label: daysUntilDue < 0 ? 'Was due' : 'Next due',
      text: formatDate(reminder.nextDueAt),
      align: 'right',
    },
  ] as const;

  return (
    <View style={styles.summary}>
      <ListRow
        icon={icon}
        iconTone={isDue ? 'warning' : 'primary'}
        title={name}
        subtitle={describeTimeLeft(daysUntilDue)}
        trailing={isDue && <Badge label="Due" tone="warning" />}
      />
      <ProgressBar
        label={`Progress toward the ${name.toLowerCase()}’s next cleaning`}
        progress={1 - daysUntilDue / intervalDays}
        tone={isDue ? 'warning' : 'primary'}
      />
      <View style={styles.dates}>
        {dates.map(({ label, text, align }) => (
          <View key={label} accessible style={styles.date}>
            <AppText variant="caption" align={align}>
              {label}
            </AppText>
            <AppText variant="bodyStrong" align={align}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  dates: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  date: { flex: 1 },
});
