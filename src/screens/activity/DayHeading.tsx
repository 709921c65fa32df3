import { format } from 'date-fns';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui';
import { spacing } from '../../theme';
import { capitalize, formatDate, formatDay } from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';

/** "Today", "Yesterday" or "Friday, Jan 8". Changes at midnight, since a tab stays mounted. */
export function DayHeading({ day }: { day: string }) {
  const now = useNow();
  const dayName = formatDay(day, now);
  const isDate = dayName === formatDate(day, now);
  return (
    <AppText
      variant="label"
      color="textSecondary"
      role="heading"
      style={styles.heading}
    >
      {isDate ? `${format(day, 'EEEE')}, ${dayName}` : capitalize(dayName)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
