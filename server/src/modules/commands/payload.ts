import { ApiError } from '../../errors.ts';
import type { MemberAppliance } from '../access/service.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { planRun, type RunPlan } from '../catalog/runPlan.ts';
import type { Model } from '../catalog/schemas.ts';
import { assertValidDoseSettings } from '../dosing/validation.ts';
import type { ApplianceStatus } from '../status/schemas.ts';
import { getReservationWindow, scheduleReservation } from './reservation.ts';
import type { CommandPayload, CommandRequest } from './schemas.ts';

function buildRunPayload(
  { course, options, durationMinutes }: RunPlan,
  status: ApplianceStatus,
): CommandPayload {
  if (
    course.kind === 'downloadable' &&
    status.downloadedCourseId !== course.id
  ) {
    throw new ApiError(
      'courseNotDownloaded',
      `courseId "${course.id}" is not in the download slot`,
    );
  }
  return { courseId: course.id, options, durationMinutes };
}

function buildSchedule(
  { course, durationMinutes }: RunPlan,
  model: Model,
  finishAt: Date,
  now: Date,
): CommandPayload {
  if (!course.reservable) {
    throw new ApiError(
      'courseNotReservable',
      `courseId "${course.id}" cannot be reserved`,
    );
  }
  const window = getReservationWindow(
    now,
    durationMinutes,
    model.maxReserveHours,
  );
  return scheduleReservation(finishAt, durationMinutes, window);
}

/** Validates a request against the appliance's model and status, and returns what the appliance receives. */
export function buildCommandPayload(
  catalog: Catalog,
  { model, status }: MemberAppliance,
  { type, payload }: CommandRequest,
  now: Date,
): CommandPayload {
  const { reason } = status.commandAvailability[type];
  if (reason !== null) {
    throw new ApiError(
      reason,
      `Command "${type}" is unavailable in state ${status.state}: ${reason}`,
    );
  }
  switch (type) {
    case 'start':
      return buildRunPayload(
        planRun(catalog, model.modelCode, payload.courseId, payload.options),
        status,
      );
    case 'reserve': {
      const plan = planRun(
        catalog,
        model.modelCode,
        payload.courseId,
        payload.options,
      );
      return {
        ...buildRunPayload(plan, status),
        ...buildSchedule(plan, model, payload.finishAt, now),
      };
    }
    case 'changeReserve': {
      if (status.courseId === null) {
        throw new ApiError(
          'unknownCourse',
          'The appliance did not report the reserved courseId',
        );
      }
      const plan = planRun(
        catalog,
        model.modelCode,
        status.courseId,
        status.options ?? {},
      );
      return buildSchedule(plan, model, payload.finishAt, now);
    }
    case 'download':
      if (
        catalog.findCourse(model.modelCode, payload.courseId)?.kind !==
        'downloadable'
      ) {
        throw new ApiError(
          'unknownCourse',
          `courseId "${payload.courseId}" is not downloadable on model ${model.modelCode}`,
        );
      }
      return payload;
    case 'doseSettings':
      assertValidDoseSettings(model, payload);
      return payload;
    default:
      return {};
  }
}
