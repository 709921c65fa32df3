import { TZDate } from '@date-fns/tz';
import { eachMonthOfInterval, format, subMonths } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import { sumUsageByPeriod } from './repository.ts';
import type { MonthlyUsage } from './schemas.ts';

const MONTH_COUNT = 6;

/** Oldest first, ending with the current month. */
export async function listMonthlyUsage(
  { database, clock }: ServerContext,
  appliance: { id: string; timeZone: string },
): Promise<MonthlyUsage[]> {
  // The boundaries are computed here because PostgreSQL may not know every zone that Node accepts.
  const now = new TZDate(clock.now(), appliance.timeZone);
  const monthStarts = eachMonthOfInterval({
    start: subMonths(now, MONTH_COUNT - 1),
    end: now,
  });
  const totals = await sumUsageByPeriod(
    database,
    appliance.id,
    monthStarts.map(monthStart => new Date(monthStart.getTime())),
  );
  return monthStarts.map((monthStart, index) => {
    const total = totals.find(({ periodIndex }) => periodIndex === index);
    return {
      month: format(monthStart, 'yyyy-MM'),
      loadCount: total?.loadCount ?? 0,
      energyWh: total?.energyWh ?? 0,
      waterLiters: total?.waterLiters ?? 0,
    };
  });
}
