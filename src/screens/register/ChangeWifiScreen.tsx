import { useState } from 'react';

import type { Pairing } from '../../api/generated';
import { useToast } from '../../components/ui';
import type { RootStackScreenProps } from '../../types/navigation';
import { NicknameStep } from './NicknameStep';
import { PairingSteps } from './PairingSteps';

const TITLE = 'Change Wi-Fi';

export function ChangeWifiScreen({
  navigation,
  route,
}: RootStackScreenProps<'ChangeWifi'>) {
  const { expectedApplianceId, nickname } = route.params;
  const showToast = useToast();
  const [unregisteredPairing, setUnregisteredPairing] =
    useState<Pairing | null>(null);

  function handlePaired(pairing: Pairing) {
    if (pairing.status === 'connected') {
      setUnregisteredPairing(pairing);
    } else {
      showToast('Your washer is on the new Wi-Fi');
      navigation.goBack();
    }
  }

  function handleRegistered() {
    showToast('Your washer is ready');
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  if (!unregisteredPairing) {
    return (
      <PairingSteps
        position={{ title: TITLE, stepNumber: 1, stepCount: 2 }}
        expectedApplianceId={expectedApplianceId}
        onPaired={handlePaired}
        onExit={navigation.goBack}
      />
    );
  }
  return (
    <NicknameStep
      position={{ title: TITLE, stepNumber: 3, stepCount: 3 }}
      pairing={unregisteredPairing}
      formerNickname={nickname}
      onRegistered={handleRegistered}
      onRestart={() => setUnregisteredPairing(null)}
    />
  );
}
