import { differenceInMilliseconds } from 'date-fns';
import { useState } from 'react';

import { getErrorCode } from '../../api/errors';
import type { Forecast } from '../../api/generated';
import {
  AppText,
  Banner,
  EmptyState,
  Note,
  SegmentedControl,
  type SelectOption,
} from '../../components/ui';
import { FORECAST_CACHE_MS } from '../../queries/weather';
import {
  formatTimestamp,
  formatTimeZone,
  getPhoneZoneLabel,
} from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';
import { ChartCard } from './ChartCard';
import {
  FIRST_DRYING_HOUR,
  getNextDryingDay,
  LAST_DRYING_HOUR,
} from './dryingVerdict';
import { ForecastChart } from './ForecastChart';
import { type DayName, splitForecastDays } from './forecastDays';
import { ForecastSkeleton } from './ForecastSkeleton';
import { HourlyList } from './HourlyList';
import { VerdictCard } from './VerdictCard';
import { formatHour } from './weatherLabels';

interface Props {
  forecast: Forecast;
  locationName: string;
  /** Why the latest refresh failed, if it did. */
  error: Error | null;
  isRefreshing: boolean;
  onRetry: () => void;
}

const DAY_OPTIONS: SelectOption<DayName>[] = [
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
];

/** The server and the phone each keep a forecast for an hour; an older one means a failure. */
const MAX_NORMAL_AGE_MS = 2 * FORECAST_CACHE_MS;
const FIRST_MORNING_HOUR = 6;

export function ForecastView({
  forecast,
  locationName,
  error,
  isRefreshing,
  onRetry,
}: Props) {
  const now = useNow();
  const [selectedDayName, setSelectedDayName] = useState<DayName>();
  const days = splitForecastDays(forecast.hours, now);
  const fetchTime = formatTimestamp(forecast.fetchedAt, now);

  if (!days) {
    if (isRefreshing) return <ForecastSkeleton />;
    return (
      <EmptyState
        illustration="offline"
        title="This forecast is out of date"
        message={`It was last updated ${fetchTime}, and we couldn’t get a newer one.`}
        actionLabel="Retry"
        onAction={onRetry}
      />
    );
  }

  const dayName = selectedDayName ?? getNextDryingDay(days);
  const hours = days[dayName];
  const currentHour = dayName === 'today' ? days.currentHour : undefined;
  const isStale =
    error !== null ||
    differenceInMilliseconds(now, forecast.fetchedAt) > MAX_NORMAL_AGE_MS;
  const zoneNote = getPhoneZoneLabel(forecast.timeZone)
    ? ` Hours are in ${formatTimeZone(forecast.timeZone)} time.`
    : '';

  return (
    <>
      {isStale && !isRefreshing && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={
            getErrorCode(error) === 'noConnection'
              ? 'No connection'
              : 'We couldn’t update the forecast'
          }
          message={`Showing the forecast as of ${fetchTime}.`}
          actionLabel="Retry"
          actionIcon="refresh"
          onAction={onRetry}
        />
      )}
      <SegmentedControl
        label="Day"
        options={DAY_OPTIONS}
        value={dayName}
        onChange={setSelectedDayName}
      />
      <VerdictCard
        days={days}
        dayName={dayName}
        onShowTomorrow={() => setSelectedDayName('tomorrow')}
      />
      {hours.length > 0 && (
        <>
          <ChartCard title={locationName}>
            <ForecastChart hours={hours} currentHour={currentHour} />
          </ChartCard>
          <HourlyList
            key={dayName}
            hours={hours}
            firstHour={currentHour?.localHour ?? FIRST_MORNING_HOUR}
          />
        </>
      )}
      <Note>
        {`The verdict is for ${formatHour(FIRST_DRYING_HOUR)} to ${formatHour(LAST_DRYING_HOUR)}.${zoneNote} Forecast as of ${fetchTime}.`}
      </Note>
      <AppText variant="caption" align="center">
        Weather data by Open-Meteo.com · Places by GeoNames
      </AppText>
    </>
  );
}
