import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getReservationWindow, scheduleReservation } from './reservation.ts';

const MINUTE_MS = 60_000;
const STEP_MS = 15 * MINUTE_MS;
const PARAMETERS = { seed: 15, numRuns: 1_000 };

const scenarios = fc
  .record({
    now: fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2028-01-01'),
      noInvalidDate: true,
    }),
    durationMinutes: fc.integer({ min: 5, max: 360 }),
    maxReserveHours: fc.integer({ min: 12, max: 24 }),
    offsetMs: fc.integer({ min: 0, max: 26 * 60 * MINUTE_MS }),
  })
  .map(({ now, durationMinutes, maxReserveHours, offsetMs }) => ({
    now,
    durationMinutes,
    maxReserveHours,
    requestedFinishAt: new Date(now.getTime() + offsetMs),
    window: getReservationWindow(now, durationMinutes, maxReserveHours),
  }));

const checkScenarios = check =>
  fc.assert(fc.property(scenarios, check), PARAMETERS);

it('opens the window at the first quarter hour that the run can reach', () => {
  checkScenarios(({ now, durationMinutes, window }) => {
    const soonestMs = now.getTime() + durationMinutes * MINUTE_MS;

    expect(window.earliestFinishAt.getTime()).toBe(
      Math.ceil(soonestMs / STEP_MS) * STEP_MS,
    );
  });
});

it('closes the window at the last quarter hour within maxReserveHours', () => {
  checkScenarios(({ now, maxReserveHours, window }) => {
    const limitMs = now.getTime() + maxReserveHours * 60 * MINUTE_MS;

    expect(window.latestFinishAt.getTime()).toBe(
      Math.floor(limitMs / STEP_MS) * STEP_MS,
    );
  });
});

it('schedules the nearest quarter hour inside the window and refuses one outside it', () => {
  checkScenarios(({ requestedFinishAt, durationMinutes, window }) => {
    const finishAt = new Date(
      Math.round(requestedFinishAt.getTime() / STEP_MS) * STEP_MS,
    );
    const schedule = () =>
      scheduleReservation(requestedFinishAt, durationMinutes, window);

    if (
      finishAt >= window.earliestFinishAt &&
      finishAt <= window.latestFinishAt
    ) {
      expect(schedule().finishAt).toBe(finishAt.toISOString());
    } else {
      expect(schedule).toThrow('finishAt must not be');
    }
  });
});

it('never starts in the past at the earliest finish', () => {
  checkScenarios(({ now, durationMinutes, window }) => {
    const { startAt } = scheduleReservation(
      window.earliestFinishAt,
      durationMinutes,
      window,
    );

    expect(Date.parse(startAt)).toBeGreaterThanOrEqual(now.getTime());
  });
});
