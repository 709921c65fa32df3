import { publishApplianceChange } from '../events/messages.ts';
import { createNotifications } from '../notifications/service.ts';
import { markOrdersRefilled } from '../orders/repository.ts';
import { requestAutomaticOrder } from '../orders/service.ts';
import type { TransitionHandler } from '../status/transitions.ts';
import { saveTankLevel } from './tankRepository.ts';
import { describeShortage } from './texts.ts';

export const handleTankTransition: TransitionHandler = async (
  context,
  transaction,
  { appliance, transition },
) => {
  if (transition.type !== 'tankLevelChanged') {
    return;
  }
  const { features } = context.catalog.getModel(appliance.modelCode);
  if (!features.includes('autoDose')) {
    return;
  }

  const { tank, level, occurredAt } = transition;
  const key = { applianceId: appliance.id, tank };
  const refillCount = await saveTankLevel(transaction, key, level);
  if (level === 'ok') {
    if (await markOrdersRefilled(transaction, key)) {
      await publishApplianceChange(transaction, appliance.id, 'orders');
    }
    return;
  }

  await createNotifications(context, transaction, {
    ...describeShortage(appliance.nickname, tank, level),
    applianceId: appliance.id,
    kind: 'lowSupply',
    deduplicationKey: `${tank}:${refillCount}:${level}`,
    occurredAt,
  });
  if (level === 'empty') {
    await requestAutomaticOrder(transaction, key, {
      occurredAt,
      now: context.clock.now(),
    });
  }
};
