import type { CarePart } from '../../api/generated';
import { InstructionList } from '../../components/InstructionList';
import { AppText, Button, Sheet } from '../../components/ui';
import { CARE_PARTS } from './careParts';

interface Props {
  part: CarePart;
  onClose: () => void;
}

export function CleaningStepsSheet({ part, onClose }: Props) {
  const { name, purpose, steps } = CARE_PARTS[part];
  return (
    <Sheet
      visible
      title={`Clean the ${name.toLowerCase()}`}
      onClose={onClose}
      footer={<Button label="Got it" variant="secondary" onPress={onClose} />}
    >
      <AppText color="textSecondary">{purpose}</AppText>
      <InstructionList instructions={steps} />
    </Sheet>
  );
}
