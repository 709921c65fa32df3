import { useNavigation } from '@react-navigation/native';

import { Badge, type IconName, ListGroup, ListRow } from '../../components/ui';
import { useForecast } from '../../queries/weather';
import {
  useWeatherLocation,
  type WeatherLocation,
} from '../../queries/weatherLocation';
import { useNow } from '../../utils/useNow';
import {
  type DryingRating,
  getDryingVerdict,
  getNextDryingDay,
  isDryingHour,
} from '../weather/dryingVerdict';
import { splitForecastDays } from '../weather/forecastDays';
import { formatTemperature, RATING_STYLES } from '../weather/weatherLabels';

interface StripProps {
  title?: string;
  subtitle: string;
  rating?: Exclude<DryingRating, 'unknown'>;
}

const RATING_SUMMARIES = {
  good: { advice: 'Dry outside', icon: 'sunny-outline' },
  fair: { advice: 'Fair drying', icon: 'partly-sunny-outline' },
  indoor: { advice: 'Dry indoors', icon: 'rainy-outline' },
} satisfies Record<string, { advice: string; icon: IconName }>;

function Strip({ title = 'Drying weather', subtitle, rating }: StripProps) {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={RATING_SUMMARIES[rating ?? 'fair'].icon}
        title={title}
        subtitle={subtitle}
        trailing={
          rating && (
            <Badge
              label={RATING_STYLES[rating].label}
              tone={RATING_STYLES[rating].tone}
            />
          )
        }
        onPress={() => navigation.navigate('Weather')}
      />
    </ListGroup>
  );
}

function ForecastStrip({ location }: { location: WeatherLocation }) {
  const { data: forecast, isFetching } = useForecast(location);
  const now = useNow();
  const days = forecast && splitForecastDays(forecast.hours, now);
  if (!days)
    return (
      <Strip
        subtitle={
          isFetching ? 'Checking the forecast…' : 'No forecast right now'
        }
      />
    );

  const dayName = getNextDryingDay(days);
  const verdict = getDryingVerdict(days[dayName]);
  if (verdict.rating === 'unknown')
    return <Strip subtitle={`The forecast for ${dayName} is incomplete`} />;

  const temperatures = days[dayName]
    .filter(isDryingHour)
    .flatMap(hour => hour.tempC ?? []);
  const maxTempC = temperatures.length > 0 ? Math.max(...temperatures) : null;
  return (
    <Strip
      title={`${RATING_SUMMARIES[verdict.rating].advice} ${dayName}`}
      subtitle={`${formatTemperature(maxTempC)} · ${verdict.maxPrecipProb}% chance of rain`}
      rating={verdict.rating}
    />
  );
}

/** Uses the remembered location only; the Weather screen is what asks for one. */
export function WeatherStrip() {
  const location = useWeatherLocation();
  return location ? (
    <ForecastStrip location={location} />
  ) : (
    <Strip subtitle="See when laundry can go outside" />
  );
}
