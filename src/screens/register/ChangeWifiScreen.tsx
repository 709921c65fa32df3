import { useToast } from '../../components/ui';
import type { RootStackScreenProps } from '../../types/navigation';
import { PairingSteps } from './PairingSteps';

export function ChangeWifiScreen({
  navigation,
  route,
}: RootStackScreenProps<'ChangeWifi'>) {
  const showToast = useToast();

  function handlePaired() {
    showToast('Your washer is on the new Wi-Fi');
    navigation.goBack();
  }

  return (
    <PairingSteps
      position={{ title: 'Change Wi-Fi', stepNumber: 1, stepCount: 2 }}
      expectedApplianceId={route.params.applianceId}
      onPaired={handlePaired}
      onExit={navigation.goBack}
    />
  );
}
