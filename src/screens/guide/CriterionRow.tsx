import { useState } from 'react';
import {
  Chip,
  ChipGroup,
  ListRow,
  Sheet,
  type IconName,
} from '../../components/ui';

interface Props<Value extends string> {
  title: string;
  icon: IconName;
  question: string;
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

const ANY_LABEL = 'Any';

export function CriterionRow<Value extends string>({
  title,
  icon,
  question,
  labels,
  value,
  onChange,
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const choices = [undefined, ...(Object.keys(labels) as Value[])];
  const getLabel = (choice: Value | undefined) =>
    choice ? labels[choice] : ANY_LABEL;

  function selectValue(choice: Value | undefined) {
    setIsOpen(false);
    onChange(choice);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={getLabel(value)}
        aria-label={`${title}: ${getLabel(value)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={question} onClose={() => setIsOpen(false)}>
        <ChipGroup label={title}>
          {choices.map(choice => (
            <Chip
              key={getLabel(choice)}
              label={getLabel(choice)}
              selected={choice === value}
              onPress={() => selectValue(choice)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
