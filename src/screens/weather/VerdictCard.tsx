import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Icon,
  useIsCompactLayout,
} from '../../components/ui';
import { useSelectedAppliance } from '../../queries/appliances';
import { spacing, toneColorNames } from '../../theme';
import { hasFeature } from '../../utils/hasFeature';
import { getDryingVerdict, getNextDryingDay } from './dryingVerdict';
import type { DayName, ForecastDays } from './forecastDays';
import { PlanWashButton } from './PlanWashButton';
import { describeVerdict, RATING_STYLES } from './weatherLabels';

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
  const { label, icon, tone } = RATING_STYLES[verdict.rating];
  const color = toneColorNames[tone].foreground;

  const isOver = dayName === 'today' && getNextDryingDay(days) === 'tomorrow';
  const isDryingOutdoors =
    verdict.rating === 'good' || verdict.rating === 'fair';
  const isTooLate = isOver && isDryingOutdoors;
  const canPlan =
    appliance &&
    verdict.rating !== 'unknown' &&
    hasFeature(appliance, dayName === 'today' ? 'remoteStart' : 'reserve');

  return (
    <Card tone={tone}>
      <View accessible style={[styles.summary, isCompact && styles.stacked]}>
        <Icon name={icon} size={44} color={color} />
        <View style={!isCompact && styles.texts}>
          <AppText variant="title" color={color}>
            {label}
          </AppText>
          <AppText color={color}>
            {isTooLate
              ? 'Today’s drying hours are over.'
              : describeVerdict(verdict, hours)}
          </AppText>
        </View>
      </View>
      {isTooLate && (
        <Button
          label="See tomorrow"
          variant={verdict.rating === 'good' ? 'success' : 'primary'}
          onPress={onShowTomorrow}
        />
      )}
      {!isTooLate && canPlan && (
        <PlanWashButton
          key={dayName}
          appliance={appliance}
          rating={verdict.rating}
          hours={hours}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  texts: { flex: 1 },
});
