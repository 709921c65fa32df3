import { z } from 'zod';
import type { Course, RunOptions } from '../api/generated';

type OptionRange<Value> = { values: Value[]; default: Value };

function selectAllowedValue<Value>(
  range: OptionRange<Value> | undefined,
  requested: Value | undefined,
) {
  return range?.values.find(value => value === requested) ?? range?.default;
}

function createValueSchema<Value>(range: OptionRange<Value> | undefined) {
  return z
    .custom<Value>(input => range?.values.some(value => value === input))
    .optional();
}

/** Keeps each `requested` value that the course allows, and takes the default for the rest. */
export function resolveRunOptions(
  { options }: Course,
  requested: RunOptions = {},
): RunOptions {
  return {
    waterLevel: selectAllowedValue(options.waterLevel, requested.waterLevel),
    temperatureC: selectAllowedValue(
      options.temperatureC,
      requested.temperatureC,
    ),
    rinseCount: selectAllowedValue(options.rinseCount, requested.rinseCount),
    spinMinutes: selectAllowedValue(options.spinMinutes, requested.spinMinutes),
    dryMinutes: selectAllowedValue(options.dryMinutes, requested.dryMinutes),
    autoDose: selectAllowedValue(options.autoDose, requested.autoDose),
  };
}

export function areDefaultOptions(
  course: Course,
  options: RunOptions,
): boolean {
  return (
    JSON.stringify(resolveRunOptions(course, options)) ===
    JSON.stringify(resolveRunOptions(course))
  );
}

export function createRunOptionsSchema({ options }: Course) {
  return z.object({
    waterLevel: createValueSchema(options.waterLevel),
    temperatureC: createValueSchema(options.temperatureC),
    rinseCount: createValueSchema(options.rinseCount),
    spinMinutes: createValueSchema(options.spinMinutes),
    dryMinutes: createValueSchema(options.dryMinutes),
    autoDose: createValueSchema(options.autoDose),
  });
}
