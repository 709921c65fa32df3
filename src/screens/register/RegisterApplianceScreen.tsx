import { useState } from 'react';

import type { Model, Pairing } from '../../api/generated';
import { useToast } from '../../components/ui';
import { useSelectedAppliance } from '../../queries/appliances';
import type { RootStackScreenProps } from '../../types/navigation';
import { ModelStep } from './ModelStep';
import { NicknameStep } from './NicknameStep';
import { PairingSteps } from './PairingSteps';

const getPosition = (stepNumber: number) => ({
  title: 'Register your washer',
  stepNumber,
  stepCount: 4,
});

export function RegisterApplianceScreen({
  navigation,
}: RootStackScreenProps<'RegisterAppliance'>) {
  const showToast = useToast();
  const { selectAppliance } = useSelectedAppliance();
  const [model, setModel] = useState<Model | null>(null);
  const [pairing, setPairing] = useState<Pairing | null>(null);

  function openHome(message: string) {
    showToast(message);
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  function handlePaired(result: Pairing) {
    if (result.status === 'reconnected' && result.applianceId) {
      selectAppliance(result.applianceId);
      openHome('You already have this washer. Its Wi-Fi is updated.');
    } else {
      setPairing(result);
    }
  }

  if (!model)
    return <ModelStep position={getPosition(1)} onSelect={setModel} />;
  if (!pairing) {
    return (
      <PairingSteps
        position={getPosition(2)}
        onPaired={handlePaired}
        onExit={() => setModel(null)}
      />
    );
  }
  return (
    <NicknameStep
      position={getPosition(4)}
      pairing={pairing}
      chosenModel={model}
      onRegistered={() => openHome('Your washer is ready')}
      onRestart={() => setPairing(null)}
    />
  );
}
