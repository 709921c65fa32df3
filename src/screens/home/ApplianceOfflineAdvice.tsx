import { useNavigation } from '@react-navigation/native';
import type { ApplianceStatus } from '../../api/generated';
import { InstructionList } from '../../components/InstructionList';
import { Note, SectionTitle } from '../../components/ui';
import { useAppliance } from '../../queries/appliances';
import { describeUnobservedStart } from '../reservation/reservedStart';

const STEPS = [
  'Check that the washer is plugged in and has power.',
  'Check that your home Wi-Fi is working.',
  'New router or password? Change the washer’s Wi-Fi.',
];

type Props = { status: ApplianceStatus; now: Date };

function describeOutlook({ status, now }: Props): string | null {
  if (status.state === 'running')
    return 'As long as the washer has power, the wash goes on without Wi-Fi.';
  if (status.state === 'reserved') return describeUnobservedStart(status, now);
  return null;
}

export function ApplianceOfflineAdvice(props: Props) {
  const navigation = useNavigation();
  const { applianceId } = props.status;
  const { nickname } = useAppliance(applianceId);
  const note = describeOutlook(props);
  return (
    <>
      {note && <Note>{note}</Note>}
      <SectionTitle
        title="Get it back online"
        actionLabel="Change Wi-Fi"
        onAction={() =>
          navigation.navigate('ChangeWifi', {
            expectedApplianceId: applianceId,
            nickname,
          })
        }
      />
      <InstructionList instructions={STEPS} />
    </>
  );
}
