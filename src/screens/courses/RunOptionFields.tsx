import { type Control, Controller } from 'react-hook-form';
import type { ApplianceStatus, Course, RunOptions } from '../../api/generated';
import {
  AppText,
  ControlRow,
  ListGroup,
  ListRow,
  SegmentedControl,
  Stepper,
  ToggleRow,
} from '../../components/ui';
import { capitalize } from '../../utils/formatTime';
import {
  formatPhaseMinutes,
  formatWashTemperature,
  formatWaterLevel,
} from '../../utils/runOptionLabels';
import { getTemperatureUnit } from '../../utils/temperature';

type Props = {
  course: Course;
  control: Control<RunOptions>;
  doses: ApplianceStatus['doses'] | undefined;
  disabled: boolean;
};

type ChoiceProps<Value> = {
  label: string;
  values: Value[];
  value: Value | undefined;
  formatValue: (value: Value) => string;
  getHint?: (value: Value) => string | null;
  onChange: (value: Value) => void;
  disabled: boolean;
  hasStepper: boolean;
};

function OptionChoice<Value extends string | number>({
  label,
  values,
  value,
  formatValue,
  getHint,
  onChange,
  disabled,
  hasStepper,
}: ChoiceProps<Value>) {
  if (value === undefined) return null;
  const hint = getHint?.(value);
  if (values.length === 1)
    return <ListRow title={label} subtitle={hint} value={formatValue(value)} />;

  if (hasStepper) {
    const index = values.indexOf(value);
    return (
      <Stepper
        label={label}
        valueText={formatValue(value)}
        canDecrement={!disabled && index > 0}
        canIncrement={!disabled && index < values.length - 1}
        onDecrement={() => onChange(values[index - 1] ?? value)}
        onIncrement={() => onChange(values[index + 1] ?? value)}
      />
    );
  }
  return (
    <ControlRow label={label}>
      <SegmentedControl
        label={label}
        options={values.map(option => ({
          value: option,
          label: formatValue(option),
        }))}
        value={value}
        onChange={onChange}
        disabled={disabled}
      />
      {hint && <AppText variant="secondary">{hint}</AppText>}
    </ControlRow>
  );
}

function getCelsiusHint(temperatureC: number): string | null {
  return getTemperatureUnit() === '°F'
    ? `That’s ${temperatureC}°C on a care label.`
    : null;
}

const AMOUNT_FIELDS = [
  {
    name: 'temperatureC',
    label: 'Temperature',
    formatValue: formatWashTemperature,
    getHint: getCelsiusHint,
    hasStepper: false,
  },
  {
    name: 'rinseCount',
    label: 'Rinses',
    formatValue: String,
    hasStepper: false,
  },
  {
    name: 'spinMinutes',
    label: 'Spin',
    formatValue: formatPhaseMinutes,
    hasStepper: true,
  },
  {
    name: 'dryMinutes',
    label: 'Drying',
    formatValue: formatPhaseMinutes,
    hasStepper: true,
  },
] as const;

function describeDosing(isOn: boolean, doses: Props['doses']): string {
  if (!isOn) return 'Add detergent by hand';
  const amounts = [
    doses?.detergent && `detergent ${doses.detergent.mlPerLoad} ml`,
    doses?.softener && `softener ${doses.softener.mlPerLoad} ml`,
  ].filter(Boolean);
  return capitalize(amounts.join(' · ')) || 'From the washer’s tanks';
}

export function RunOptionFields({ course, control, doses, disabled }: Props) {
  const { waterLevel, autoDose } = course.options;
  if (Object.keys(course.options).length === 0) return null;

  return (
    <ListGroup>
      {waterLevel && (
        <Controller
          control={control}
          name="waterLevel"
          render={({ field }) => (
            <OptionChoice
              label="Water level"
              values={waterLevel.values}
              value={field.value}
              formatValue={formatWaterLevel}
              onChange={field.onChange}
              disabled={disabled}
              hasStepper={false}
            />
          )}
        />
      )}
      {AMOUNT_FIELDS.map(({ name, ...choiceProps }) => {
        const range = course.options[name];
        if (!range) return null;
        return (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <OptionChoice<number>
                values={range.values}
                value={field.value}
                onChange={field.onChange}
                disabled={disabled}
                {...choiceProps}
              />
            )}
          />
        );
      })}
      {autoDose && (
        <Controller
          control={control}
          name="autoDose"
          render={({ field: { value = false, onChange } }) => (
            <ToggleRow
              title="Automatic dosing"
              subtitle={describeDosing(value, doses)}
              value={value}
              onValueChange={onChange}
              disabled={disabled || autoDose.values.length === 1}
            />
          )}
        />
      )}
    </ListGroup>
  );
}
