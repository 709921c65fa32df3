import { z } from 'zod';
import { phaseSchema, runOptionsSchema } from '../catalog/schemas.ts';
import {
  applianceStateSchema,
  doseSchema,
  downloadSchema,
  identifierSchema,
  runOutcomeSchema,
  tankLevelSchema,
} from '../status/schemas.ts';

const MAX_RUN_MINUTES = 1_440;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** A missing, unknown or out-of-range value becomes null and leaves the rest of the report intact. */
function allowUnknown<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().catch(null);
}

const idSchema = z.uuid().toLowerCase();
// The nil UUID is an unset field. As an id, it would make every later run a repeat of the first.
const runIdSchema = allowUnknown(idSchema.refine(id => id !== NIL_UUID));
// The range excludes the 1970 dates of a clock that was never set.
const reportedTimeSchema = z.iso
  .datetime({ offset: true })
  .regex(/^20[2-9]\d-/)
  .transform(text => new Date(text).toISOString());
const minutesSchema = z.int().min(0).max(MAX_RUN_MINUTES);

const optionShape = runOptionsSchema.shape;
const optionsSchema = z
  .object({
    waterLevel: optionShape.waterLevel.catch(undefined),
    temperatureC: optionShape.temperatureC.catch(undefined),
    rinseCount: optionShape.rinseCount.catch(undefined),
    spinMinutes: optionShape.spinMinutes.catch(undefined),
    dryMinutes: optionShape.dryMinutes.catch(undefined),
    autoDose: optionShape.autoDose.catch(undefined),
  })
  .partial();

function createPerTankSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.object({
    detergent: allowUnknown(schema),
    softener: allowUnknown(schema),
  });
}

const UNKNOWN_PER_TANK = { detergent: null, softener: null };

const runShape = {
  commandId: allowUnknown(idSchema),
  courseId: allowUnknown(identifierSchema),
  options: allowUnknown(optionsSchema),
  startedAt: allowUnknown(reportedTimeSchema),
};

const lastRunSchema = z.object({
  ...runShape,
  runId: runIdSchema,
  outcome: runOutcomeSchema,
  endedAt: allowUnknown(reportedTimeSchema),
  energyWh: allowUnknown(z.int().min(0).max(100_000)),
  waterLiters: allowUnknown(
    z.number().min(0).max(10_000).transform(Math.round),
  ),
});

const lostReservationSchema = z.object({
  commandId: allowUnknown(idSchema),
  reason: allowUnknown(z.enum(['doorOpened', 'powerCut', 'cancelledAtPanel'])),
  lostAt: reportedTimeSchema,
});

/** The one place where reports are normalized. Only `registrationId` and `sequence` are required. */
export const reportSchema = z.object({
  ...runShape,
  registrationId: idSchema,
  sequence: z.int().min(0),
  takenAt: allowUnknown(reportedTimeSchema),
  state: allowUnknown(applianceStateSchema),
  runId: runIdSchema,
  lastCommandId: allowUnknown(idSchema),
  phase: allowUnknown(phaseSchema),
  remainingMin: allowUnknown(minutesSchema),
  totalMin: allowUnknown(minutesSchema),
  reservedStartAt: allowUnknown(reportedTimeSchema),
  reservedFinishAt: allowUnknown(reportedTimeSchema),
  errorCode: allowUnknown(identifierSchema),
  doorClosed: allowUnknown(z.boolean()),
  remoteEnabled: allowUnknown(z.boolean()),
  tankLevels: createPerTankSchema(tankLevelSchema).catch(UNKNOWN_PER_TANK),
  doses: createPerTankSchema(doseSchema).catch(UNKNOWN_PER_TANK),
  downloadedCourseId: allowUnknown(identifierSchema),
  download: allowUnknown(downloadSchema),
  lastRun: allowUnknown(lastRunSchema),
  lostReservation: allowUnknown(lostReservationSchema),
});

export type Report = z.infer<typeof reportSchema>;
export type ReportedRun = Pick<Report, keyof typeof runShape> & {
  runId: string;
};
export type EndedRun = z.infer<typeof lastRunSchema> & {
  runId: string;
  endedAt: string;
};
export type LostReservation = z.infer<typeof lostReservationSchema>;
