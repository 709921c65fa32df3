import { QueryView, Screen } from '../../components/ui';
import { useAppliance } from '../../queries/appliances';
import { useBrands } from '../../queries/brands';
import { combineQueries } from '../../queries/combineQueries';
import { useApplianceStatus } from '../../queries/status';
import type { RootStackScreenProps } from '../../types/navigation';
import { DosingForm } from './DosingForm';

const TITLE = 'Auto-dosing';

export function AutoDosingScreen({
  route,
}: RootStackScreenProps<'AutoDosing'>) {
  const { id, model } = useAppliance(route.params.applianceId);
  const query = combineQueries({
    status: useApplianceStatus(id),
    brands: useBrands(),
  });

  if (query.data && model.doseLimits) {
    return (
      <DosingForm title={TITLE} limits={model.doseLimits} {...query.data} />
    );
  }
  return (
    <Screen title={TITLE}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
