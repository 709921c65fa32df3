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

/** A missing, unknown or out-of-range value becomes null and leaves the rest of the report intact. */
function allowUnknown<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().catch(null);
}

const id = z.uuid().toLowerCase();
// The range excludes the 1970 dates of a clock that was never set.
const instant = z.iso
  .datetime({ offset: true })
  .regex(/^20[2-9]\d-/)
  .transform(text => new Date(text).toISOString());
const minutes = z.int().min(0).max(MAX_RUN_MINUTES);

const optionSchemas = runOptionsSchema.shape;
const options = z
  .object({
    waterLevel: optionSchemas.waterLevel.catch(undefined),
    temperatureC: optionSchemas.temperatureC.catch(undefined),
    rinseCount: optionSchemas.rinseCount.catch(undefined),
    spinMinutes: optionSchemas.spinMinutes.catch(undefined),
    dryMinutes: optionSchemas.dryMinutes.catch(undefined),
    autoDose: optionSchemas.autoDose.catch(undefined),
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
  commandId: allowUnknown(id),
  courseId: allowUnknown(identifierSchema),
  options: allowUnknown(options),
  startedAt: allowUnknown(instant),
};

const lastRunSchema = z.object({
  ...runShape,
  runId: id,
  outcome: runOutcomeSchema,
  endedAt: allowUnknown(instant),
  energyWh: allowUnknown(z.int().min(0).max(100_000)),
  waterLiters: allowUnknown(
    z.number().min(0).max(10_000).transform(Math.round),
  ),
});

const lostReservationSchema = z.object({
  commandId: allowUnknown(id),
  reason: allowUnknown(z.enum(['doorOpened', 'powerCut', 'cancelledAtPanel'])),
  lostAt: instant,
});

/** The one place where reports are normalized. Only `registrationId` and `sequence` are required. */
export const reportSchema = z.object({
  ...runShape,
  registrationId: id,
  sequence: z.int().min(0),
  takenAt: allowUnknown(instant),
  state: allowUnknown(applianceStateSchema),
  runId: allowUnknown(id),
  lastCommandId: allowUnknown(id),
  phase: allowUnknown(phaseSchema),
  remainingMin: allowUnknown(minutes),
  totalMin: allowUnknown(minutes),
  reservedStartAt: allowUnknown(instant),
  reservedFinishAt: allowUnknown(instant),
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
export type EndedRun = z.infer<typeof lastRunSchema> & { endedAt: string };
export type LostReservation = z.infer<typeof lostReservationSchema>;
