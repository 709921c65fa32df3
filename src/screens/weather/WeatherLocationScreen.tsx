import { Screen } from '../../components/ui';
import type { RootStackScreenProps } from '../../types/navigation';
import { LocationPicker } from './LocationPicker';

export function WeatherLocationScreen({
  navigation,
}: RootStackScreenProps<'WeatherLocation'>) {
  return (
    <Screen title="Weather location">
      <LocationPicker onSelected={navigation.goBack} />
    </Screen>
  );
}
