import { z } from 'zod';
import {
  courseSchema,
  familySchema,
  modelSchema,
  optionAmountSchema,
} from './schemas.ts';

const courseSetSchema = z.enum(['topLoadPlus']);

/** Format of a file in catalog/models. */
export const modelDefinitionSchema = z
  .strictObject({
    ...modelSchema.omit({ reservableCourseIds: true }).shape,
    maxReserveHours: modelSchema.shape.maxReserveHours.default(24),
    maxTemperatureC: optionAmountSchema,
    courseSets: z.array(courseSetSchema).default([]),
  })
  .refine(
    model =>
      model.features.includes('autoDose') === (model.doseLimits !== null),
    'doseLimits must be set if and only if features includes autoDose',
  )
  .refine(
    ({ doseLimits }) => !doseLimits || doseLimits.minMl <= doseLimits.maxMl,
    'doseLimits.minMl must not exceed doseLimits.maxMl',
  );

const extraMinutesSchema = z.record(z.string(), z.int()).default({});

const timingSchema = z.strictObject({
  washMinutes: z.int().min(0),
  minutesPerRinse: z.int().min(0),
  extraMinutesByTemperature: extraMinutesSchema,
  extraMinutesByWaterLevel: extraMinutesSchema,
});

function containsKeys(values: unknown[] = [], record: object): boolean {
  return Object.keys(record).every(key => values.map(String).includes(key));
}

/** Format of a file in catalog/courses. */
export const courseDefinitionSchema = z
  .strictObject({
    ...courseSchema.omit({ defaultMinutes: true, phases: true }).shape,
    sortOrder: z.int(),
    families: z.array(familySchema).min(1).default(familySchema.options),
    courseSet: courseSetSchema.optional(),
    timing: timingSchema,
  })
  .refine(
    ({ options }) =>
      Object.values(options).every(range =>
        range.values.some(value => value === range.default),
      ),
    'the default of each option must be one of its values',
  )
  .refine(
    ({ options, timing }) =>
      containsKeys(
        options.temperatureC?.values,
        timing.extraMinutesByTemperature,
      ) &&
      containsKeys(options.waterLevel?.values, timing.extraMinutesByWaterLevel),
    'each key of timing.extraMinutesBy* must be a value of its option',
  )
  .refine(
    ({ options, timing }) => timing.washMinutes === 0 || options.temperatureC,
    'options.temperatureC is required when timing.washMinutes is above 0',
  )
  .refine(
    ({ care, options }) =>
      !care || Boolean(care.tumbleHeat) === Boolean(options.dryMinutes),
    'care.tumbleHeat must be set if and only if options.dryMinutes is',
  )
  .refine(
    ({ care, itemTags }) =>
      !care?.unsafeItemTags.some(tag => itemTags.includes(tag)),
    'itemTags and care.unsafeItemTags must be disjoint',
  );

export type ModelDefinition = z.infer<typeof modelDefinitionSchema>;
export type CourseDefinition = z.infer<typeof courseDefinitionSchema>;
export type CourseTiming = z.infer<typeof timingSchema>;
