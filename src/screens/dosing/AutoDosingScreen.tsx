import { QueryView, Screen } from '../../components/ui';
import { useApplianceLabel } from '../../queries/applianceLabel';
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
  const applianceLabel = useApplianceLabel(id);
  const query = combineQueries({
    status: useApplianceStatus(id),
    brands: useBrands(),
  });

  if (query.data && model.doseLimits) {
    return (
      <DosingForm
        title={TITLE}
        subtitle={applianceLabel}
        limits={model.doseLimits}
        {...query.data}
      />
    );
  }
  return (
    <Screen title={TITLE} subtitle={applianceLabel}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
