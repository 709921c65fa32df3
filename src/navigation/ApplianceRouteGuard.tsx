import {
  CommonActions,
  type Route,
  useNavigation,
} from '@react-navigation/native';
import { Fragment, type ReactNode, useEffect, useState } from 'react';

import { Screen, SkeletonList } from '../components/ui';
import { useAppliances } from '../queries/appliances';

type Props = { route: Route<string, object | undefined>; children: ReactNode };

function getApplianceId({ params }: Props['route']): unknown {
  return params && 'applianceId' in params ? params.applianceId : undefined;
}

/** Renders a screen while its `applianceId` is in the appliance list, and closes it otherwise. */
export function ApplianceRouteGuard({ route, children }: Props) {
  const navigation = useNavigation();
  const { data: appliances, isFetching } = useAppliances();
  const applianceId = getApplianceId(route);
  const appliance = appliances?.find(({ id }) => id === applianceId);
  const hasAppliance = appliance !== undefined;

  const [hadApplianceOnOpen] = useState(hasAppliance);
  // A link can name an appliance that only the pending response contains.
  const isLoading = !hadApplianceOnOpen && isFetching;

  useEffect(() => {
    if (hasAppliance || isLoading) return;
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        other => getApplianceId(other) !== applianceId,
      );
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }, [applianceId, hasAppliance, isLoading, navigation]);

  // A link or a notification can change `applianceId` in place, and open sheets and drafts must not follow.
  if (appliance) return <Fragment key={appliance.id}>{children}</Fragment>;
  return <Screen>{isLoading && <SkeletonList />}</Screen>;
}
