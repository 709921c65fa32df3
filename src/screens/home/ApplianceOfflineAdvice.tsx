import { useNavigation } from '@react-navigation/native';
import type { ApplianceState, ApplianceStatus } from '../../api/generated';
import { Button, Note } from '../../components/ui';
import { AdviceCard } from './AdviceCard';

const STEPS = [
  'Check that the washer is plugged in and has power.',
  'Check that your home Wi-Fi is working.',
  'New router or password? Connect the washer again.',
];

const STATE_NOTES: Partial<Record<ApplianceState, string>> = {
  running: 'As long as the washer has power, the wash goes on without Wi-Fi.',
  reserved:
    'As long as the washer has power, the wash will still start as reserved.',
};

export function ApplianceOfflineAdvice({
  status: { applianceId, state },
}: {
  status: ApplianceStatus;
}) {
  const navigation = useNavigation();
  const note = state && STATE_NOTES[state];
  return (
    <AdviceCard title="Get it back online" steps={STEPS}>
      {note && <Note>{note}</Note>}
      <Button
        label="Change Wi-Fi"
        icon="wifi-outline"
        variant="secondary"
        compact
        onPress={() => navigation.navigate('ChangeWifi', { applianceId })}
      />
    </AdviceCard>
  );
}
