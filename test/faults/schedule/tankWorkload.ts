import { randomUUID } from 'node:crypto';

import type { Tank, TankLevel } from '../../../dev/simulator/machine/tanks.ts';
import { SEED_SITE_ID } from '../../../server/tools/samples/seed.ts';
import type { Counters } from '../counters.ts';
import type { Household } from '../environment/household.ts';
import { drawItem, sleepBetween, type Random } from '../random.ts';
import { waitForOutcome } from './waitForOutcome.ts';

/** The second `empty` is a sensor that alternates, and must not order again. */
const SHORTAGE_LEVELS: TankLevel[] = ['low', 'empty', 'low', 'empty'];
const MANUAL_ORDER_PROBABILITY = 0.3;

/** A product per shortage lets the retailer's orders be attributed to shortages. */
export async function selectUniqueProduct(
  household: Household,
  tank: Tank,
): Promise<void> {
  await household.owner.fetchBody({
    method: 'PUT',
    url: `/appliances/${household.applianceId}/purchase-settings/${tank}`,
    data: { siteId: SEED_SITE_ID, productRef: randomUUID(), autoReorder: true },
  });
}

async function refillTank(household: Household, tank: Tank): Promise<void> {
  household.setStatus({ tankLevels: { [tank]: 'ok' } });
  const { reportQueue } = household.appliance.memory;
  const refillSequence = reportQueue.lastSequence;
  await waitForOutcome(
    `the acknowledgement of a refill of ${household.applianceId}`,
    () =>
      reportQueue.reports.every(({ sequence }) => sequence > refillSequence),
  );
}

/** Empties and refills tanks, with manual orders in between, until `signal` aborts. */
export async function runTankWorkload(
  household: Household,
  random: Random,
  counters: Counters,
  signal: AbortSignal,
): Promise<void> {
  const { applianceId, owner } = household;
  while (!signal.aborted) {
    const tank = drawItem<Tank>(random, ['detergent', 'softener']);
    await selectUniqueProduct(household, tank);
    for (const level of SHORTAGE_LEVELS) {
      household.setStatus({ tankLevels: { [tank]: level } });
      if (random.drawBoolean(MANUAL_ORDER_PROBABILITY)) {
        const { status } = await owner.sendRequest({
          method: 'POST',
          url: '/orders',
          data: { applianceId, tank },
        });
        if (status === 202) counters.increment('manualOrderRequests');
      }
      await sleepBetween(random, 500, 2000);
    }
    await refillTank(household, tank);
    counters.increment('emptyTanks');
  }
}
