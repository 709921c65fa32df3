import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CareReminder } from '../../api/generated';
import {
  Button,
  Chip,
  ChipGroup,
  FormTextField,
  Sheet,
} from '../../components/ui';
import { addDaysToDate, formatCareDate, formatDayCount } from './careDates';
import { CARE_PARTS } from './careParts';

interface Props {
  reminder: CareReminder;
  today: string;
  onSave: (intervalDays: number) => void;
  onClose: () => void;
}

const RANGE_ERROR = 'Enter a whole number of days from 1 to 90.';

const formSchema = z.object({
  intervalDays: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d+( ?days?)?$/i, RANGE_ERROR)
    .transform(text => parseInt(text, 10))
    .refine(dayCount => dayCount >= 1 && dayCount <= 90, RANGE_ERROR),
});

export function IntervalSheet({ reminder, today, onSave, onClose }: Props) {
  const { name, suggestedIntervals } = CARE_PARTS[reminder.part];
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { intervalDays: String(reminder.intervalDays) },
  });
  const intervalDays = formSchema.safeParse(useWatch({ control })).data
    ?.intervalDays;
  const nextDueAt =
    intervalDays && addDaysToDate(reminder.lastCleanedAt, intervalDays);
  const submitInterval = handleSubmit(values => onSave(values.intervalDays));

  return (
    <Sheet
      visible
      title={`${name} reminder`}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitInterval} />}
    >
      <ChipGroup label="Suggested intervals">
        {suggestedIntervals.map(dayCount => (
          <Chip
            key={dayCount}
            label={formatDayCount(dayCount)}
            selected={dayCount === intervalDays}
            onPress={() =>
              setValue('intervalDays', String(dayCount), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="intervalDays"
        label="Days between cleanings"
        hint={
          nextDueAt
            ? `Next due: ${formatCareDate(nextDueAt, today)}`
            : 'From 1 to 90 days'
        }
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => submitInterval()}
      />
    </Sheet>
  );
}
