import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppliances } from '../queries/appliances';

/** Opens Register Appliance once per launch, if the server's first list of appliances is empty. */
export function useRegistrationPrompt(): void {
  const navigation = useNavigation();
  const { data: appliances, isFetchedAfterMount, isSuccess } = useAppliances();
  const hasDecided = useRef(false);

  useEffect(() => {
    if (hasDecided.current || !isFetchedAfterMount || !isSuccess) return;
    hasDecided.current = true;
    // A link may already have opened another screen.
    if (appliances.length === 0 && navigation.isFocused())
      navigation.navigate('RegisterAppliance');
  }, [appliances, isFetchedAfterMount, isSuccess, navigation]);
}
