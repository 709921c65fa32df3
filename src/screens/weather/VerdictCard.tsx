import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Icon,
  TextIcon,
  useIsCompactLayout,
} from '../../components/ui';
import { useSelectedAppliance } from '../../queries/appliances';
import { spacing, toneColorNames } from '../../theme';
import { hasFeature } from '../../utils/hasFeature';
import { getDryingVerdict, getNextDryingDay } from './dryingVerdict';
import type { DayName, ForecastDays } from './forecastDays';
import { PlanWashButton } from './PlanWashButton';
import {
  formatVerdictReason,
  getDryingAdvice,
  RATING_STYLES,
} from './weatherLabels';

/** A sunny green card would invite hanging laundry out after the drying hours. */
const TOO_LATE_STYLE = { icon: 'time-outline', tone: 'neutral' } as const;

interface Props {
  days: ForecastDays;
  dayName: DayName;
  onShowTomorrow: () => void;
}

export function VerdictCard({ days, dayName, onShowTomorrow }: Props) {
  const { appliance } = useSelectedAppliance();
  const isCompact = useIsCompactLayout();
  const hours = days[dayName];
  const verdict = getDryingVerdict(hours);
  const reason = formatVerdictReason(verdict);

  const isOver = dayName === 'today' && getNextDryingDay(days) === 'tomorrow';
  const isDryingOutdoors =
    verdict.rating === 'good' || verdict.rating === 'fair';
  const isTooLate = isOver && isDryingOutdoors;
  const { label, icon, tone } = {
    ...RATING_STYLES[verdict.rating],
    ...(isTooLate && TOO_LATE_STYLE),
  };
  const color = toneColorNames[tone].foreground;
  const canPlan =
    appliance &&
    verdict.rating !== 'unknown' &&
    hasFeature(appliance, dayName === 'today' ? 'remoteStart' : 'reserve');

  return (
    <Card tone={tone}>
      <View accessible style={styles.summary}>
        {!isCompact && <Icon name={icon} size={44} color={color} />}
        <View style={styles.texts}>
          <View style={styles.heading}>
            {isCompact && <TextIcon name={icon} size={26} color={color} />}
            <AppText variant="title" color={color} style={styles.texts}>
              {label}
            </AppText>
          </View>
          <AppText variant="bodyMedium" color={color}>
            {isTooLate
              ? 'Today’s drying hours are over.'
              : getDryingAdvice(verdict, hours)}
          </AppText>
          {reason && (
            <AppText variant="secondary" color={color}>
              {reason}
            </AppText>
          )}
        </View>
      </View>
      {isTooLate && <Button label="See tomorrow" onPress={onShowTomorrow} />}
      {!isTooLate && canPlan && (
        <PlanWashButton
          key={dayName}
          appliance={appliance}
          rating={verdict.rating}
          dayName={dayName}
          hours={hours}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
