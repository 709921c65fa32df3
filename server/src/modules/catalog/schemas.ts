import { z } from 'zod';

const featureSchema = z
  .enum([
    'remoteStart',
    'reserve',
    'runControl',
    'appCourses',
    'download',
    'cloudFinish',
    'autoDose',
    'careNotice',
    'ordering',
  ])
  .meta({ id: 'Feature' });

export const familySchema = z
  .enum(['drumDryer', 'drum', 'topDryer', 'top'])
  .meta({ id: 'Family' });

export const phaseSchema = z
  .enum(['wash', 'rinse', 'spin', 'dry'])
  .meta({ id: 'Phase' });

export const modelSchema = z
  .object({
    modelCode: z.string().min(1),
    name: z.string().min(1),
    family: familySchema,
    capacityKg: z.number().positive(),
    features: z.array(featureSchema),
    reservableCourseIds: z.array(z.string()),
    maxReserveHours: z.int().positive(),
    doseLimits: z
      .object({ minMl: z.int().positive(), maxMl: z.int().positive() })
      .nullable(),
  })
  .meta({ id: 'Model' });

const waterLevelSchema = z
  .enum(['auto', 'low', 'medium', 'high'])
  .meta({ id: 'WaterLevel' });

export const optionAmountSchema = z.int().min(0).max(1000);

export const runOptionsSchema = z
  .strictObject({
    waterLevel: waterLevelSchema,
    temperatureC: optionAmountSchema,
    rinseCount: optionAmountSchema,
    spinMinutes: optionAmountSchema,
    dryMinutes: optionAmountSchema,
    autoDose: z.boolean(),
  })
  .partial()
  .meta({
    id: 'RunOptions',
    description:
      "An omitted option takes the course's default. A value of 0 skips the phase.",
  });

function createOptionRangeSchema<Value extends z.ZodType>(value: Value) {
  return z.strictObject({ values: z.array(value).min(1), default: value });
}

const courseOptionsSchema = z
  .strictObject({
    waterLevel: createOptionRangeSchema(waterLevelSchema),
    temperatureC: createOptionRangeSchema(optionAmountSchema),
    rinseCount: createOptionRangeSchema(optionAmountSchema),
    spinMinutes: createOptionRangeSchema(optionAmountSchema),
    dryMinutes: createOptionRangeSchema(optionAmountSchema),
    autoDose: createOptionRangeSchema(z.boolean()),
  })
  .partial()
  .meta({
    id: 'CourseOptions',
    description: 'An option with a single value is fixed for the course.',
  });

const courseKindSchema = z
  .enum(['builtin', 'appOnly', 'downloadable'])
  .meta({ id: 'CourseKind' });

const courseIconSchema = z
  .enum([
    'everyday',
    'quick',
    'delicate',
    'towel',
    'bedding',
    'sport',
    'shirt',
    'baby',
    'outerwear',
    'dry',
    'indoor',
    'hygiene',
    'eco',
    'night',
    'stain',
    'rinse',
    'maintenance',
  ])
  .meta({ id: 'CourseIcon' });

const itemTagSchema = z
  .enum([
    'everyday',
    'towels',
    'bedding',
    'shirts',
    'denim',
    'darks',
    'sportswear',
    'babyClothes',
    'workwear',
    'outerwear',
    'curtains',
    'delicates',
    'wool',
  ])
  .meta({ id: 'ItemTag' });

const goalSchema = z
  .enum([
    'quick',
    'gentle',
    'dry',
    'indoorDrying',
    'hygiene',
    'odorRemoval',
    'lowWrinkle',
    'energySaving',
    'quiet',
  ])
  .meta({ id: 'Goal' });

const soilLevelSchema = z
  .enum(['light', 'normal', 'heavy'])
  .meta({ id: 'SoilLevel' });

const agitationSchema = z
  .enum(['handWash', 'veryMild', 'mild', 'normal'])
  .meta({ id: 'Agitation' });

const tumbleHeatSchema = z.enum(['low', 'normal']).meta({
  id: 'TumbleHeat',
  description: 'Exhaust temperature: low is up to 60 °C, normal up to 80 °C.',
});

const courseCareSchema = z
  .strictObject({
    agitation: agitationSchema,
    tumbleHeat: tumbleHeatSchema.nullable(),
    usesOxygenBleach: z.boolean(),
    unsafeItemTags: z.array(itemTagSchema),
  })
  .meta({
    id: 'CourseCare',
    description:
      'How a course treats fabric. tumbleHeat applies when dryMinutes is above 0.',
  });

export const courseSchema = z
  .object({
    id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
    name: z.string().min(1),
    summary: z.string().min(1),
    description: z.string().min(1),
    kind: courseKindSchema,
    icon: courseIconSchema,
    itemTags: z.array(itemTagSchema),
    goals: z.array(goalSchema),
    soilLevels: z.array(soilLevelSchema),
    defaultMinutes: z.int().positive(),
    reservable: z.boolean(),
    loadDependent: z.boolean(),
    phases: z.array(phaseSchema).describe('Phases with the default options.'),
    options: courseOptionsSchema,
    care: courseCareSchema
      .nullable()
      .describe('Null for a maintenance course, which runs without laundry.'),
  })
  .meta({ id: 'Course' });

export type Feature = z.infer<typeof featureSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type Model = z.infer<typeof modelSchema>;
export type RunOptions = z.infer<typeof runOptionsSchema>;
export type CourseOptions = z.infer<typeof courseOptionsSchema>;
export type Course = z.infer<typeof courseSchema>;
