import { useNavigation } from '@react-navigation/native';
import type { ApplianceState, ApplianceStatus } from '../../api/generated';
import { InstructionList } from '../../components/InstructionList';
import { Note, SectionTitle } from '../../components/ui';

const STEPS = [
  'Check that the washer is plugged in and has power.',
  'Check that your home Wi-Fi is working.',
  'New router or password? Change the washer’s Wi-Fi.',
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
    <>
      {note && <Note>{note}</Note>}
      <SectionTitle
        title="Get it back online"
        actionLabel="Change Wi-Fi"
        onAction={() => navigation.navigate('ChangeWifi', { applianceId })}
      />
      <InstructionList instructions={STEPS} />
    </>
  );
}
